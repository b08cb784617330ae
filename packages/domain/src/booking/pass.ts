import { partition } from "es-toolkit/array/partition";
import { sortBy } from "es-toolkit/array/sortBy";
import { hasEnded } from "../events/schedule";
import { isLive, type Booking } from "../model/booking";
import type { VenueEvent } from "../model/event";
import type { Venue } from "../model/venue";

/** A booking as its guest holds it. Its code still shows when its event or venue cannot be read. */
export interface Pass {
  id: string;
  booking: Booking;
  event: VenueEvent | null;
  venue: Venue | null;
}

/** A booking is upcoming until its event ends, however far past midnight that is. */
export const isUpcoming = ({ booking, event }: Pass, now: number) =>
  isLive(booking) && !(event && hasEnded(event, now));

/** Upcoming passes, soonest first, and the others, latest first. */
export function groupPasses(passes: Pass[], now: number) {
  const byDate = sortBy(passes, [({ event, booking }) => event?.startsAt ?? booking.createdAt]);
  const [upcoming, past] = partition(byDate, (pass) => isUpcoming(pass, now));
  return { upcoming, past: past.reverse() };
}
