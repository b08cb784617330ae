import { z } from "zod";
import { bookingRecordSchema } from "./bookingRecord";

export const paymentMethodSchema = z.enum(["card", "cash"]);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const paymentSchema = bookingRecordSchema.extend({
  kind: z.enum(["payment", "deposit", "refund"]).default("payment"),
  method: paymentMethodSchema,
  /** Negative for money given back. */
  amountCents: z.int(),
  tipCents: z.int().default(0),
  /** Whose cash-up it counts in. Null for a deposit taken before the night. */
  drawerId: z.string().nullable().default(null),
  /** A mistake is "reversed" by a "reversing" record of the same kind and the opposite amount. */
  reversal: z.enum(["reversed", "reversing"]).nullable().default(null),
  receivedCents: z.int().nullable(),
  changeCents: z.int().nullable(),
  staffId: z.string(),
  nickname: z.string(),
  conflict: z.string().nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;
