import { range } from "es-toolkit/math/range";
import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { documentId } from "../../fields";
import type { VenueEvent } from "../../model/event";
import { DAY } from "../../time";
import type { EventState } from "./details";
import { daysAfter, scheduleOf, wallClockAt, wallHoursOf } from "./wallClock";

export const MOST_WEEKS_COPIED = 12;

/** The same weekday in the weeks after an event, beginning with the first that has not passed. */
export function laterDates(event: VenueEvent, weeks: number, timezone: string, now: number) {
  const { date, time } = wallClockAt(event.startsAt, timezone);
  const today = wallClockAt(now, timezone);
  const elapsed = Date.parse(`${today.date}T${today.time}Z`) - Date.parse(`${date}T${time}Z`);
  const first = 1 + Math.max(0, Math.floor(elapsed / (7 * DAY)));
  return range(first, first + weeks).map((week) => daysAfter(date, 7 * week));
}

/** The dates that already have this night, so that copying twice never doubles one. */
export const plannedDates = (event: VenueEvent, others: VenueEvent[], timezone: string) =>
  new Set(
    others
      .filter(({ title, status }) => title === event.title && status !== "cancelled")
      .map(({ startsAt }) => wallClockAt(startsAt, timezone).date),
  );

export const copyEvent = defineCommand({
  type: "copyEvent",
  senders: ["manager"],
  fields: z.object({
    eventId: documentId,
    weeks: z.int().min(1).max(MOST_WEEKS_COPIED),
    publish: z.boolean(),
  }),

  rule({ venue, event, upcoming }: EventState & { upcoming: VenueEvent[] }, command, { now }) {
    if (!venue || !event) return refuse("not_found");
    const { timezone } = venue;
    const planned = plannedDates(event, upcoming, timezone);
    const copies = laterDates(event, command.weeks, timezone, now)
      .filter((date) => !planned.has(date))
      .map((date, index): VenueEvent => ({
        ...event,
        ...scheduleOf({ ...wallHoursOf(event, timezone), date }, timezone),
        id: `${command.id}-${index + 1}`,
        status: command.publish ? "published" : "draft",
      }));
    if (copies.length === 0) return refuse("already_planned");
    if (copies.some(({ startsAt, endsAt }) => endsAt <= startsAt)) return refuse("time_skipped");
    return accept(
      copies.map((copy) => save("events", copy)),
      { eventIds: copies.map(({ id }) => id) },
    );
  },
});
