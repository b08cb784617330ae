import type { Filter } from "@banquette/domain/model/collections";
import type { Shift } from "@banquette/domain/model/shift";
import type { LiveQuery } from "../../live/query";

export type NightRef = Pick<Shift, "venueId" | "eventId">;

type NightCollection =
  | "bookings"
  | "orders"
  | "payments"
  | "staffNotes"
  | "shifts"
  | "cashUps"
  | "corrections"
  | "conflicts";

const NIGHTS = "night/";

export const isOfAnotherNight = (key: string, { eventId }: NightRef) =>
  key.startsWith(NIGHTS) && !key.startsWith(`${NIGHTS}${eventId}/`);

const ofNight = <Name extends NightCollection>(
  collection: Name,
  { venueId, eventId }: NightRef,
  ...narrowing: Filter<Name>[]
): LiveQuery<Name> => ({
  key: [`${NIGHTS}${eventId}`, collection, ...narrowing.flat()].join("/"),
  collection,
  filters: [["venueId", "==", venueId], ["eventId", "==", eventId], ...narrowing],
});

export const nightEvent = ({ eventId }: NightRef): LiveQuery<"events"> => ({
  key: `${NIGHTS}${eventId}/event`,
  collection: "events",
  id: eventId,
});

export const ownShift = ({ id, eventId }: Shift): LiveQuery<"shifts"> => ({
  key: `${NIGHTS}${eventId}/shift/${id}`,
  collection: "shifts",
  id,
});

export const nightBookings = (night: NightRef) => ofNight("bookings", night);

export const nightOrders = (night: NightRef): LiveQuery<"orders"> => ({
  ...ofNight("orders", night),
  // A busy night's settled orders would not fit in a phone's storage.
  stores: (order) => !order.paid || order.status !== "served",
});

export const nightNotes = (night: NightRef) => ofNight("staffNotes", night);

export const billPayments = (night: NightRef, bookingId: string) =>
  ofNight("payments", night, ["bookingId", "==", bookingId]);

/** Money is added up from the server's whole list or not at all, never from a stored copy. */
const fromServer = <Name extends NightCollection>(query: LiveQuery<Name>): LiveQuery<Name> => ({
  ...query,
  key: `fresh/${query.key}`,
  transient: true,
});

export const drawerPayments = (night: NightRef, staffId: string) =>
  fromServer(ofNight("payments", night, ["drawerId", "==", staffId]));

export const drawerCashUps = (night: NightRef, staffId: string) =>
  fromServer(ofNight("cashUps", night, ["staffId", "==", staffId]));

export const wholeNight = <Name extends NightCollection>(collection: Name, night: NightRef) =>
  fromServer(ofNight(collection, night));
