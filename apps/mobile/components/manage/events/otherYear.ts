import { wallClockAt } from "@banquette/domain/setup/events/wallClock";
import type { EventAtVenue } from "../../events/WithEvent";

/** Follows an event's day when it is not this year's, since a manager's list spans several. */
export function otherYear({ event, venue }: EventAtVenue, now: number) {
  const yearAt = (at: number) => wallClockAt(at, venue.timezone).date.slice(0, 4);
  const year = yearAt(event.startsAt);
  return year === yearAt(now) ? "" : ` ${year}`;
}
