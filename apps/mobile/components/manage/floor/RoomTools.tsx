import { isTable, type Piece } from "@banquette/domain/model/floor";
import { sumBy } from "es-toolkit/math/sumBy";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { sizes } from "@/lib/design/tokens";
import { Button } from "../../ui/Button";
import { Column, Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";

interface Props {
  pieces: Piece[];
  onAddTable: () => void;
  onAddArea: () => void;
}

export function RoomTools({ pieces, onAddTable, onAddArea }: Props) {
  const { t } = useTranslation();
  const tables = pieces.filter(isTable);
  const seats = t("plan.seats", { count: sumBy(tables, (table) => table.seats) });
  return (
    <Column gap="sm">
      {pieces.length > 0 && (
        <Column justify="center" style={styles.summary}>
          <Text variant="section">{`${t("planEditor.tables", { count: tables.length })} · ${seats}`}</Text>
          <Text variant="meta" ink="secondary">
            {t("planEditor.hint")}
          </Text>
        </Column>
      )}
      <Row>
        <Button fill variant="secondary" label={t("planEditor.addArea")} onPress={onAddArea} />
        <Button fill label={t("planEditor.addTable")} onPress={onAddTable} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // As high as the selection's tools, which take its place without resizing the plan mid-drag.
  summary: { minHeight: sizes.control },
});
