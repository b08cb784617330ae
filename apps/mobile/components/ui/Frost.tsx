import { BlurView } from "expo-blur";
import { StyleSheet, View } from "react-native";
import { colors } from "@/lib/design/tokens";

/** Blurs what scrolls behind a bar. The veil keeps its text readable where there is no blur. */
export function Frost() {
  return (
    <BlurView tint="dark" intensity={60} style={styles.cover}>
      <View style={[styles.cover, styles.veil]} />
    </BlurView>
  );
}

const styles = StyleSheet.create({
  cover: { position: "absolute", inset: 0, pointerEvents: "none" },
  veil: { backgroundColor: colors.card, opacity: 0.75 },
});
