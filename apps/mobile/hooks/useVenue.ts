import { venueById } from "@/lib/firebase/queries/catalogue";
import { workplace } from "@/lib/firebase/queries/staff";
import { useAccount, useSetting } from "./useApp";
import { useLiveDoc } from "./useLive";

/** The venue that the app is dressed as: the one picked, or for staff always their own. */
export function useVenue() {
  const staff = useAccount()?.staff;
  const pickedId = useSetting("selectedVenueId");
  return useLiveDoc(staff ? workplace(staff.venueId) : pickedId ? venueById(pickedId) : null);
}
