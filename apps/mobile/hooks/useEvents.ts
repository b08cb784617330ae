import type { VenueEvent } from "@banquette/domain/model/event";
import { byLabel } from "@banquette/domain/model/floor";
import {
  currentEvents,
  eventById,
  takenTables,
  venueAreas,
  venueById,
  venueTables,
} from "@/lib/firebase/queries/catalogue";
import { allOf, useLive, useLiveDoc } from "./useLive";

export const useCurrentEvents = (venueId: string | null, now: number) =>
  useLive(venueId ? currentEvents(venueId, now) : null);

/** An event with its own venue, which behind a link may not be the one picked. */
export function useEventAtVenue(eventId: string) {
  const event = useLiveDoc(eventById(eventId));
  const venue = useLiveDoc(event.data && venueById(event.data.venueId));
  return allOf({ event, venue: event.data === null ? { ...venue, data: null } : venue });
}

/** A venue's tables in the order that people count them, without the archived ones. */
export function useTables(venueId: string) {
  const { data, ...load } = useLive(venueTables(venueId));
  return { ...load, data: data?.filter((table) => !table.archived).sort(byLabel) };
}

export const useAreas = (venueId: string) => useLive(venueAreas(venueId));

/** The ids of the tables that have a live booking. */
export function useBookedTableIds(event: Pick<VenueEvent, "id">) {
  const { data, ...load } = useLive(takenTables(event.id));
  return { ...load, data: data && new Set(data.map((lock) => lock.tableId)) };
}
