import { maxBy } from "es-toolkit/array/maxBy";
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
  const values = bars.map(({ value }) => value);
  if (values.every((value) => value === 0)) return null;
  const highest = Math.max(1, ...values);
  const longest = maxBy(
    values.map((value) => format(value)),
    ({ length }) => length,
  );

  return (
    <Section label={title}>
      <Card>
        {bars.map(({ id, label, value }) => (
          <Row key={id} accessible role="group" aria-label={`${label}, ${format(value)}`}>
            <Text variant="meta" ink="secondary" style={styles.figure}>
              {label}
            </Text>
            <Column fill>
              <ProgressBar share={value / highest} />
            </Column>
            <Column align="flex-end">
              <Text
                variant="strongMeta"
                ink={value === 0 ? "secondary" : "text"}
                style={styles.figure}
              >
                {format(value)}
              </Text>
              <Text aria-hidden variant="strongMeta" style={[styles.figure, styles.strut]}>
                {longest}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  figure: { fontVariant: ["tabular-nums"] },
  // Every row leaves room for the longest figure, so that the bars share one scale.
  strut: { height: 1, marginTop: -1, opacity: 0, overflow: "hidden" },
});
