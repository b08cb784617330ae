import { Column } from "./Layout";
import { Text, type Ink } from "./Text";

interface Props {
  label: string;
  value: string | number;
  ink?: Ink;
  /** Takes the width of its text, in a row that wraps. */
  snug?: boolean;
}

/** A capital label over its value. Several share a row equally. */
export function Fact({ label, value, ink, snug }: Props) {
  return (
    <Column fill={!snug} gap="xs" accessible>
      <Text variant="label" ink="secondary">
        {label}
      </Text>
      <Text variant="row" ink={ink}>
        {value}
      </Text>
    </Column>
  );
}
