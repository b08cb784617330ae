import type { Caller } from "../../runner/caller";
import { atVenueOf, IS_LIVE } from "../../store/filters";
import type { Reader } from "../../store/reader";

export const readTables = (reader: Reader, caller: Caller) =>
  reader.find("tables", [atVenueOf(caller)]);

/** In a transaction, a booking made meanwhile is either read here or made after the commit. */
export async function readBookedTable(reader: Reader, tableId: string, caller: Caller) {
  const [table, bookings] = await Promise.all([
    reader.get("tables", tableId),
    reader.find("bookings", [atVenueOf(caller), ["tableId", "==", tableId], IS_LIVE]),
  ]);
  const eventIds = bookings.map(({ eventId }) => eventId);
  return { table, bookings, events: await reader.getMany("events", eventIds) };
}
