import { z } from "zod";
import { accept, refuse, save, type Write } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { documentId } from "../fields";
import type { Booking } from "../model/booking";
import type { Conflict } from "../model/conflict";
import type { Entry } from "../model/entry";
import { hasAdmission, withAdmissions } from "./admissions";

/** A phone holds only the booking. An unknown code that was let in left only a conflict. */
interface State {
  booking: Booking | null;
  entry?: Entry | null;
  conflict?: Conflict | null;
}

export const undoEntry = defineCommand({
  type: "undoEntry",
  senders: ["door"],
  outbox: true,
  fields: z.object({ entryId: documentId }),

  rule({ booking, entry, conflict }: State, { entryId, madeAt }, { sender, now }) {
    const scanConflict = conflict?.command.type === "scanEntry" ? conflict : null;
    if (!booking && !scanConflict) return refuse("not_found");

    const writes: Write[] = [];
    if (booking && hasAdmission(booking, entryId)) {
      const others = booking.admissions.filter(({ id }) => id !== entryId);
      writes.push(save("bookings", withAdmissions(booking, others)));
    }
    if (entry?.undoneAt === null) writes.push(save("entries", { ...entry, undoneAt: madeAt }));
    if (scanConflict?.settledAt === null) {
      writes.push(save("conflicts", { ...scanConflict, settledAt: now, settledBy: sender.id }));
    }
    return accept(writes);
  },
});
