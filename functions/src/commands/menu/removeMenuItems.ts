import { removeMenuItems } from "@banquette/domain/setup/menu/removeMenuItems";
import { handle } from "../../runner/handler";

export const removeMenuItemsHandler = handle(removeMenuItems, {
  read: async (reader, { menuItemIds }) => ({
    items: await reader.getMany("menuItems", menuItemIds),
  }),
});
