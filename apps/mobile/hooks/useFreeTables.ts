import { freeTables } from "@banquette/domain/service/recap";
import { nightBookings } from "@/lib/firebase/queries/night";
import { useTables } from "./useEvents";
import { allOf, useLive } from "./useLive";
import { useNight, useWorkingNight } from "./useStaff";

/** What staff can give out tonight, the tables held back from guests included. */
export function useFreeTables() {
  const { shift } = useWorkingNight();
  // Until the bookings are known, every table would look free.
  const { data, ...load } = allOf({
    tables: useTables(shift.venueId),
    bookings: useLive(nightBookings(shift)),
  });
  const bookings = useNight((night) => night.bookings);
  return { ...load, data: data && freeTables(data.tables, bookings) };
}
