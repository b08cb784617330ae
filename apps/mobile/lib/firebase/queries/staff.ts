import type { LiveQuery } from "../../live/query";

/** Kept with the account, since a venue that is not live yet is not public. */
export const workplace = (venueId: string): LiveQuery<"venues"> => ({
  key: "workplace",
  collection: "venues",
  id: venueId,
});

export const openConflicts = (venueId: string): LiveQuery<"conflicts"> => ({
  key: "conflicts",
  collection: "conflicts",
  filters: [
    ["venueId", "==", venueId],
    ["settledAt", "==", null],
  ],
});
