import { clamp } from "es-toolkit/math/clamp";
import { z } from "zod";
import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { hasEnded } from "../events/schedule";
import { documentId } from "../fields";
import { bookingLinks, type Booking } from "../model/booking";
import type { VenueEvent } from "../model/event";
import { MINUTE } from "../time";

const CALL_COOLDOWN = 2 * MINUTE;

export const openCall = ({ lastCall }: Booking) => (lastCall?.ackAt === null ? lastCall : null);

/** Milliseconds until the guest may call again. The wait starts when a waiter takes the call. */
export const cooldownLeft = ({ lastCall }: Booking, now: number) =>
  lastCall?.ackAt ? clamp(lastCall.ackAt + CALL_COOLDOWN - now, 0, CALL_COOLDOWN) : 0;

export const callWaiter = defineCommand({
  type: "callWaiter",
  senders: ["guest"],
  fields: z.object({ bookingId: documentId }),

  rule({ booking, event }: { booking: Booking | null; event: VenueEvent | null }, { id }, { now }) {
    if (!booking) return refuse("not_found");
    if (booking.status !== "checked_in") return refuse("not_checked_in");
    if (event && hasEnded(event, now)) return refuse("booking_closed");
    if (openCall(booking)) return refuse("call_open");
    if (cooldownLeft(booking, now) > 0) return refuse("cooling_down");

    const lastCall = { id, createdAt: now, ackAt: null, ackNickname: null };
    return accept([
      save("bookings", { ...booking, lastCall }),
      save("waiterCalls", { ...bookingLinks(booking), ...lastCall, ackBy: null }),
    ]);
  },
});
