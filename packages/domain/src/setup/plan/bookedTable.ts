import { hasEnded } from "../../events/schedule";
import { isLive, type Booking } from "../../model/booking";
import type { VenueEvent } from "../../model/event";
import type { Table } from "../../model/floor";
import { shiftChoices } from "../../shift/startShift";

export interface BookedTable {
  table: Table | null;
  bookings: Booking[];
  events: VenueEvent[];
}

/**
 * The bookings that still need their table. A no-show stays confirmed for good, so it counts only
 * until its night ends. A party that came counts for as long as staff may be settling that night.
 */
export function partiesExpected({ bookings, events }: BookedTable, now: number) {
  const worked = shiftChoices(events, now).open;
  return bookings.filter(isLive).flatMap((booking) => {
    const event = events.find(({ id }) => id === booking.eventId);
    if (!event) return [];
    const isSettling = booking.status === "checked_in" && worked.includes(event);
    return isSettling || !hasEnded(event, now) ? [{ booking, event }] : [];
  });
}
