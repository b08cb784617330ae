import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAppFonts } from "@/hooks/useAppFonts";
import { colors } from "@/lib/design/tokens";

/** For a message that must show when the router, or the whole app, cannot. */
export function BareScreen({ children }: { children: ReactNode }) {
  return (
    <View role="main" style={styles.screen}>
      {useAppFonts() && children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "center", backgroundColor: colors.ground },
});
