import { z } from "zod";
import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { documentId } from "../fields";
import type { MenuItem } from "../model/menuItem";

export const setItemAvailability = defineCommand({
  type: "setItemAvailability",
  senders: ["bar"],
  fields: z.object({ menuItemId: documentId, available: z.boolean() }),

  rule({ item }: { item: MenuItem | null }, { available }) {
    if (!item || item.archived) return refuse("not_found");
    return accept([save("menuItems", { ...item, available })]);
  },
});
