import { bookTable } from "@banquette/domain/booking/bookTable";
import { guestLockId, tableLockId } from "@banquette/domain/model/locks";
import { handle } from "../../runner/handler";
import { newEntryCode } from "./newEntryCode";

export const bookTableHandler = handle(bookTable, {
  // The event must not be cancelled, nor the table removed, between the read and the commit.
  transactional: true,

  async read(reader, { venueId, eventId, tableId }, { caller, now }) {
    const [event, table, tableTaken, guestHasTable, upcomingBookings] = await Promise.all([
      reader.get("events", eventId),
      reader.get("tables", tableId),
      reader.isTaken(`tableLocks/${tableLockId(eventId, tableId)}`),
      reader.isTaken(`guestLocks/${guestLockId(eventId, caller.uid)}`),
      reader.count("guestLocks", [
        ["guestId", "==", caller.uid],
        ["endsAt", ">", new Date(now)],
      ]),
      reader.get("venues", venueId),
    ]);
    const venue = await reader.get("venues", event?.venueId);
    const entryCode = newEntryCode();
    return { venue, event, table, tableTaken, guestHasTable, upcomingBookings, entryCode };
  },
});
