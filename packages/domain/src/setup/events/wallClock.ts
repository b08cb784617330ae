import { TZDate } from "@date-fns/tz";
import { memoize } from "es-toolkit/function/memoize";
import { z } from "zod";
import type { Schedule } from "../../events/schedule";
import { DAY } from "../../time";

const calendarDate = z.iso
  .date({ abort: true })
  .refine((date) => date >= "2000" && date < "2100", { params: { problem: "date" } });
const clockTime = z.iso.time({ precision: -1 });

/** A night as the venue's own calendar and clock give it. */
export const wallHoursSchema = z.object({
  date: calendarDate,
  opens: clockTime,
  closes: clockTime,
});
export type WallHours = z.infer<typeof wallHoursSchema>;

/** A bare date parses as UTC, where every day is as long as the next. */
export const daysAfter = (date: string, days: number) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

/** A night that closes no later on the clock than it opens runs into the next day. */
export const closingDate = ({ date, opens, closes }: WallHours) =>
  closes > opens ? date : daysAfter(date, 1);

const clockOf = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat("en-GB", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    }),
);

/** Read from formatted text, the one form of a zone's time that every phone gets right. */
export function wallClockAt(at: number, timezone: string) {
  const [day, month, year, hour, minute] = clockOf(timezone).format(at).match(/\d+/g) ?? [];
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function wallHoursOf({ startsAt, endsAt }: Schedule, timezone: string): WallHours {
  const { date, time: opens } = wallClockAt(startsAt, timezone);
  return { date, opens, closes: wallClockAt(endsAt, timezone).time };
}

function instantOf(date: string, time: string, timezone: string) {
  const [year = 0, month = 0, day = 0] = date.split("-").map(Number);
  const [hour = 0, minute = 0] = time.split(":").map(Number);
  return new TZDate(year, month - 1, day, hour, minute, timezone).getTime();
}

/** For the server, since phones get zone offsets wrong. A time that the clocks skip moves on. */
export const scheduleOf = (hours: WallHours, timezone: string): Schedule => ({
  startsAt: instantOf(hours.date, hours.opens, timezone),
  endsAt: instantOf(closingDate(hours), hours.closes, timezone),
});

/** Why a manager's typed hours cannot be kept, if they cannot. */
export function troubleWith(hours: WallHours, timezone: string, now: number) {
  const schedule = scheduleOf(hours, timezone);
  const { opens, closes } = wallHoursOf(schedule, timezone);
  if (opens !== hours.opens || closes !== hours.closes) return "time_skipped";
  return schedule.endsAt <= now ? "time_passed" : null;
}
