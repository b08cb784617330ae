import type { Piece } from "@banquette/domain/model/floor";
import type { Spot } from "@banquette/domain/setup/plan/fields";
import { moveOnPlan } from "@banquette/domain/setup/plan/moveOnPlan";
import { omit } from "es-toolkit/object/omit";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { askBeforeClosing } from "@/lib/device/closing";
import { useApp } from "./useApp";
import { useCommand } from "./useCommand";

const spotOf = ({ x, y }: Spot) => ({ x, y });

/** Whether the stored piece is still at a spot that this device has since moved it on from. */
function lagsBehind({ x, y }: Spot, trail: Spot[]) {
  const reached = trail.map((spot) => spot.x === x && spot.y === y);
  return reached.includes(true) && !reached.at(-1);
}

/** Shows each move at once, saves them in turn, and takes back one that the server refuses. */
export function usePlanMoves(stored: Piece[]) {
  const { t } = useTranslation();
  const { toast } = useApp();
  const request = useCommand(moveOnPlan);
  const [trails, setTrails] = useState<Record<string, Spot[]>>({});
  const [unsaved, setUnsaved] = useState(0);
  const waiting = useRef(new Map<string, { before: Spot; after: Spot }>());
  const queue = useRef<Promise<void>>(undefined);

  const saving = unsaved > 0;
  useEffect(() => (saving ? askBeforeClosing() : undefined), [saving]);

  const settledIds = stored.flatMap((piece) => {
    const trail = trails[piece.id];
    return trail && !saving && !lagsBehind(piece, trail) ? [piece.id] : [];
  });
  if (settledIds.length > 0) setTrails(omit(trails, settledIds));

  async function saveMove({ id, label }: Piece) {
    const edit = waiting.current.get(id);
    waiting.current.delete(id);
    const reply = edit && (await request.send({ pieceId: id, ...edit }));
    if (reply && !reply.ok) {
      waiting.current.delete(id);
      setTrails((all) => omit(all, [id]));
      toast.show(
        "bad",
        reply.reason === "edited_elsewhere"
          ? t("planEditor.movedElsewhere", { label })
          : t("planEditor.notMoved", { label, reason: t(`refusal.${reply.reason}`) }),
      );
    }
    setUnsaved((count) => count - 1);
  }

  function move(piece: Piece, after: Spot) {
    const { id } = piece;
    // Steps made while the last is on its way go as one move.
    waiting.current.set(id, { before: waiting.current.get(id)?.before ?? spotOf(piece), after });
    setTrails((all) => ({ ...all, [id]: [...(all[id] ?? [spotOf(piece)]), after] }));
    setUnsaved((count) => count + 1);
    queue.current = Promise.resolve(queue.current).then(() => saveMove(piece));
  }

  const pieces = stored.map((piece) => {
    const spot = trails[piece.id]?.at(-1);
    return spot ? { ...piece, ...spot } : piece;
  });
  return { pieces, move, saving };
}
