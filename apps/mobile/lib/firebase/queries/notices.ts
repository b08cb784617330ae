import type { LiveQuery } from "../../live/query";

const NOTICES_LISTED = 100;

export const ownNotices = (userId: string): LiveQuery<"notices"> => ({
  key: "notices",
  collection: "notices",
  filters: [["guestId", "==", userId]],
  latest: { by: "createdAt", count: NOTICES_LISTED },
});
