import { closeBooking } from "@banquette/domain/floor/closeBooking";
import { handle } from "../../runner/handler";

export const closeBookingHandler = handle(closeBooking, {
  read: async (reader, { bookingId }) => ({ booking: await reader.get("bookings", bookingId) }),
});
