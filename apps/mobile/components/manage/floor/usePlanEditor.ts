import { isTable, type Piece } from "@banquette/domain/model/floor";
import { addTable } from "@banquette/domain/setup/plan/addTable";
import { addArea } from "@banquette/domain/setup/plan/areas";
import { nextLabel } from "@banquette/domain/setup/plan/labels";
import { sortBy } from "es-toolkit/array/sortBy";
import { useState } from "react";
import { useAreas, useTables } from "@/hooks/useEvents";
import { allOf } from "@/hooks/useLive";
import { usePlanMoves } from "@/hooks/usePlanMoves";
import { useQuickCommand } from "@/hooks/useQuickCommand";
import { useStaff } from "@/hooks/useStaff";
import type { Direction } from "@/lib/device/arrowKeys";
import { boxOf } from "../../floorPlan/geometry";
import { freeSpot, stepped } from "./placement";

/** The venue's plan, the piece that is selected on it, and what can be done without a form. */
export function usePlanEditor() {
  const { venueId } = useStaff();
  const load = allOf({ tables: useTables(venueId), areas: useAreas(venueId) });
  const { tables = [], areas = [] } = load.data ?? {};
  const largestFirst = sortBy(areas, [(area) => -area.width * area.height]);
  const { pieces, move, saving } = usePlanMoves([...largestFirst, ...tables]);
  const tableCopy = useQuickCommand(addTable);
  const areaCopy = useQuickCommand(addArea);

  const [selectedId, select] = useState<string | null>(null);
  const [copy, setCopy] = useState<{ id: string; originalId: string } | null>(null);
  // The original stays selected until its copy is on the plan.
  if (copy && pieces.some(({ id }) => id === copy.id)) {
    if (selectedId === copy.originalId) select(copy.id);
    setCopy(null);
  }
  const selected = pieces.find(({ id }) => id === selectedId);

  async function duplicate(piece: Piece) {
    const spot = freeSpot(boxOf(piece), pieces, piece);
    const reply = await (isTable(piece)
      ? tableCopy.send({ ...piece, ...spot, label: nextLabel(piece.label, tables) })
      : areaCopy.send({ ...piece, ...spot }));
    if (reply?.ok) setCopy({ id: reply.pieceId, originalId: piece.id });
  }

  const duplicating = tableCopy.sending || areaCopy.sending || !!copy;
  return {
    load,
    tables,
    pieces,
    selected,
    select,
    move,
    step: (direction: Direction) => selected && move(selected, stepped(selected, direction)),
    duplicate,
    duplicating,
    saving: saving || duplicating,
  };
}

export type PlanEditor = ReturnType<typeof usePlanEditor>;
