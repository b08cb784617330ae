import { IS_LIVE } from "../store/filters";
import type { Reader } from "../store/reader";

export const findLiveBookings = (reader: Reader, eventId: string, limit?: number) =>
  reader.find("bookings", [["eventId", "==", eventId], IS_LIVE], limit);
