import { StyleSheet } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { colors, radii, space } from "@/lib/design/tokens";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface Props {
  label: string;
  icon: IconName;
  chosen: boolean;
  onPress: () => void;
}

/** One of a row of large, equal choices. */
export function OptionTile({ icon, chosen, ...props }: Props) {
  const { accent } = useTheme();
  const ink = chosen ? "accent" : "text";
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      style={[styles.tile, chosen && { borderColor: accent.solid, backgroundColor: accent.tint }]}
      {...props}
    >
      <Icon name={icon} size={26} ink={ink} />
      <Text variant="strongMeta" ink={ink} centred>
        {props.label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 80,
    padding: space.xs,
    gap: space.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
});
