import { save, type Write } from "../commands/decision";
import type { Booking } from "../model/booking";
import type { VenueEvent } from "../model/event";
import type { Table } from "../model/floor";
import { guestLockId, tableLockId } from "../model/locks";
import { UNREVISED } from "../model/revision";

type Particulars = Pick<
  Booking,
  | "id"
  | "guestId"
  | "guestName"
  | "guestPhone"
  | "partySize"
  | "request"
  | "minSpendCents"
  | "entryCode"
  | "createdAt"
>;

export const newBooking = (event: VenueEvent, table: Table, particulars: Particulars): Booking => ({
  ...UNREVISED,
  ...particulars,
  venueId: event.venueId,
  eventId: event.id,
  tableId: table.id,
  tableLabel: table.label,
  status: "confirmed",
  noShow: false,
  checkedInAt: null,
  admissions: [],
  entriesCount: 0,
  orderIds: [],
  spendCents: 0,
  paidCents: 0,
  depositCents: 0,
  waivedCents: 0,
  lastCall: null,
  expectedEndAt: event.endsAt,
});

export const lockTable = (eventId: string, tableId: string) =>
  save("tableLocks", { id: tableLockId(eventId, tableId), eventId, tableId });

/** Saves a live booking with its locks. The commit fails if either lock exists. */
export function occupy(booking: Booking, { endsAt }: VenueEvent): Write[] {
  const { eventId, tableId, guestId } = booking;
  return [
    lockTable(eventId, tableId),
    ...(guestId
      ? [save("guestLocks", { id: guestLockId(eventId, guestId), eventId, guestId, endsAt })]
      : []),
    save("bookings", booking),
  ];
}
