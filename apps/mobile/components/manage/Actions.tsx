import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { sizes } from "@/lib/design/tokens";
import { Column } from "../ui/Layout";

/** Keeps a wide screen's buttons the size of buttons. */
export function Actions({ children }: { children: ReactNode }) {
  return (
    <Column gap="sm" style={styles.actions}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { width: "100%", maxWidth: sizes.column, alignSelf: "center" },
});
