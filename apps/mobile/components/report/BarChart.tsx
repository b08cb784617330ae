import { StyleSheet } from "react-native";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Layout";
import { ProgressBar } from "../ui/ProgressBar";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";

interface Props {
  title: string;
  bars: { id: number; label: string; value: number }[];
  format: (value: number) => string;
}

/** The bars lie down, so that every figure fits a phone however long the night. */
export function BarChart({ title, bars, format }: Props) {
  if (bars.length === 0) return null;
  const highest = Math.max(1, ...bars.map(({ value }) => value));
  return (
    <Section label={title}>
      <Card>
        {bars.map(({ id, label, value }) => (
          <Row key={id} accessible>
            <Text variant="meta" ink="secondary" style={styles.label}>
              {label}
            </Text>
            <Column fill>
              <ProgressBar share={value / highest} />
            </Column>
            <Text variant="strongMeta" ink={value > 0 ? "text" : "secondary"} style={styles.value}>
              {format(value)}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 40 },
  value: { minWidth: 72, textAlign: "right" },
});
