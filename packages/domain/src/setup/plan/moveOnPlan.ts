import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { documentId } from "../../fields";
import { isTable, type Piece } from "../../model/floor";
import { editOf, mergeEdit } from "../mergeEdit";
import { spotFields } from "./fields";

export const moveOnPlan = defineCommand({
  type: "moveOnPlan",
  senders: ["manager"],
  fields: z.object({ pieceId: documentId, ...editOf(spotFields) }),

  rule({ piece }: { piece: Piece | null }, { before, after }) {
    if (!piece || (isTable(piece) && piece.archived)) return refuse("not_found");
    // One value, or two drags would merge into a spot that neither manager chose.
    const merged = mergeEdit(
      { spot: { x: piece.x, y: piece.y } },
      { before: { spot: { x: before.x, y: before.y } }, after: { spot: after } },
    );
    if (!merged) return refuse("edited_elsewhere");
    const moved = { ...piece, ...merged.spot };
    return accept([isTable(moved) ? save("tables", moved) : save("areas", moved)]);
  },
});
