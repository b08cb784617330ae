import { save } from "@banquette/domain/commands/decision";
import { isBookable } from "@banquette/domain/events/schedule";
import type { VenueEvent } from "@banquette/domain/model/event";
import { noticeFor } from "@banquette/domain/notices/noticeFor";
import type { Dependencies } from "../dependencies";
import type { Change } from "../runner/change";
import { commitFollowUp, commitUntilDone } from "../runner/followUp";
import { cancelBookings } from "./cancelBookings";
import { findLiveBookings } from "./findLiveBookings";
import { notYetTold } from "./notYetTold";

/** Few, since a scan or an order on any one of them fails the commit. */
const BOOKINGS_PER_COMMIT = 20;

const tellOfMove = ({ db, now }: Dependencies, { after, changedAt }: Change<VenueEvent>) =>
  commitFollowUp(db, async (reader) => {
    const [event, bookings] = await Promise.all([
      reader.get("events", after.id),
      findLiveBookings(reader, after.id),
    ]);
    // Triggers come in any order. If the event has moved again, that change does the telling.
    if (event?.startsAt !== after.startsAt || !isBookable(event, now())) return [];
    const notices = bookings
      .filter(({ createdAt }) => createdAt <= changedAt)
      .flatMap((booking) => noticeFor("event_moved", booking, event, changedAt));
    return notYetTold(reader, notices);
  });

const moveGuestLocks = ({ db }: Dependencies, eventId: string) =>
  commitFollowUp(
    db,
    async (reader) => {
      const event = await reader.get("events", eventId);
      if (!event) return [];
      const locks = await reader.find("guestLocks", [["eventId", "==", eventId]]);
      return locks
        .filter(({ endsAt }) => endsAt !== event.endsAt)
        .map((lock) => save("guestLocks", { ...lock, endsAt: event.endsAt }));
    },
    // Or a slow run could write an end that a later edit has replaced.
    { transactional: true },
  );

/** An expected end that is too early only costs a read, so none is ever put back. */
const bringExpectedEndsForward = ({ db }: Dependencies, { id, endsAt }: VenueEvent) =>
  commitUntilDone(db, async (reader) => {
    const bookings = await findLiveBookings(reader, id);
    return bookings
      .filter(({ expectedEndAt }) => expectedEndAt > endsAt)
      .slice(0, BOOKINGS_PER_COMMIT)
      .map((booking) => save("bookings", { ...booking, expectedEndAt: endsAt }));
  });

/** Brings an event's bookings in line with a change to it. Safe to run twice, or late. */
export async function followEvent(dependencies: Dependencies, change: Change<VenueEvent>) {
  const { before, after } = change;
  if (after.status === "cancelled") return cancelBookings(dependencies, after.id);
  if (after.endsAt !== before.endsAt) await moveGuestLocks(dependencies, after.id);
  if (after.startsAt !== before.startsAt) await tellOfMove(dependencies, change);
  if (after.endsAt < before.endsAt) await bringExpectedEndsForward(dependencies, after);
}
