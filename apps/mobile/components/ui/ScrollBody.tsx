import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useColumn, useEndClearance } from "@/hooks/useColumn";
import { space } from "@/lib/design/tokens";

/** A screen's scrolling content. For rows that can run into the hundreds, use `List`. */
export function ScrollBody({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useColumn(), styles.content, { paddingBottom: useEndClearance() }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.gutter, paddingTop: space.xs },
});
