import type { Booking } from "../model/booking";

/** The booking after its admissions changed. A cancelled or closed one stays so. */
export function withAdmissions(booking: Booking, entryIds: string[], at: number): Booking {
  const arrived = entryIds.length > 0;
  const ended = booking.status === "cancelled" || booking.status === "closed";
  return {
    ...booking,
    entryIds,
    entriesCount: Math.min(booking.partySize, entryIds.length),
    status: ended ? booking.status : arrived ? "checked_in" : "confirmed",
    checkedInAt: arrived ? Math.min(booking.checkedInAt ?? at, at) : null,
  };
}

/** The door's counter. It is summed from the bookings, so no document is shared by every scan. */
export function headcount(bookings: Booking[]) {
  let [entered, booked] = [0, 0];
  for (const booking of bookings) {
    entered += booking.entriesCount;
    if (booking.status !== "cancelled") booked += booking.partySize;
  }
  return { entered, booked };
}
