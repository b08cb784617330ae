import { DAYS_KEPT } from "../account/retention";
import { save, type Write } from "../commands/decision";
import { bookingLinks, type Booking } from "../model/booking";
import type { VenueEvent } from "../model/event";
import type { NoticeKind } from "../model/notice";
import { DAY } from "../time";

/**
 * Tells a booking's guest what happened at `now`. Committing it is enough: the email follows.
 * The same news always has the same id. A party without an account is told nothing.
 */
export function noticeFor(
  kind: NoticeKind,
  booking: Booking,
  event: VenueEvent,
  now: number,
): Write[] {
  if (!booking.guestId) return [];
  return [
    save("notices", {
      ...bookingLinks(booking),
      id: `${booking.id}_${kind}_${now}`,
      guestId: booking.guestId,
      kind,
      eventTitle: event.title,
      startsAt: event.startsAt,
      tableLabel: booking.tableLabel,
      createdAt: now,
      // The guest has just seen their booking confirmed, so it rings no bell.
      readAt: kind === "booking_confirmed" ? now : null,
      mailDueAt: now,
      expiresAt: Math.max(now, event.endsAt) + DAYS_KEPT.notices * DAY,
    }),
  ];
}
