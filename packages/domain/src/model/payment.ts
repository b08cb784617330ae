import { z } from "zod";
import { bookingRecordSchema } from "./bookingRecord";

export const paymentMethodSchema = z.enum(["card", "cash"]);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const paymentSchema = bookingRecordSchema.extend({
  method: paymentMethodSchema,
  amountCents: z.int(),
  receivedCents: z.int().nullable(),
  changeCents: z.int().nullable(),
  staffId: z.string(),
  nickname: z.string(),
  conflict: z.string().nullable(),
});
