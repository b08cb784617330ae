import { isTable, type Piece } from "@banquette/domain/model/floor";
import type { Spot } from "@banquette/domain/setup/plan/fields";
import { useRef, useState } from "react";
import { haptics } from "@/lib/device/haptics";
import type { Box } from "../../floorPlan/geometry";
import type { Carrier } from "../../floorPlan/PlanViewport";
import { pieceAt, snap } from "./placement";
import type { PlanEditor } from "./usePlanEditor";

const isAt = (a: Spot, b: Spot) => a.x === b.x && a.y === b.y;

/** Drags a piece across the room. `carried` is that piece, at the spot where it would land. */
export function useCarrier({ pieces, selected, select, move }: PlanEditor, room: Box) {
  const [carried, setCarried] = useState<Piece | null>(null);
  const grip = useRef<{ piece: Piece; grabbedAt: Spot; landing: Spot } | null>(null);

  const carrier: Carrier = {
    pickUp(at, { zoomed }) {
      const piece = pieceAt(at, pieces);
      // Close up, a dance floor can fill the screen and leave nothing to pan by.
      if (!piece || (zoomed && !isTable(piece) && piece.id !== selected?.id)) return false;
      grip.current = { piece, grabbedAt: at, landing: piece };
      haptics.tap();
      select(piece.id);
      return true;
    },
    carryTo({ x, y }) {
      if (!grip.current) return;
      const { piece, grabbedAt } = grip.current;
      const wanted = { x: piece.x + x - grabbedAt.x, y: piece.y + y - grabbedAt.y };
      const landing = snap(wanted, pieces, room);
      if (isAt(landing, grip.current.landing)) return;
      grip.current.landing = landing;
      setCarried({ ...piece, ...landing });
    },
    putDown(completed) {
      const held = grip.current;
      if (held && completed && !isAt(held.landing, held.piece)) move(held.piece, held.landing);
      grip.current = null;
      setCarried(null);
    },
  };
  return { carrier, carried };
}
