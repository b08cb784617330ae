import { uniq } from "es-toolkit/array/uniq";
import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { documentId } from "../../fields";
import { LIMITS } from "../../limits";
import type { MenuItem } from "../../model/menuItem";

export const removeMenuItems = defineCommand({
  type: "removeMenuItems",
  senders: ["manager"],
  fields: z.object({
    menuItemIds: z.array(documentId).min(1).max(LIMITS.menuItemsPerVenue).overwrite(uniq),
  }),

  rule({ items }: { items: MenuItem[] }, { menuItemIds }) {
    if (items.length < menuItemIds.length) return refuse("not_found");
    return accept(items.map((item) => save("menuItems", { ...item, archived: true })));
  },
});
