import type { Table } from "@banquette/domain/model/floor";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "@/lib/design/tokens";
import { TableShape, type TableLook } from "../floorPlan/TableShape";
import { surfaces } from "../ui/Card";
import { Column, Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import { useLargeText } from "../ui/useLargeText";

export type TableState = "free" | "booked" | "yours";

interface Props {
  table: Table;
  look: TableLook;
  state: TableState;
  facts: string;
  label: string;
  onPress: (tableId: string) => void;
}

export function TableRow({ table, look, state, facts, label, onPress }: Props) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  return (
    <Tappable label={label} onPress={() => onPress(table.id)} style={[surfaces.card, styles.row]}>
      {!largeText && <TableShape table={table} look={look} size={56} />}
      <Column fill gap="xs">
        <Row wrap gap="xs" justify="space-between">
          <Text variant="row" style={styles.name}>
            {t("plan.table", table)}
          </Text>
          <Tag tone={state === "booked" ? "neutral" : "accent"} label={t(`plan.${state}`)} />
        </Row>
        <Text variant="meta" ink="secondary">
          {facts}
        </Text>
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", padding: space.md },
  name: { flexShrink: 1 },
});
