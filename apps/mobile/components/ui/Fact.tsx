import { Column } from "./Layout";
import { Text, type Ink } from "./Text";

interface Props {
  label: string;
  value: string | number;
  ink?: Ink;
  /** Takes the width of its text, in a row that wraps. */
  snug?: boolean;
  /** For a value that runs to sentences. */
  prose?: boolean;
}

/** A capital label over its value. Several share a row equally. */
export function Fact({ label, value, ink, snug, prose }: Props) {
  return (
    <Column fill={!snug} gap="xs" accessible>
      <Text variant="label" ink="secondary">
        {label}
      </Text>
      <Text variant={prose ? "body" : "row"} ink={ink}>
        {value}
      </Text>
    </Column>
  );
}
