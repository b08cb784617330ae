import type { Table } from "@banquette/domain/model/floor";
import { addTable } from "@banquette/domain/setup/plan/addTable";
import { editTable } from "@banquette/domain/setup/plan/editTable";
import { tableForm } from "@banquette/domain/setup/plan/fields";
import { nextLabel } from "@banquette/domain/setup/plan/labels";
import { removeTable } from "@banquette/domain/setup/plan/removeTable";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { useMoney, useVenueTime } from "@/hooks/useFormat";
import { useVenue } from "@/hooks/useVenue";
import { useZodForm } from "@/hooks/useZodForm";
import { FOOTPRINT } from "../../floorPlan/geometry";
import { freeSpot } from "./placement";
import type { PlanEditor } from "./usePlanEditor";

const USUAL_SEATS = 4;

/** Adds a table, or edits or removes the one given. A booking in the way is named by its night. */
export function useTableForm(table: Table | undefined, editor: PlanEditor, onDone: () => void) {
  const { t } = useTranslation();
  const money = useMoney();
  const time = useVenueTime(useVenue().data);
  const adding = useCommand(addTable);
  const editing = useCommand(editTable);
  const removal = useCommand(removeTable);
  const [obstacle, setObstacle] = useState<string | null>(null);
  // A retry must ask for the same spot, even if the first try took it and its answer was lost.
  const [neighbours] = useState(editor.pieces);
  const form = useZodForm(tableForm, {
    label: table?.label ?? nextLabel("T0", editor.tables),
    seats: table?.seats ?? USUAL_SEATS,
    category: table?.category ?? "standard",
    minSpendCents: money.typed(table?.minSpendCents ?? 0),
  });

  const save = form.handleSubmit(async (after) => {
    if (table) {
      const reply = await editing.send({ tableId: table.id, before: table, after });
      if (reply?.ok) return onDone();
      if (reply?.reason !== "seats_booked") return;
      const { partySize, startsAt } = reply;
      return setObstacle(t("planEditor.partyOn", { partySize, day: time.longDay(startsAt) }));
    }
    const side = FOOTPRINT[after.category];
    const spot = freeSpot({ width: side, height: side }, neighbours);
    const reply = await adding.send({ ...after, ...spot });
    if (!reply?.ok) return;
    editor.select(reply.pieceId);
    onDone();
  });

  async function remove(tableId: string) {
    const reply = await removal.send({ tableId });
    if (reply?.ok) onDone();
    else if (reply?.reason === "table_booked") {
      setObstacle(t("planEditor.bookedOn", { day: time.longDay(reply.startsAt) }));
    }
  }

  const saving = table ? editing : adding;
  return {
    form,
    save,
    saving: saving.reason === "seats_booked" ? { ...saving, error: obstacle } : saving,
    remove,
    removal: removal.reason === "table_booked" ? { ...removal, error: obstacle } : removal,
  };
}
