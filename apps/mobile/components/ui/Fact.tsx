import { Column } from "./Layout";
import { Text, type Ink } from "./Text";

/** A capital label over its value. Several share a row equally. */
export function Fact({ label, value, ink }: { label: string; value: string | number; ink?: Ink }) {
  return (
    <Column fill gap="xs" accessible>
      <Text variant="label" ink="secondary">
        {label}
      </Text>
      <Text variant="row" ink={ink}>
        {value}
      </Text>
    </Column>
  );
}
