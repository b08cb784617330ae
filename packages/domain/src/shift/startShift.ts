import { z } from "zod";
import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { byStart, hasEnded } from "../events/schedule";
import { documentId, orDefault, text } from "../fields";
import { LIMITS } from "../limits";
import type { VenueEvent } from "../model/event";
import { mayActAs, staffRoleSchema } from "../model/profile";
import type { Shift } from "../model/shift";
import { HOUR } from "../time";

/** Bills are settled and tills counted after the lights come on. */
const SHIFT_GRACE = 12 * HOUR;

const takesShifts = (event: VenueEvent, now: number) =>
  event.status === "published" && now < event.endsAt + SHIFT_GRACE;

/** The events that a shift may start for, and the running or next one among them. */
export function shiftChoices(events: VenueEvent[], now: number) {
  const open = events.filter((event) => takesShifts(event, now)).sort(byStart);
  return { open, suggested: open.find((event) => !hasEnded(event, now)) ?? open.at(-1) };
}

export const startShift = defineCommand({
  type: "startShift",
  senders: ["door", "waiter", "bar"],
  fields: z.object({
    eventId: documentId,
    role: staffRoleSchema,
    nickname: text(LIMITS.nicknameLength).min(1),
    /** A manager goes back to a night that is long over, or cancelled, for its open bills. */
    toSettle: orDefault(z.boolean(), false),
  }),

  rule({ event }: { event: VenueEvent | null }, { id, role, nickname, toSettle }, { sender, now }) {
    if (!event) return refuse("not_found");
    if (!mayActAs(sender, role)) return refuse("not_allowed");
    const settles = toSettle && role === "manager" && event.status !== "draft";
    if (!settles && !takesShifts(event, now)) return refuse("event_closed");

    const shift: Shift = {
      id,
      venueId: event.venueId,
      eventId: event.id,
      staffId: sender.id,
      role,
      nickname,
      createdAt: now,
      endedAt: null,
    };
    return accept([save("shifts", shift), save("profiles", { ...sender, nickname })], { shift });
  },
});
