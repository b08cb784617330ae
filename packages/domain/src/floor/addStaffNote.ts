import { z } from "zod";
import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { documentId, text } from "../fields";
import { LIMITS } from "../limits";
import type { Booking } from "../model/booking";

export const addStaffNote = defineCommand({
  type: "addStaffNote",
  senders: ["waiter"],
  fields: z.object({ bookingId: documentId, text: text(LIMITS.requestLength).min(1) }),

  rule({ booking }: { booking: Booking | null }, { id, bookingId, text }, { sender, now }) {
    if (!booking) return refuse("not_found");
    const { venueId, eventId } = booking;
    const signed = { staffId: sender.id, nickname: sender.nickname, createdAt: now };
    return accept([save("staffNotes", { id, venueId, eventId, bookingId, text, ...signed })]);
  },
});
