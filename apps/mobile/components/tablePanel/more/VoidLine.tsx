import { StyleSheet, View } from "react-native";
import { space } from "@/lib/design/tokens";
import { Row } from "../../ui/Layout";
import { Stepper } from "../../ui/Stepper";
import { Text } from "../../ui/Text";

interface Props {
  name: string;
  qty: number;
  most: number;
  onChange: (qty: number) => void;
}

/** How many of one item to take off. A long name sends the stepper to a line of its own. */
export function VoidLine({ name, qty, most, onChange }: Props) {
  return (
    <Row wrap style={styles.line}>
      <Text variant="row" style={styles.name}>
        {name}
      </Text>
      <View style={styles.count}>
        <Stepper label={name} value={qty} min={0} max={most} onChange={onChange} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  name: { maxWidth: "100%" },
  count: { marginLeft: "auto" },
});
