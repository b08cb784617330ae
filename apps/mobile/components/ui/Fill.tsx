import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

interface Props {
  colors: readonly [string, string, ...string[]];
  direction?: "across" | "down";
}

const END = { across: { x: 1, y: 1 }, down: { x: 0, y: 1 } };

/** A gradient behind its siblings. The parent clips it with `overflow: "hidden"`. */
export function Fill({ colors, direction = "across" }: Props) {
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0, y: 0 }}
      end={END[direction]}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { position: "absolute", inset: 0, pointerEvents: "none" },
});
