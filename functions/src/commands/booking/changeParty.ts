import { changeParty } from "@banquette/domain/booking/changeParty";
import { handle } from "../../runner/handler";

export const changePartyHandler = handle(changeParty, {
  // The table must not lose seats between the read and the commit.
  transactional: true,

  async read(reader, { bookingId }) {
    const booking = await reader.get("bookings", bookingId);
    const [event, table] = await Promise.all([
      reader.get("events", booking?.eventId),
      reader.get("tables", booking?.tableId),
    ]);
    return { booking, event, table };
  },
});
