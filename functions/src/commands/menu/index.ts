import { moveOnMenuHandler } from "./moveOnMenu";
import { removeMenuItemsHandler } from "./removeMenuItems";
import { saveMenuItemsHandler } from "./saveMenuItems";
import { setItemAvailabilityHandler } from "./setItemAvailability";
import { setItemPriceHandler } from "./setItemPrice";

export const menuHandlers = [
  moveOnMenuHandler,
  removeMenuItemsHandler,
  saveMenuItemsHandler,
  setItemAvailabilityHandler,
  setItemPriceHandler,
];
