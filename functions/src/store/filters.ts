import { bookingSchema, isLive } from "@banquette/domain/model/booking";
import type { Filter } from "@banquette/domain/model/collections";

/** Matches nothing for a caller who has no venue. */
export const atVenueOf = (caller: { venueId?: string }): ["venueId", "==", string] => [
  "venueId",
  "==",
  caller.venueId ?? "",
];

export const IS_LIVE: Filter<"bookings"> = [
  "status",
  "in",
  bookingSchema.shape.status.options.filter((status) => isLive({ status })),
];
