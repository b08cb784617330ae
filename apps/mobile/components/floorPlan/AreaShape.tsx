import type { Area, AreaKind } from "@banquette/domain/model/floor";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { colors, radii, space } from "@/lib/design/tokens";
import { Fill } from "../ui/Fill";
import { Icon, type IconName } from "../ui/Icon";
import { Text } from "../ui/Text";

const ICONS: Record<AreaKind, IconName | null> = {
  dj: "headset",
  dance_floor: "musical-notes",
  bar: "wine",
  entrance: "enter",
  other: null,
};

const ROOM_FOR_A_WORD = 56;
const ROOM_FOR_AN_ICON = 90;

interface Props {
  area: Pick<Area, "label" | "kind">;
  width: number;
  height: number;
}

export function AreaShape({ area, width, height }: Props) {
  const { wash } = useTheme();
  const icon = ICONS[area.kind];
  const isOpenFloor = area.kind === "dance_floor" || area.kind === "entrance";
  const upright = width < ROOM_FOR_A_WORD && height > width;
  const length = upright ? height : width;

  return (
    <View style={[styles.area, isOpenFloor ? styles.open : styles.built, { width, height }]}>
      {area.kind === "dance_floor" && <Fill colors={wash} direction="down" />}
      <View style={[styles.caption, { width: length - space.xs }, upright && styles.upright]}>
        {icon && length > ROOM_FOR_AN_ICON && <Icon name={icon} size={13} ink="secondary" />}
        <Text
          variant="tab"
          ink="secondary"
          numberOfLines={1}
          allowFontScaling={false}
          selectable={false}
          style={styles.label}
        >
          {area.label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    overflow: "hidden",
    pointerEvents: "none",
  },
  built: { backgroundColor: colors.raised },
  open: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.muted },
  caption: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.xs },
  upright: { transform: [{ rotate: "-90deg" }] },
  label: { flexShrink: 1 },
});
