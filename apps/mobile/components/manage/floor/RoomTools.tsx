import type { Table } from "@banquette/domain/model/floor";
import { sumBy } from "es-toolkit/math";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { sizes } from "@/lib/design/tokens";
import { Button } from "../../ui/Button";
import { Column, Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";

interface Props {
  tables: Table[];
  onAddTable: () => void;
  onAddArea: () => void;
}

export function RoomTools({ tables, onAddTable, onAddArea }: Props) {
  const { t } = useTranslation();
  const seats = t("plan.seats", { count: sumBy(tables, (table) => table.seats) });
  return (
    <Column gap="sm">
      <Column justify="center" style={styles.summary}>
        <Text variant="section">{`${t("planEditor.tables", { count: tables.length })} · ${seats}`}</Text>
        <Text variant="meta" ink="secondary">
          {t("planEditor.hint")}
        </Text>
      </Column>
      <Row>
        <Button fill variant="secondary" label={t("planEditor.addArea")} onPress={onAddArea} />
        <Button fill icon="add" label={t("planEditor.addTable")} onPress={onAddTable} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // As high as the selection's tools, which take its place without resizing the plan mid-drag.
  summary: { minHeight: sizes.control },
});
