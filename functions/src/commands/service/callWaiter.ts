import { mayHaveEnded } from "@banquette/domain/model/booking";
import { callWaiter } from "@banquette/domain/service/callWaiter";
import { handle } from "../../runner/handler";

export const callWaiterHandler = handle(callWaiter, {
  async read(reader, { bookingId }, { now }) {
    const booking = await reader.get("bookings", bookingId);
    const needsEvent = booking && mayHaveEnded(booking, now);
    return { booking, event: needsEvent ? await reader.get("events", booking.eventId) : null };
  },
});
