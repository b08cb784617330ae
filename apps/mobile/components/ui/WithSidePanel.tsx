import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SIDE_PANEL_WIDTH } from "@/hooks/useSidePanel";
import { sizes } from "@/lib/design/tokens";
import { Column, Row } from "./Layout";

/** A wide screen's content, with a panel beside it when there is one. Each keeps its own gutters. */
export function WithSidePanel({ panel, children }: { panel: ReactNode; children: ReactNode }) {
  return (
    <Row fill align="stretch" style={styles.frame}>
      <Column fill>{children}</Column>
      {!!panel && <Column style={styles.panel}>{panel}</Column>}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", maxWidth: sizes.wideColumn, alignSelf: "center" },
  panel: { width: SIDE_PANEL_WIDTH },
});
