import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import type { Tone } from "@/lib/design/theme";
import { radii } from "@/lib/design/tokens";
import { Icon, type IconName } from "./Icon";

export function IconTile({ icon, tone = "accent" }: { icon: IconName; tone?: Tone }) {
  return (
    <View style={[styles.tile, { backgroundColor: useTheme()[tone].tint }]}>
      <Icon name={icon} ink={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radii.tile,
    alignItems: "center",
    justifyContent: "center",
  },
});
