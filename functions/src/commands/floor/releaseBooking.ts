import { releaseBooking } from "@banquette/domain/floor/releaseBooking";
import { handle } from "../../runner/handler";

export const releaseBookingHandler = handle(releaseBooking, {
  async read(reader, { bookingId }) {
    const booking = await reader.get("bookings", bookingId);
    return { booking, event: await reader.get("events", booking?.eventId) };
  },
});
