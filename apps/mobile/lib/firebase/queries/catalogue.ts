import { DAY } from "@banquette/domain/time";
import type { LiveQuery } from "../../live/query";

// What anyone may read, signed in or not.

export const activeVenues: LiveQuery<"venues"> = {
  key: "venues",
  shared: true,
  collection: "venues",
  filters: [["active", "==", true]],
};

export const venueById = (id: string): LiveQuery<"venues"> => ({
  key: `venue/${id}`,
  shared: true,
  collection: "venues",
  id,
});

/** Last night is included, since staff may still be settling it. */
export const currentEvents = (venueId: string, now: number): LiveQuery<"events"> => ({
  key: `events/${venueId}`,
  shared: true,
  collection: "events",
  filters: [
    ["venueId", "==", venueId],
    ["status", "==", "published"],
    ["endsAt", ">", new Date(now - DAY)],
  ],
});

export const eventById = (id: string): LiveQuery<"events"> => ({
  key: `event/${id}`,
  shared: true,
  collection: "events",
  id,
});

const ofVenue =
  <Name extends "tables" | "areas" | "menuItems">(collection: Name) =>
  (venueId: string): LiveQuery<Name> => ({
    key: `${collection}/${venueId}`,
    shared: true,
    collection,
    filters: [["venueId", "==", venueId]],
  });

export const venueTables = ofVenue("tables");
export const venueAreas = ofVenue("areas");
export const venueMenu = ofVenue("menuItems");

export const takenTables = (eventId: string): LiveQuery<"tableLocks"> => ({
  key: `tableLocks/${eventId}`,
  shared: true,
  collection: "tableLocks",
  filters: [["eventId", "==", eventId]],
});
