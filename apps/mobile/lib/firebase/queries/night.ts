import type { Shift } from "@banquette/domain/model/shift";
import type { LiveQuery } from "../../live/query";

export type NightRef = Pick<Shift, "venueId" | "eventId">;

const NIGHTS = "night/";

export const isOfAnotherNight = (key: string, { eventId }: NightRef) =>
  key.startsWith(NIGHTS) && !key.startsWith(`${NIGHTS}${eventId}/`);

const ofNight = <Name extends "bookings" | "orders">(
  collection: Name,
  { venueId, eventId }: NightRef,
): LiveQuery<Name> => ({
  key: `${NIGHTS}${eventId}/${collection}`,
  collection,
  filters: [
    ["venueId", "==", venueId],
    ["eventId", "==", eventId],
  ],
});

export const nightEvent = ({ eventId }: NightRef): LiveQuery<"events"> => ({
  key: `${NIGHTS}${eventId}/event`,
  collection: "events",
  id: eventId,
});

export const nightBookings = (night: NightRef) => ofNight("bookings", night);

export const nightOrders = (night: NightRef): LiveQuery<"orders"> => ({
  ...ofNight("orders", night),
  // A busy night's settled orders would not fit in a phone's storage.
  stores: (order) => !order.paid || order.status !== "served",
});
