import { guestLockId, tableLockId } from "@banquette/domain/model/locks";
import type { Reader } from "../../store/reader";

/** A booking with its event and its table. */
export async function readBooking(reader: Reader, { bookingId }: { bookingId: string }) {
  const booking = await reader.get("bookings", bookingId);
  const [event, table] = await Promise.all([
    reader.get("events", booking?.eventId),
    reader.get("tables", booking?.tableId),
  ]);
  return { booking, event, table };
}

interface Claim {
  eventId?: string;
  tableId?: string;
  guestId?: string | null;
}

export async function readLocks(reader: Reader, { eventId = "", tableId = "", guestId }: Claim) {
  const [tableTaken, guestHasTable] = await Promise.all([
    reader.isTaken(`tableLocks/${tableLockId(eventId, tableId)}`),
    reader.isTaken(`guestLocks/${guestLockId(eventId, guestId ?? "")}`),
  ]);
  return { tableTaken, guestHasTable };
}
