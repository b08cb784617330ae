import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

/** A title with tags or a control at its end, which drop below it before its words would break. */
export function TitleRow({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Row wrap gap="xs">
      <Text variant="row" style={styles.title}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, maxWidth: "100%" },
});
