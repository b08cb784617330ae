import { z } from "zod";
import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { amountCents, documentId } from "../fields";
import type { MenuItem } from "../model/menuItem";
import { withPrice } from "./prices";

export const setItemPrice = defineCommand({
  type: "setItemPrice",
  senders: ["manager"],
  fields: z.object({ menuItemId: documentId, priceCents: amountCents }),

  rule({ item }: { item: MenuItem | null }, { priceCents }, { now }) {
    if (!item || item.archived) return refuse("not_found");
    return accept([save("menuItems", withPrice(item, priceCents, now))]);
  },
});
