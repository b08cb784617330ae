import { setItemAvailabilityHandler } from "./setItemAvailability";
import { setItemPriceHandler } from "./setItemPrice";

export const menuHandlers = [setItemAvailabilityHandler, setItemPriceHandler];
