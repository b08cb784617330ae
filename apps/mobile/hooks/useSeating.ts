import { isLive } from "@banquette/domain/model/booking";
import type { VenueEvent } from "@banquette/domain/model/event";
import type { Table } from "@banquette/domain/model/floor";
import { useAreas, useBookedTableIds, useTables } from "./useEvents";
import { allOf } from "./useLive";
import { usePasses } from "./usePasses";

/** An event's room as a guest sees it: which tables are free, and which one is theirs. */
export function useSeating(event: VenueEvent) {
  const load = allOf({
    tables: useTables(event.venueId),
    areas: useAreas(event.venueId),
    bookedIds: useBookedTableIds(event),
  });
  const ownBooking = usePasses()
    .data?.map((pass) => pass.booking)
    .find((booking) => booking.eventId === event.id && isLive(booking));
  const isFree = ({ id }: Table) =>
    !load.data?.bookedIds.has(id) && !event.heldTableIds.includes(id);
  const isFull = !!load.data?.tables.length && !load.data.tables.some(isFree);
  return { load, ownBooking, isFree, isFull };
}
