import { cancelBooking } from "@banquette/domain/booking/cancelBooking";
import { handle } from "../../runner/handler";
import { readBooking } from "./reads";

export const cancelBookingHandler = handle(cancelBooking, {
  read: readBooking,
});
