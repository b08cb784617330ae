import type { LiveQuery } from "../../live/query";

/** Well past the limit on upcoming bookings, so that only old nights fall off the list. */
const BOOKINGS_LISTED = 100;

export const ownProfile = (userId: string): LiveQuery<"profiles"> => ({
  key: "profile",
  collection: "profiles",
  id: userId,
});

export const ownBookings = (userId: string): LiveQuery<"bookings"> => ({
  key: "bookings",
  collection: "bookings",
  filters: [["guestId", "==", userId]],
  latest: { by: "createdAt", count: BOOKINGS_LISTED },
});

export const ownOrders = (userId: string, bookingId: string): LiveQuery<"orders"> => ({
  key: `orders/${bookingId}`,
  collection: "orders",
  filters: [
    ["guestId", "==", userId],
    ["bookingId", "==", bookingId],
  ],
});
