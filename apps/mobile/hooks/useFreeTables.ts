import { freeTables } from "@banquette/domain/service/recap";
import { useTables } from "./useEvents";
import { useNight, useStaff } from "./useStaff";

/** What staff can give out tonight, the tables held back from guests included. */
export function useFreeTables() {
  const { data, ...load } = useTables(useStaff().venueId);
  const bookings = useNight((night) => night.bookings);
  return { ...load, data: data && freeTables(data, bookings) };
}
