import { z } from "zod";
import { save } from "../commands/decision";
import type { Envelope, RuleContext } from "../commands/define";
import { documentId, text } from "../fields";
import { LIMITS } from "../limits";
import type { Booking } from "../model/booking";
import type { Correction } from "../model/correction";

export const correctionFields = z.object({
  bookingId: documentId,
  reason: text(LIMITS.orderNoteLength).min(1),
});

export type CorrectionOrigin = RuleContext & { command: Envelope & { reason: string } };

export const explain = (
  { id: bookingId, venueId, eventId, tableLabel }: Booking,
  what: Pick<Correction, "kind" | "amountCents">,
  { command, sender, now }: CorrectionOrigin,
) =>
  save("corrections", {
    ...what,
    id: command.id,
    venueId,
    eventId,
    bookingId,
    tableLabel,
    reason: command.reason,
    senderId: sender.id,
    nickname: sender.nickname,
    createdAt: now,
  });
