import type { Reader } from "../store/reader";

export const findLiveBookings = (reader: Reader, eventId: string, limit?: number) =>
  reader.find(
    "bookings",
    [
      ["eventId", "==", eventId],
      ["status", "in", ["confirmed", "checked_in"]],
    ],
    limit,
  );
