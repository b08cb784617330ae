import { StyleSheet, View, type ViewProps } from "react-native";
import { colors, radii, space } from "@/lib/design/tokens";

export function Card({ style, ...props }: ViewProps) {
  return <View style={[surfaces.card, style]} {...props} />;
}

/** For a card that is also a control. */
export const surfaces = StyleSheet.create({
  card: {
    padding: space.lg,
    gap: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
});
