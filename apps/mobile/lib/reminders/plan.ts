import { isUpcoming, type Pass } from "@banquette/domain/booking/pass";
import { HOUR } from "@banquette/domain/time";
import type { TFunction } from "i18next";
import { timeFormat } from "../i18n/format";
import type { Reminder } from "../services";

const NOTICE_GIVEN = 3 * HOUR;

/** By booking. Null while its event or venue cannot be read: whatever is scheduled then stays. */
export type ReminderPlan = Record<string, Reminder | null>;

interface Wording {
  t: TFunction;
  language: string;
}

function reminderOf({ booking, event, venue }: Pass, { t, language }: Wording): Reminder | null {
  if (!event || !venue) return null;
  return {
    id: booking.id,
    at: event.startsAt - NOTICE_GIVEN,
    kind: t("reminders.channel"),
    title: t("reminders.title", { event: event.title, venue: venue.name }),
    // It names the hour, not "in 3 hours", because a sleeping phone may show it late.
    body: t("reminders.body", {
      time: timeFormat(language, venue.timezone).time(event.startsAt),
      table: booking.tableLabel,
    }),
  };
}

export const planReminders = (passes: Pass[], now: number, wording: Wording): ReminderPlan =>
  Object.fromEntries(
    passes
      .filter((pass) => isUpcoming(pass, now) && pass.event?.status !== "cancelled")
      .map((pass) => [pass.id, reminderOf(pass, wording)]),
  );
