import type { VenueEvent } from "../model/event";
import { HOUR } from "../time";

export type Schedule = Pick<VenueEvent, "startsAt" | "endsAt">;

/** A night belongs to its event, not to a calendar day: doors at 00:30 are "tonight" at noon. */
const TONIGHT_HORIZON = 14 * HOUR;

export const hasEnded = (event: Schedule, now: number) => now >= event.endsAt;

export const isRunning = (event: Schedule, now: number) =>
  now >= event.startsAt && !hasEnded(event, now);

export const isTonight = (event: Schedule, now: number) =>
  event.startsAt - now <= TONIGHT_HORIZON && !hasEnded(event, now);

export const isBookable = (event: VenueEvent, now: number) =>
  event.status === "published" && !hasEnded(event, now);

export const byStart = (a: Schedule, b: Schedule) => a.startsAt - b.startsAt;
