import { bookTable } from "@banquette/domain/booking/bookTable";
import { LIMITS } from "@banquette/domain/limits";
import { handle } from "../../runner/handler";
import type { Reader } from "../../store/reader";
import { newEntryCode } from "./newEntryCode";
import { readLocks } from "./reads";

/** The stored count only ever rises, so the query is needed only once it reaches the limit. */
async function upcomingAtMost(reader: Reader, guestId: string, now: number) {
  const { atMost = 0 } = (await reader.getUnlocked("bookingCounts", guestId)) ?? {};
  if (atMost < LIMITS.upcomingBookingsPerGuest) return atMost;
  return reader.count(
    "guestLocks",
    [
      ["guestId", "==", guestId],
      ["endsAt", ">", new Date(now)],
    ],
    { locked: false },
  );
}

export const bookTableHandler = handle(bookTable, {
  // The event must not be cancelled, nor the table removed, between the read and the commit.
  transactional: true,
  rushed: true,

  async read(reader, { venueId, eventId, tableId }, { caller, now }) {
    const [event, table, locks, upcomingBookings] = await Promise.all([
      reader.get("events", eventId),
      reader.get("tables", tableId),
      readLocks(reader, { eventId, tableId, guestId: caller.uid }),
      upcomingAtMost(reader, caller.uid, now),
      reader.get("venues", venueId),
    ]);
    const venue = await reader.get("venues", event?.venueId);
    return { ...locks, venue, event, table, upcomingBookings, entryCode: newEntryCode() };
  },
});
