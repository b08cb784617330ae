import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { Text } from "./Text";

interface Props {
  /** What is being counted. */
  label: string;
  value: number;
  min: number;
  max: number;
  /** Shows only the plus, which stays the same control as the rest appears. */
  folded?: boolean;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, folded, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" {...(!folded && { role: "group", "aria-label": label })}>
      {!folded && (
        <>
          <IconButton
            icon="remove"
            label={t("common.fewer", { label })}
            disabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <Text variant="section" centred aria-live="polite" style={styles.value}>
            {value}
          </Text>
        </>
      )}
      <IconButton
        icon="add"
        label={t("common.more", { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 32 },
});
