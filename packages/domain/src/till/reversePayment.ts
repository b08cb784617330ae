import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { documentId } from "../fields";
import type { Payment } from "../model/payment";
import { postPayment, type BillState } from "../service/ledger";
import { correctionFields, explain } from "./correction";

/** For a payment recorded by mistake. No money moves, so it comes off the drawer that it went on. */
export const reversePayment = defineCommand({
  type: "reversePayment",
  senders: ["manager"],
  fields: correctionFields.extend({ paymentId: documentId }),

  rule({ booking, orders, payment }: BillState & { payment: Payment | null }, command, context) {
    if (!booking || payment?.bookingId !== booking.id) return refuse("not_found");
    if (payment.reversal) return refuse("already_corrected");

    const { kind, method, drawerId, amountCents, tipCents } = payment;
    const origin = { ...context, command };
    return accept([
      ...postPayment(
        { booking, orders },
        {
          kind,
          method,
          drawerId,
          amountCents: -amountCents,
          tipCents: 0 - tipCents,
          reversal: "reversing",
        },
        origin,
      ),
      save("payments", { ...payment, reversal: "reversed" }),
      explain(booking, { kind: "reversal", amountCents }, origin),
    ]);
  },
});
