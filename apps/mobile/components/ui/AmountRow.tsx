import { useMoney } from "@/hooks/useFormat";
import { Column, Row } from "./Layout";
import { Text, type Ink } from "./Text";

interface Props {
  label: string;
  detail?: string;
  cents: number;
  total?: boolean;
  ink?: Ink;
}

/** One line of a bill. */
export function AmountRow({ label, detail, cents, total, ink }: Props) {
  const amount = useMoney().exact(cents);
  return (
    <Row
      wrap
      gap="md"
      accessible
      role="group"
      aria-label={[label, amount, detail].filter(Boolean).join(", ")}
    >
      <Column style={total ? { flexGrow: 1 } : { flex: 1, minWidth: "40%" }}>
        <Text variant={total ? "row" : "body"} ink={total ? "text" : "copy"}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="meta" ink="secondary">
            {detail}
          </Text>
        )}
      </Column>
      <Text variant={total ? "money" : "row"} ink={ink} style={{ marginLeft: "auto" }}>
        {amount}
      </Text>
    </Row>
  );
}
