import { reopenBooking } from "@banquette/domain/floor/reopenBooking";
import { guestLockId, tableLockId } from "@banquette/domain/model/locks";
import { handle } from "../../runner/handler";

export const reopenBookingHandler = handle(reopenBooking, {
  transactional: true,

  async read(reader, { bookingId }) {
    const booking = await reader.get("bookings", bookingId);
    const { eventId = "", tableId = "", guestId } = booking ?? {};
    const [event, table, tableTaken, guestHasTable] = await Promise.all([
      reader.get("events", eventId),
      reader.get("tables", tableId),
      reader.isTaken(`tableLocks/${tableLockId(eventId, tableId)}`),
      reader.isTaken(`guestLocks/${guestLockId(eventId, guestId ?? "")}`),
    ]);
    return { booking, event, table, tableTaken, guestHasTable };
  },
});
