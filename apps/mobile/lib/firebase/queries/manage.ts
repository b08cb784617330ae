import { DAY } from "@banquette/domain/time";
import type { LiveQuery } from "../../live/query";

// Drafts are among these, so they are kept with the manager's account.

/** Overlaps `pastEvents`, so that no night falls between two lists opened at different times. */
export const plannedEvents = (venueId: string, now: number): LiveQuery<"events"> => ({
  key: "manage/events",
  collection: "events",
  filters: [
    ["venueId", "==", venueId],
    ["endsAt", ">", new Date(now - DAY)],
  ],
});

export const pastEvents = (venueId: string, now: number, count: number): LiveQuery<"events"> => ({
  key: `manage/pastEvents/${count}`,
  collection: "events",
  filters: [
    ["venueId", "==", venueId],
    ["endsAt", "<=", new Date(now)],
  ],
  latest: { by: "endsAt", count },
});

export const managedEvent = (id: string): LiveQuery<"events"> => ({
  key: `manage/event/${id}`,
  collection: "events",
  id,
});

export const venueTeam = (venueId: string): LiveQuery<"profiles"> => ({
  key: "manage/team",
  collection: "profiles",
  filters: [["venueId", "==", venueId]],
});
