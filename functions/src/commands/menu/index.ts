import { moveOnMenuHandler } from "./moveOnMenu";
import { removeMenuItemsHandler } from "./removeMenuItems";
import { saveMenuItemsHandler } from "./saveMenuItems";
import { setItemAvailabilityHandler } from "./setItemAvailability";

export const menuHandlers = [
  moveOnMenuHandler,
  removeMenuItemsHandler,
  saveMenuItemsHandler,
  setItemAvailabilityHandler,
];
