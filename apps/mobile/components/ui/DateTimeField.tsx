import { StyleSheet } from "react-native";
import { useCalendarDay } from "@/hooks/useCalendarDay";
import { useTheme } from "@/hooks/useTheme";
import { colors, radii, sizes, space } from "@/lib/design/tokens";
import { DateTimeInput, type DateTimeInputProps } from "@/lib/device/DateTimeInput";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface Props extends Omit<DateTimeInputProps, "worded" | "accentColor"> {
  error?: string;
}

export function DateTimeField({ error, ...input }: Props) {
  const { accent, bad } = useTheme();
  const calendarDay = useCalendarDay();
  return (
    <Column gap="sm">
      <Text aria-hidden variant="strongMeta" ink="copy">
        {input.label}
      </Text>
      <Row style={[styles.box, !!error && { borderColor: bad.solid }]}>
        <DateTimeInput
          {...input}
          worded={input.mode === "date" ? calendarDay(input.value) : input.value}
          accentColor={accent.solid}
        />
      </Row>
      {!!error && (
        <Text role="alert" variant="meta" ink="bad">
          {error}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
});
