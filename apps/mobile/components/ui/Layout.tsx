import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { space } from "@/lib/design/tokens";

interface Props extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  wrap?: boolean;
}

/** Children one under another. */
export function Column({ gap, align, justify, fill, wrap, style, ...props }: Props) {
  const spacing = { gap: gap && space[gap], alignItems: align, justifyContent: justify };
  return <View style={[spacing, fill && styles.fill, wrap && styles.wrap, style]} {...props} />;
}

/** Children side by side. */
export function Row({ gap = "sm", align = "center", style, ...props }: Props) {
  return <Column gap={gap} align={align} style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  fill: { flex: 1 },
  wrap: { flexWrap: "wrap" },
});
