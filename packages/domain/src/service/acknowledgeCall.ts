import { z } from "zod";
import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { documentId } from "../fields";
import type { Booking } from "../model/booking";
import type { Documents } from "../model/collections";
import { openCall } from "./callWaiter";

/** A phone holds only the booking, which carries the state of its latest call. */
interface State {
  booking: Booking | null;
  call?: Documents["waiterCalls"] | null;
}

export const acknowledgeCall = defineCommand({
  type: "acknowledgeCall",
  senders: ["waiter"],
  outbox: true,
  fields: z.object({ callId: documentId }),

  rule({ booking, call }: State, { callId }, { sender, now }) {
    if (!booking) return refuse("not_found");
    const open = openCall(booking);
    // Someone else took it first, which is all that the second waiter wanted.
    if (open?.id !== callId) return accept([]);

    const taken = { ackAt: now, ackNickname: sender.nickname };
    return accept([
      save("bookings", { ...booking, lastCall: { ...open, ...taken } }),
      ...(call ? [save("waiterCalls", { ...call, ...taken, ackBy: sender.id })] : []),
    ]);
  },
});
