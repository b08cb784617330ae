import { Children, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "../ui/Layout";

/** Buttons that share a row, and take another when their labels would not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Row wrap>
      {Children.map(children, (button) => (
        <Column style={styles.share}>{button}</Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  share: { flexGrow: 1, maxWidth: "100%" },
});
