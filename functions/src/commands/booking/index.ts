import { bookTableHandler } from "./bookTable";
import { cancelBookingHandler } from "./cancelBooking";

export const bookingHandlers = [bookTableHandler, cancelBookingHandler];
