import { freeTables } from "@banquette/domain/service/recap";
import { useTables } from "./useEvents";
import { useNight, useStaff } from "./useStaff";

/** What staff can give out tonight, the tables held back from guests included. */
export const useFreeTables = () =>
  freeTables(
    useTables(useStaff().venueId).data ?? [],
    useNight((night) => night.bookings),
  );
