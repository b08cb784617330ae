import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import type { Tone } from "@/lib/design/theme";
import { black, colors, radii, space } from "@/lib/design/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  label: string;
  tone?: Tone | "solid" | "overPicture";
  icon?: IconName;
}

export function Tag({ label, tone = "neutral", icon }: Props) {
  const theme = useTheme();
  const { tint, text } = {
    ...theme,
    solid: { tint: theme.accent.solid, text: theme.accentFill.text },
    overPicture: { tint: black(65), text: colors.text },
  }[tone];
  return (
    <View style={[styles.tag, tone === "solid" && styles.ringed, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="strongMeta" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.field,
  },
  // A cover with no photo can be the same colour.
  ringed: { boxShadow: `0 0 0 2px ${black(65)}` },
  label: { flexShrink: 1 },
});
