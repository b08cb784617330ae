import { bookTableHandler } from "./bookTable";
import { cancelBookingHandler } from "./cancelBooking";
import { changePartyHandler } from "./changeParty";

export const bookingHandlers = [bookTableHandler, cancelBookingHandler, changePartyHandler];
