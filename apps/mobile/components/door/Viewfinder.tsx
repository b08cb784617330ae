import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";
import { space } from "@/lib/design/tokens";

const CORNERS = "M2 20V10q0-8 8-8H20M80 2H90q8 0 8 8V20M98 80V90q0 8-8 8H80M20 98H10q-8 0-8-8V80";

export function Viewfinder() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path
          d={CORNERS}
          fill="none"
          stroke={useTheme().accent.solid}
          strokeWidth={4}
          vectorEffect="non-scaling-stroke"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, maxHeight: 250, margin: space.md },
});
