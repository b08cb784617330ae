import { eventById } from "@/lib/firebase/queries/catalogue";
import { wholeNight } from "@/lib/firebase/queries/night";
import { allOf, useLive, useLiveDoc } from "./useLive";
import { useStaff } from "./useStaff";

/** Everything that was recorded on a night, for its venue's manager. */
export function useNightRecords(eventId: string) {
  const night = { venueId: useStaff().venueId, eventId };
  return allOf({
    event: useLiveDoc(eventById(eventId)),
    bookings: useLive(wholeNight("bookings", night)),
    orders: useLive(wholeNight("orders", night)),
    payments: useLive(wholeNight("payments", night)),
    shifts: useLive(wholeNight("shifts", night)),
    cashUps: useLive(wholeNight("cashUps", night)),
    corrections: useLive(wholeNight("corrections", night)),
    conflicts: useLive(wholeNight("conflicts", night)),
  });
}
