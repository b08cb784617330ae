import type { z } from "zod";
import { hasEnded } from "../../events/schedule";
import { text } from "../../fields";
import { LIMITS } from "../../limits";
import type { VenueEvent } from "../../model/event";
import { pictureSource } from "../../model/media";
import type { Venue } from "../../model/venue";
import { streetAddress } from "../venue/details";
import { wallHoursOf, wallHoursSchema } from "./wallClock";

export const eventDetails = wallHoursSchema.extend({
  title: text(LIMITS.nameLength).min(1),
  description: text(2_000),
  /** Empty for a night at the venue's own address. */
  address: streetAddress,
  coverUrl: pictureSource,
});
export type EventDetails = z.infer<typeof eventDetails>;

export function detailsOf(event: VenueEvent, timezone: string): EventDetails {
  const { title, description, address, coverUrl } = event;
  return { title, description, address, coverUrl, ...wallHoursOf(event, timezone) };
}

/** A night that is over or called off is a record: its report and its guests' notices rely on it. */
export const isEditable = (event: VenueEvent, now: number) =>
  event.status === "draft" || (event.status === "published" && !hasEnded(event, now));

export interface EventState {
  venue: Venue | null;
  event: VenueEvent | null;
}
