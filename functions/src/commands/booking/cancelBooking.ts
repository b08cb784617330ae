import { cancelBooking } from "@banquette/domain/booking/cancelBooking";
import { handle } from "../../runner/handler";

export const cancelBookingHandler = handle(cancelBooking, {
  async read(reader, { bookingId }) {
    const booking = await reader.get("bookings", bookingId);
    return { booking, event: await reader.get("events", booking?.eventId) };
  },
});
