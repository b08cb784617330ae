import { resizeParty } from "@banquette/domain/floor/resizeParty";
import { handle } from "../../runner/handler";

export const resizePartyHandler = handle(resizeParty, {
  // The table must not lose seats between the read and the commit.
  transactional: true,

  async read(reader, { bookingId }) {
    const booking = await reader.get("bookings", bookingId);
    return { booking, table: await reader.get("tables", booking?.tableId) };
  },
});
