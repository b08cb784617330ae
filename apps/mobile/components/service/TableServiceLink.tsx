import type { Booking } from "@banquette/domain/model/booking";

export function TableServiceLink({ booking }: { booking: Booking }) {
  return booking && null;
}
