import type { Caller } from "../../runner/caller";
import { atVenueOf } from "../../store/filters";
import type { Reader } from "../../store/reader";

/** An event with the caller's venue, whose zone its hours are typed in. */
export async function readEvent(
  reader: Reader,
  { eventId }: { eventId?: string },
  { caller }: { caller: Caller },
) {
  const [venue, event] = await Promise.all([
    reader.get("venues", caller.venueId),
    reader.get("events", eventId),
  ]);
  return { venue, event };
}

export const findUpcoming = (reader: Reader, caller: Caller, now: number) =>
  reader.find("events", [atVenueOf(caller), ["endsAt", ">", new Date(now)]]);
