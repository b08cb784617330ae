import type { Caller } from "../../runner/caller";
import type { Reader } from "../../store/reader";

export const readTables = (reader: Reader, { venueId = "" }: Caller) =>
  reader.find("tables", [["venueId", "==", venueId]]);

/** In a transaction, a booking made meanwhile is either read here or made after the commit. */
export async function readBookedTable(reader: Reader, tableId: string, { venueId = "" }: Caller) {
  const [table, bookings] = await Promise.all([
    reader.get("tables", tableId),
    reader.find("bookings", [
      ["venueId", "==", venueId],
      ["tableId", "==", tableId],
      ["status", "in", ["confirmed", "checked_in"]],
    ]),
  ]);
  const eventIds = bookings.map(({ eventId }) => eventId);
  return { table, bookings, events: await reader.getMany("events", eventIds) };
}
