import { callWaiter } from "@banquette/domain/service/callWaiter";
import { handle } from "../../runner/handler";

export const callWaiterHandler = handle(callWaiter, {
  async read(reader, { bookingId }, { now }) {
    const booking = await reader.get("bookings", bookingId);
    const mayHaveEnded = booking && now >= booking.expectedEndAt;
    return { booking, event: mayHaveEnded ? await reader.get("events", booking.eventId) : null };
  },
});
