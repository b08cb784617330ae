import { z } from "zod";
import { typedAmount } from "../money";

export const typedPositiveAmount = typedAmount.refine((cents) => cents > 0, {
  params: { problem: "zero" },
});

/** Null when it is left empty. */
export const typedOptionalAmount = z
  .string()
  .transform((typed) => typed.trim() || null)
  .pipe(typedAmount.nullable());

export const typedPayment = z.object({
  amountCents: typedPositiveAmount,
  tipCents: typedOptionalAmount.transform((cents) => cents ?? 0),
  receivedCents: typedOptionalAmount,
});
