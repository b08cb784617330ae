import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useAppFonts } from "@/hooks/useAppFonts";
import { colors, space } from "@/lib/design/tokens";

/** For a message that must show when the router, or the whole app, cannot. */
export function BareScreen({ children }: { children: ReactNode }) {
  return (
    <ScrollView role="main" style={styles.screen} contentContainerStyle={styles.content}>
      {useAppFonts() && children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.ground },
  content: { flexGrow: 1, justifyContent: "center", paddingVertical: space.huge },
});
