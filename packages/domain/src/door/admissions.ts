import type { Envelope } from "../commands/define";
import type { Booking } from "../model/booking";
import type { Entry } from "../model/entry";
import type { Profile } from "../model/profile";

export const entryFor = (booking: Booking, command: Envelope, sender: Profile): Entry => ({
  id: command.id,
  venueId: booking.venueId,
  eventId: booking.eventId,
  bookingId: booking.id,
  staffId: sender.id,
  nickname: sender.nickname,
  reentry: false,
  conflict: null,
  createdAt: command.madeAt,
  undoneAt: null,
});

export const admissionOf = ({ id, nickname, createdAt }: Entry) => ({ id, nickname, createdAt });

export const hasAdmission = (booking: Booking, entryId: string) =>
  booking.admissions.some(({ id }) => id === entryId);

/** The booking after its admissions changed. A cancelled or closed one stays so. */
export function withAdmissions(booking: Booking, admissions: Booking["admissions"]): Booking {
  const arrived = admissions.length > 0;
  const ended = booking.status === "cancelled" || booking.status === "closed";
  return {
    ...booking,
    admissions,
    entriesCount: Math.min(booking.partySize, admissions.length),
    status: ended ? booking.status : arrived ? "checked_in" : "confirmed",
    checkedInAt: arrived ? Math.min(...admissions.map(({ createdAt }) => createdAt)) : null,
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
