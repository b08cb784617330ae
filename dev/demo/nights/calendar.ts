import type { VenueEvent } from "@banquette/domain/model/event";
import { HOUR, MINUTE } from "@banquette/domain/time";
import { TZDate } from "@date-fns/tz";
import {
  addDays,
  differenceInCalendarISOWeeks,
  isFriday,
  isSaturday,
  setHours,
  startOfDay,
  startOfISOWeek,
} from "date-fns";
import { range } from "es-toolkit";
import { cycle, stableId } from "../stableId";
import type { Billing, DemoVenue } from "../venues/demoVenue";
import { expectedParties, finishedParties, partiesInProgress, type Party } from "./parties";

const HALF_HOUR = 30 * MINUTE;
const NIGHT_LENGTH = 7 * HOUR;
const DOORS_HOUR = 23;
/** A night that is closer than this is too close for trying out the reminder. */
const REMINDER_LEAD = 3 * HOUR;

type Slot = keyof DemoVenue["programme"];

export interface Night {
  event: VenueEvent;
  parties: Party[];
  withTestGuest: boolean;
}

const doorsOn = (day: TZDate) => setHours(startOfDay(day), DOORS_HOUR).getTime();

/** Counts Fridays and Saturdays, so that a date has the same billing whenever it is added. */
const weekendNumber = (day: TZDate) =>
  2 * differenceInCalendarISOWeeks(day, 0) + Number(isSaturday(day));

/** The nights that a venue should have at `now`, and that are not among those `stored`. */
export function missingNights({ venue, programme }: DemoVenue, stored: VenueEvent[], now: number) {
  const nights: Night[] = [];
  const idFor = (slot: Slot, startsAt: number) => stableId(venue.id, slot, startsAt);
  const publishedIn = (slot: Slot) =>
    stored.filter(
      ({ id, startsAt, status }) => status === "published" && id === idFor(slot, startsAt),
    );

  function plan(slot: Slot, startsAt: number, billing: Billing, parties: Party[]) {
    const { withTestGuest = false, ...wording } = billing;
    const event: VenueEvent = {
      ...wording,
      id: idFor(slot, startsAt),
      venueId: venue.id,
      startsAt,
      endsAt: startsAt + NIGHT_LENGTH,
      address: venue.address,
      status: "published",
      heldTableIds: [],
      minSpendOverrides: {},
    };
    if (!stored.some(({ id }) => id === event.id)) nights.push({ event, parties, withTestGuest });
  }

  const halfHour = Math.round(now / HALF_HOUR) * HALF_HOUR;
  if (!publishedIn("running").some(({ endsAt }) => endsAt > now + 2 * HOUR)) {
    const startsAt = halfHour - 3 * HALF_HOUR;
    plan("running", startsAt, programme.running, partiesInProgress((now - startsAt) / MINUTE));
  }
  if (!publishedIn("soon").some(({ startsAt }) => startsAt > now + REMINDER_LEAD)) {
    plan("soon", halfHour + 4 * HOUR, programme.soon, expectedParties);
  }

  const today = new TZDate(now, venue.timezone);
  const weekendDays = range(1, 29)
    .map((days) => addDays(today, days))
    .filter((day) => isFriday(day) || isSaturday(day))
    .slice(0, programme.weekends.length);
  for (const day of weekendDays) {
    const parties = expectedParties.slice(0, isSaturday(day) ? 3 : 2);
    plan("weekends", doorsOn(day), cycle(programme.weekends, weekendNumber(day)), parties);
  }

  if (programme.finished) {
    const lastWeeksThursday = addDays(startOfISOWeek<TZDate>(today), -4);
    plan("finished", doorsOn(lastWeeksThursday), programme.finished, finishedParties);
  }
  return nights;
}
