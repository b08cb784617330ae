import type { Pass } from "@banquette/domain/booking/pass";
import { uniq } from "es-toolkit/array/uniq";
import { ownBookings } from "@/lib/firebase/queries/account";
import { eventById, venueById } from "@/lib/firebase/queries/catalogue";
import { useAccount } from "./useApp";
import { useLive, useLiveDocs, type Loadable } from "./useLive";

/** The guest's bookings at every venue, each with its event and venue. */
export function usePasses(): Loadable<Pass[]> {
  const account = useAccount();
  const {
    data: bookings,
    status,
    retry,
  } = useLive(account && ownBookings(account.identity.userId));
  const events = useLiveDocs(
    uniq(bookings?.map((booking) => booking.eventId) ?? []).map(eventById),
  );
  const venues = useLiveDocs(
    uniq(bookings?.map((booking) => booking.venueId) ?? []).map(venueById),
  );

  const data = bookings?.map((booking) => ({
    id: booking.id,
    booking,
    event: events.byId.get(booking.eventId) ?? null,
    venue: venues.byId.get(booking.venueId) ?? null,
  }));
  return { data, status: events.loading || venues.loading ? "connecting" : status, retry };
}
