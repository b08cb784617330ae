import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "./Layout";

/** Buttons that fill a row, and take another sooner than break a label. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Row wrap>
      {Children.map(children, (button) => button && <View style={styles.place}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  place: { flexGrow: 1, maxWidth: "100%" },
});
