import { Chip } from "../ui/Chip";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

interface Props<Option> {
  label: string;
  options: readonly Option[];
  labelOf: (option: Option) => string;
  value: Option;
  onChange: (option: Option) => void;
}

/** A form's choice of one among a few, labelled like a field. */
export function ChipChoice<Option extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: Props<Option>) {
  return (
    <Column gap="sm" role="radiogroup" aria-label={label}>
      <Text variant="strongMeta" ink="copy">
        {label}
      </Text>
      <Row wrap>
        {options.map((option) => (
          <Chip
            key={option}
            label={labelOf(option)}
            chosen={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </Column>
  );
}
