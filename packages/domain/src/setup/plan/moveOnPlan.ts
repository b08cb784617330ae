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

  rule({ piece }: { piece: Piece | null }, command) {
    if (!piece || (isTable(piece) && piece.archived)) return refuse("not_found");
    const moved = mergeEdit(piece, command);
    if (!moved) return refuse("edited_elsewhere");
    return accept([isTable(moved) ? save("tables", moved) : save("areas", moved)]);
  },
});
