import { z } from "zod";
import { instant } from "../fields";
import { revisionSchema } from "./revision";
import { callStateSchema } from "./waiterCall";

/** The unit of consistency: whatever changes a party's night also changes this document. */
export const bookingSchema = revisionSchema.extend({
  id: z.string(),
  venueId: z.string(),
  eventId: z.string(),
  tableId: z.string(),
  tableLabel: z.string(),
  minSpendCents: z.int(),
  /** Null for a caller or a walk-in, whom staff booked in without an account. */
  guestId: z.string().nullable(),
  guestName: z.string(),
  guestPhone: z.string(),
  partySize: z.int(),
  request: z.string(),
  status: z.enum(["confirmed", "cancelled", "checked_in", "closed"]),
  /** Cancelled by staff because nobody came. */
  noShow: z.boolean().default(false),
  entryCode: z.string(),
  checkedInAt: instant.nullable(),
  /** Admissions not undone. Offline doors can push this past the party's size. */
  admissions: z
    .array(z.object({ id: z.string(), nickname: z.string(), createdAt: instant }))
    .default([]),
  entriesCount: z.int(),
  /** In the order that they reached the server. */
  orderIds: z.array(z.string()).default([]),
  spendCents: z.int().default(0),
  paidCents: z.int().default(0),
  /** The part of `paidCents` that was paid ahead, and that the venue may keep on a no-show. */
  depositCents: z.int().default(0),
  /** The part of the minimum spend that a manager has let go. */
  waivedCents: z.int().default(0),
  lastCall: callStateSchema.nullable().default(null),
  createdAt: instant,
  /** No later than the event's end. Until then, a call or an order need not read the event. */
  expectedEndAt: instant.default(0),
});
export type Booking = z.infer<typeof bookingSchema>;

/** Whether the booking still holds its table. */
export const isLive = ({ status }: Pick<Booking, "status">) =>
  status === "confirmed" || status === "checked_in";

export const mayHaveEnded = ({ expectedEndAt }: Booking, now: number) => now >= expectedEndAt;

/** What a booking's orders, calls and payments carry, for queries and access rules. */
export const bookingLinks = ({ id, venueId, eventId, guestId }: Booking) => ({
  bookingId: id,
  venueId,
  eventId,
  guestId,
});
