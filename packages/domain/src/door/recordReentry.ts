import { z } from "zod";
import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { documentId } from "../fields";
import type { Booking } from "../model/booking";
import { entryFor } from "./admissions";

function objectionTo(booking: Booking) {
  if (booking.status === "cancelled") return "cancelled";
  return booking.entriesCount === 0 ? "not_checked_in" : null;
}

export const recordReentry = defineCommand({
  type: "recordReentry",
  senders: ["door"],
  outbox: true,
  fields: z.object({ bookingId: documentId }),

  rule({ booking }: { booking: Booking | null }, command, { sender }) {
    if (!booking) return refuse("not_found");
    const conflict = objectionTo(booking);
    if (conflict && !command.happened) return refuse(conflict);
    const entry = { ...entryFor(booking, command, sender), reentry: true, conflict };
    return accept([save("bookings", booking), save("entries", entry)], { conflict });
  },
});
