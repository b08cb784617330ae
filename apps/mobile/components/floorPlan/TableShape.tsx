import type { Table, TableCategory } from "@banquette/domain/model/floor";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";
import { colors } from "@/lib/design/tokens";
import { Text } from "../ui/Text";
import { seatsPath } from "./geometry";

export type TableLook = "free" | "booked" | "chosen";

const TOPS: Record<TableCategory, string> = {
  standard: "M-30 0a1 1 0 0 0 60 0a1 1 0 0 0-60 0",
  vip: "M0-31 27-15.5 27 15.5 0 31-27 15.5-27-15.5Z",
  carre: "M-21-29H21q8 0 8 8V21q0 8-8 8H-21q-8 0-8-8V-21q0-8 8-8",
};

/** "Terrace 12" can be drawn larger on two lines. */
const LAST_SPACE = / (?=\S+$)/;

interface Props {
  table: Pick<Table, "label" | "seats" | "category">;
  look: TableLook;
  size: number;
}

export function TableShape({ table, look, size }: Props) {
  const { accent, accentFill } = useTheme();
  const { top, edge, text } = {
    free: { top: accent.solid, edge: accent.solid, text: accentFill.text },
    booked: { top: colors.outline, edge: colors.muted, text: colors.copy },
    // Outlined, since a venue's accent may itself be white.
    chosen: { top: colors.ground, edge: colors.text, text: colors.text },
  }[look];
  const lines = table.label.length > 4 ? table.label.split(LAST_SPACE) : [table.label];
  const longest = Math.max(...lines.map(({ length }) => length));
  const fontSize = size * Math.min(lines.length > 1 ? 0.17 : 0.22, 0.75 / longest);

  return (
    <View aria-hidden style={[styles.shape, { width: size, height: size }]}>
      <Svg viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Path d={seatsPath(table)} fill={edge} opacity={0.55} />
        <Path
          d={TOPS[table.category]}
          fill={top}
          stroke={edge}
          strokeWidth={look === "chosen" ? 6 : 2}
          strokeLinejoin="round"
          strokeDasharray={look === "booked" ? "5 4" : undefined}
        />
      </Svg>
      {table.label !== "" && (
        <Text
          variant="section"
          color={text}
          allowFontScaling={false}
          selectable={false}
          centred
          numberOfLines={lines.length}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {lines.join("\n")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shape: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
});
