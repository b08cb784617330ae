import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { colors, radii } from "@/lib/design/tokens";
import { Icon } from "./Icon";

/** The state of a choice, drawn. The row around it is the control. */
export function ToggleMark({
  kind,
  checked,
}: {
  kind: "radio" | "checkbox" | "switch";
  checked: boolean;
}) {
  const { accent, accentFill } = useTheme();
  const on = checked && { backgroundColor: accent.solid, borderColor: accent.solid };
  if (kind === "switch") {
    return (
      <View
        style={[styles.mark, styles.track, on, { alignItems: checked ? "flex-end" : "flex-start" }]}
      >
        <View
          style={[styles.knob, { backgroundColor: checked ? accentFill.text : colors.secondary }]}
        />
      </View>
    );
  }
  return (
    <View style={[styles.mark, kind === "checkbox" && styles.square, on]}>
      {checked && <Icon name="checkmark" size={16} color={accentFill.text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.secondary,
    alignItems: "center",
    justifyContent: "center",
  },
  square: { borderRadius: 7 },
  track: { width: 48, height: 28, paddingHorizontal: 3 },
  knob: { width: 18, height: 18, borderRadius: radii.pill },
});
