import { StyleSheet } from "react-native";
import { useDensity } from "@/hooks/useDensity";
import { useTheme } from "@/hooks/useTheme";
import { black, colors, radii, white } from "@/lib/design/tokens";
import { Fill } from "./Fill";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

interface Props {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  variant?: "plain" | "accent" | "overPicture";
  disabled?: boolean;
}

export function IconButton({ icon, variant = "plain", ...props }: Props) {
  const { accentFill } = useTheme();
  const { touch } = useDensity();
  return (
    <Tappable
      style={[
        styles.disc,
        { width: touch, height: touch },
        variant === "overPicture" && styles.overPicture,
      ]}
      {...props}
    >
      {variant === "accent" && <Fill colors={accentFill.gradient} />}
      <Icon name={icon} size={22} color={variant === "accent" ? accentFill.text : colors.text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radii.pill,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: white(8),
  },
  overPicture: { backgroundColor: black(65) },
});
