import { isTable, type Piece } from "@banquette/domain/model/floor";
import { sumBy } from "es-toolkit/math/sumBy";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/Button";
import { Column, Row } from "../../ui/Layout";
import { useLargeText } from "../../ui/useLargeText";
import { ToolsCaption } from "./ToolsCaption";

interface Props {
  pieces: Piece[];
  onAddTable: () => void;
  onAddArea: () => void;
}

export function RoomTools({ pieces, onAddTable, onAddArea }: Props) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const tables = pieces.filter(isTable);
  const seats = t("plan.seats", { count: sumBy(tables, (table) => table.seats) });

  // A label on two lines would take its room from the plan.
  function labelled(action: "addArea" | "addTable") {
    const label = t(`planEditor.${action}`);
    if (!largeText) return { label };
    return { icon: "add", label: t(`planEditor.short.${action}`), spokenLabel: label } as const;
  }

  return (
    <Column gap="sm">
      {pieces.length > 0 && (
        <ToolsCaption
          title={`${t("planEditor.tables", { count: tables.length })} · ${seats}`}
          detail={t("planEditor.hint")}
        />
      )}
      <Row>
        <Button fill variant="secondary" {...labelled("addArea")} onPress={onAddArea} />
        <Button fill {...labelled("addTable")} onPress={onAddTable} />
      </Row>
    </Column>
  );
}
