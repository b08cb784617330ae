import { StyleSheet } from "react-native";
import { useDensity } from "@/hooks/useDensity";
import { useTheme } from "@/hooks/useTheme";
import { colors, radii, space } from "@/lib/design/tokens";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface Props {
  label: string;
  chosen: boolean;
  onPress: () => unknown;
  role?: "radio" | "checkbox";
}

export function Chip({ chosen, role = "radio", ...props }: Props) {
  const { accent } = useTheme();
  const { touch } = useDensity();
  return (
    <Tappable
      role={role}
      aria-checked={chosen}
      style={[
        styles.chip,
        { minHeight: touch, minWidth: touch },
        chosen && { backgroundColor: accent.tint, borderColor: accent.solid },
      ]}
      {...props}
    >
      <Text variant="strongMeta" ink={chosen ? "accent" : "copy"}>
        {props.label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    paddingHorizontal: space.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    alignItems: "center",
    justifyContent: "center",
  },
});
