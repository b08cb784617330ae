import { z } from "zod";
import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { documentId } from "../fields";
import type { Conflict } from "../model/conflict";

export const settleConflict = defineCommand({
  type: "settleConflict",
  senders: ["manager"],
  fields: z.object({ conflictId: documentId }),

  rule({ conflict }: { conflict: Conflict | null }, _, { sender, now }) {
    if (!conflict) return refuse("not_found");
    if (conflict.settledAt !== null) return accept([]);
    return accept([save("conflicts", { ...conflict, settledAt: now, settledBy: sender.id })]);
  },
});
