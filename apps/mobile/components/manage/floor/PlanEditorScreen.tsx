import { isTable, type Area, type Table } from "@banquette/domain/model/floor";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useColumn } from "@/hooks/useColumn";
import { useSidePanel } from "@/hooks/useSidePanel";
import { space } from "@/lib/design/tokens";
import { onArrowKey } from "@/lib/device/arrowKeys";
import { BackHeader } from "../../ui/BackHeader";
import { Card } from "../../ui/Card";
import { EmptyState } from "../../ui/EmptyState";
import { IconButton } from "../../ui/IconButton";
import { Column } from "../../ui/Layout";
import { NotLoaded } from "../../ui/NotLoaded";
import { Screen } from "../../ui/Screen";
import { WithSidePanel } from "../../ui/WithSidePanel";
import { AreaFormSheet } from "./AreaFormSheet";
import { PieceList } from "./PieceList";
import { PlanCanvas } from "./PlanCanvas";
import { RoomTools } from "./RoomTools";
import { SelectionTools } from "./SelectionTools";
import { TableFormSheet } from "./TableFormSheet";
import { usePlanEditor } from "./usePlanEditor";

/** A form holds its piece as it was on opening, which is what the edit is compared with. */
type OpenForm = { of: "table"; table?: Table } | { of: "area"; area?: Area };

export function PlanEditorScreen() {
  const { t } = useTranslation();
  const editor = usePlanEditor();
  const { load, pieces, selected, step } = editor;
  const hasPanel = useSidePanel();
  const inset = { paddingHorizontal: useColumn().paddingHorizontal, paddingBottom: space.md };
  const [asList, setAsList] = useState(false);
  const [form, setForm] = useState<OpenForm | null>(null);
  const closeForm = () => setForm(null);

  const takesKeys = useIsFocused() && !!selected && !form;
  useEffect(() => (takesKeys ? onArrowKey(step) : undefined), [takesKeys, step]);

  const roomTools = load.data && (
    <RoomTools
      pieces={pieces}
      onAddTable={() => setForm({ of: "table" })}
      onAddArea={() => setForm({ of: "area" })}
    />
  );
  const selectionTools = selected && (
    <SelectionTools
      piece={selected}
      editor={editor}
      onEdit={() =>
        setForm(
          isTable(selected) ? { of: "table", table: selected } : { of: "area", area: selected },
        )
      }
    />
  );
  const empty = load.data ? (
    <EmptyState icon="grid" title={t("planEditor.none.title")} text={t("planEditor.none.text")} />
  ) : (
    <NotLoaded load={load} shape={[480]} />
  );
  const list = <PieceList editor={editor} empty={empty} />;
  const panel = hasPanel && roomTools && (
    <>
      <Column style={inset}>
        <Card>{roomTools}</Card>
      </Column>
      {pieces.length > 0 && list}
      {selectionTools && (
        <Column style={[inset, { paddingTop: space.md }]}>
          <Card>{selectionTools}</Card>
        </Column>
      )}
    </>
  );
  const viewSwitch = !hasPanel && pieces.length > 0 && (
    <IconButton
      icon={asList ? "map" : "list"}
      label={t(asList ? "plan.asPlan" : "plan.asList")}
      onPress={() => setAsList(!asList)}
    />
  );

  return (
    <Screen
      wide
      title={t("planEditor.title")}
      header={<BackHeader title={t("planEditor.title")} parent="/manage" action={viewSwitch} />}
      footer={!hasPanel && (selectionTools ?? roomTools)}
    >
      <WithSidePanel panel={panel}>
        {pieces.length > 0 && (hasPanel || !asList) ? (
          <Column fill style={inset}>
            <PlanCanvas editor={editor} />
          </Column>
        ) : (
          list
        )}
      </WithSidePanel>
      {form?.of === "table" && (
        <TableFormSheet table={form.table} editor={editor} onClose={closeForm} />
      )}
      {form?.of === "area" && (
        <AreaFormSheet area={form.area} editor={editor} onClose={closeForm} />
      )}
    </Screen>
  );
}
