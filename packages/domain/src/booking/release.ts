import { remove, save, type Write } from "../commands/decision";
import type { Booking } from "../model/booking";
import { guestLockId, tableLockId } from "../model/locks";

/** Ends a live booking, which frees its table and lets its guest book again. */
export const release = (booking: Booking, status: "cancelled" | "closed"): Write[] => [
  save("bookings", { ...booking, status }),
  remove("tableLocks", tableLockId(booking.eventId, booking.tableId)),
  ...(booking.guestId ? [remove("guestLocks", guestLockId(booking.eventId, booking.guestId))] : []),
];
