import { setItemAvailability } from "@banquette/domain/menu/setItemAvailability";
import { handle } from "../../runner/handler";

export const setItemAvailabilityHandler = handle(setItemAvailability, {
  read: async (reader, { menuItemId }) => ({ item: await reader.get("menuItems", menuItemId) }),
});
