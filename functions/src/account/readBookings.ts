import { hasEnded } from "@banquette/domain/events/schedule";
import { isLive } from "@banquette/domain/model/booking";
import type { Reader } from "../store/reader";

/** All of a guest's bookings, and those among them that hold a table for a night not yet over. */
export async function readBookings(reader: Reader, guestId: string, now: number) {
  const bookings = await reader.find("bookings", [["guestId", "==", guestId]]);
  const live = bookings.filter(isLive);
  const events = await reader.getMany(
    "events",
    live.map(({ eventId }) => eventId),
  );
  const toCome = new Set(events.filter((event) => !hasEnded(event, now)).map(({ id }) => id));
  return { bookings, upcoming: live.filter(({ eventId }) => toCome.has(eventId)) };
}
