import { z } from "zod";
import { instant } from "../fields";

/** Public, so it says nothing of the guest or the booking. */
export const tableLockSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  tableId: z.string(),
});

export const guestLockSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  guestId: z.string(),
  /** Follows the event's end, for counting a guest's upcoming bookings. */
  endsAt: instant,
});

/** The most upcoming bookings that a guest can have, keyed by the guest. */
export const bookingCountSchema = z.object({ id: z.string(), atMost: z.int() });

export const tableLockId = (eventId: string, tableId: string) => `${eventId}_${tableId}`;
export const guestLockId = (eventId: string, guestId: string) => `${eventId}_${guestId}`;
