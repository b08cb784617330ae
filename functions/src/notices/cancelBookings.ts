import { release } from "@banquette/domain/booking/release";
import { noticeFor } from "@banquette/domain/notices/noticeFor";
import type { Dependencies } from "../dependencies";
import { commitUntilDone } from "../runner/followUp";
import { findLiveBookings } from "./findLiveBookings";

const BOOKINGS_PER_COMMIT = 100;

/** A booking, its locks and its notice change together, so no run tells a guest twice. */
export const cancelBookings = ({ db, now }: Dependencies, eventId: string) =>
  commitUntilDone(db, async (reader) => {
    const [event, bookings] = await Promise.all([
      reader.get("events", eventId),
      findLiveBookings(reader, eventId, BOOKINGS_PER_COMMIT),
    ]);
    if (event?.status !== "cancelled") return [];
    return bookings.flatMap((booking) => [
      ...release(booking, "cancelled"),
      ...noticeFor("event_cancelled", booking, event, now()),
    ]);
  });
