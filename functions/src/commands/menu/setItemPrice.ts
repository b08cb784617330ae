import { setItemPrice } from "@banquette/domain/menu/setItemPrice";
import { handle } from "../../runner/handler";

export const setItemPriceHandler = handle(setItemPrice, {
  read: async (reader, { menuItemId }) => ({ item: await reader.get("menuItems", menuItemId) }),
});
