import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { colors, radii } from "@/lib/design/tokens";
import { Fill } from "./Fill";

/** Decoration for figures that stand beside it. `share` runs from 0 to 1. */
export function ProgressBar({ share }: { share: number }) {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { width: `${Math.min(1, Math.max(0, share)) * 100}%` }]}>
        <Fill colors={useTheme().accentFill.gradient} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.outline },
  bar: { flex: 1, borderRadius: radii.pill, overflow: "hidden" },
});
