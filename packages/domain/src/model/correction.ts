import { z } from "zod";
import { instant } from "../fields";

/** Who changed a bill, when and why. It is apart from the bill, which the guest can read. */
export const correctionSchema = z.object({
  id: z.string(),
  venueId: z.string(),
  eventId: z.string(),
  bookingId: z.string(),
  tableLabel: z.string(),
  kind: z.enum(["void", "comp", "reversal", "refund", "waiver", "kept_deposit"]),
  amountCents: z.int(),
  reason: z.string(),
  senderId: z.string(),
  nickname: z.string(),
  createdAt: instant,
});
export type Correction = z.infer<typeof correctionSchema>;
