import { save } from "@banquette/domain/commands/decision";
import { isLive, type Booking } from "@banquette/domain/model/booking";
import type { VenueEvent } from "@banquette/domain/model/event";
import type { Notice } from "@banquette/domain/model/notice";
import { MINUTE } from "@banquette/domain/time";
import { warn } from "firebase-functions/logger";
import type { Dependencies } from "../dependencies";
import { commit } from "../store/commit";
import { Reader } from "../store/reader";
import { noticeMail } from "./noticeMail";

/** Longer than one attempt can take, so that two never overlap. */
const SHORTEST_WAIT = 2 * MINUTE;

/** A quarter of its age: soon after a short outage, and seldom for an address that is gone. */
const nextAttempt = ({ createdAt }: Notice, now: number) =>
  now + Math.max(SHORTEST_WAIT, Math.round((now - createdAt) / 4));

/** One never tried is due even if the clock that dated it ran ahead of this one. */
const isDue = ({ mailDueAt, createdAt }: Notice, now: number) =>
  mailDueAt !== null && mailDueAt <= Math.max(now, createdAt);

/** After an outage, "your table is booked" must not land on top of "cancelled". */
function isStillTrue({ kind, startsAt }: Notice, booking: Booking, event: VenueEvent) {
  if (kind === "booking_confirmed") return isLive(booking);
  if (kind === "event_moved") return isLive(booking) && startsAt === event.startsAt;
  return !isLive(booking);
}

/** The next attempt is booked before this one is made, so even a crash loses nothing. */
const claim = ({ db, now }: Dependencies, noticeId: string) =>
  commit(db, async (reader) => {
    const notice = await reader.get("notices", noticeId);
    if (!notice || !isDue(notice, now())) return { result: null, writes: [] };
    const claimed = { ...notice, mailDueAt: nextAttempt(notice, now()) };
    return { result: claimed, writes: [save("notices", claimed)] };
  });

async function send({ db, auth, mail }: Dependencies, notice: Notice) {
  const reader = new Reader(db);
  const [{ users }, guest, booking, event, venue] = await Promise.all([
    auth.getUsers([{ uid: notice.guestId }]),
    reader.get("profiles", notice.guestId),
    reader.get("bookings", notice.bookingId),
    reader.get("events", notice.eventId),
    reader.get("venues", notice.venueId),
  ]);
  const to = users.find(({ emailVerified }) => emailVerified)?.email;
  if (to && guest && booking && event && venue && isStillTrue(notice, booking, event)) {
    await mail.send({ to, ...noticeMail(notice.kind, { guest, booking, event, venue }) });
  }
}

/** Makes one attempt at a notice's email, if it is due. A failure leaves it for `mailOverdue`. */
export async function mailNotice(dependencies: Dependencies, { id }: Pick<Notice, "id">) {
  const notice = await claim(dependencies, id);
  if (!notice) return;
  try {
    await send(dependencies, notice);
    await dependencies.db.doc(`notices/${id}`).update({ mailDueAt: null });
  } catch (error) {
    warn(`The email of notice ${id} will be tried again.`, error);
  }
}
