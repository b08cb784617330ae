import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform, Pressable, StyleSheet, Text } from "react-native";
import { colors, fonts, sizes } from "../design/tokens";

export interface DateTimeInputProps {
  mode: "date" | "time";
  label: string;
  /** As `2027-06-12` or `23:30`, in no zone. */
  value: string;
  /** The value in words, for a system whose picker does not show it. */
  worded: string;
  accentColor: string;
  onChange: (value: string) => void;
}

/** The system's own picker. It runs in UTC, so that the phone's zone shifts nothing. */
export function DateTimeInput({
  mode,
  label,
  value,
  worded,
  accentColor,
  onChange,
}: DateTimeInputProps) {
  const picker = {
    mode,
    timeZoneName: "UTC",
    value: new Date(mode === "date" ? `${value}T12:00Z` : `2000-01-01T${value}Z`),
    onValueChange(_: unknown, picked: Date) {
      const text = picked.toISOString();
      onChange(mode === "date" ? text.slice(0, 10) : text.slice(11, 16));
    },
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        themeVariant="dark"
        accentColor={accentColor}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${worded}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
      style={({ pressed }) => [styles.opener, pressed && styles.pressed]}
    >
      <Text style={styles.value}>{worded}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, minHeight: sizes.control - 2, justifyContent: "center" },
  pressed: { opacity: 0.7 },
  value: { color: colors.text, fontFamily: fonts.regular, fontSize: 16 },
});
