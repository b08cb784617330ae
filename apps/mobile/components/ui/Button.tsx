import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { colors, radii, sizes, space } from "@/lib/design/tokens";
import { Fill } from "./Fill";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface Props {
  label: string;
  /** For screen readers, when several buttons on a screen share a label. */
  spokenLabel?: string;
  onPress: () => unknown;
  variant?: "primary" | "secondary" | "text" | "destructive";
  icon?: IconName;
  compact?: boolean;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  spokenLabel,
  onPress,
  variant = "primary",
  icon,
  compact,
  fill,
  busy,
  disabled,
}: Props) {
  const theme = useTheme();
  const color = {
    primary: theme.accentFill.text,
    secondary: colors.text,
    text: theme.accent.text,
    destructive: theme.bad.text,
  }[variant];

  return (
    <Tappable
      label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      style={[
        styles.pill,
        compact && styles.compact,
        fill && styles.fill,
        variant === "secondary" && styles.secondary,
        variant === "destructive" && { backgroundColor: theme.bad.tint },
      ]}
    >
      {variant === "primary" && <Fill colors={theme.accentFill.gradient} />}
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <>
          {icon && <Icon name={icon} size={compact ? 18 : 20} color={color} />}
          <Text variant={compact ? "strongMeta" : "row"} color={color} centred style={styles.label}>
            {label}
          </Text>
        </>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.control,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    overflow: "hidden",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: space.lg },
  fill: { flex: 1, paddingHorizontal: space.md },
  secondary: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.outline },
  label: { flexShrink: 1, minWidth: 0 },
});
