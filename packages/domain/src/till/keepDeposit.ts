import { accept, refuse } from "../commands/decision";
import { defineCommand } from "../commands/define";
import type { Booking } from "../model/booking";
import { amountDue, postOrder, type BillState } from "../service/ledger";
import { correctionFields, explain } from "./correction";

/** What is left of a cancelled booking's deposit. */
export const keepableDeposit = (booking: Booking) =>
  booking.status === "cancelled"
    ? Math.max(0, Math.min(booking.depositCents, -amountDue(booking)))
    : 0;

export const keepDeposit = defineCommand({
  type: "keepDeposit",
  senders: ["manager"],
  fields: correctionFields,

  rule({ booking, orders }: BillState, command, context) {
    if (!booking) return refuse("not_found");
    const amountCents = keepableDeposit(booking);
    if (amountCents === 0) return refuse("already_corrected");

    const kept = { ...booking, depositCents: booking.depositCents - amountCents };
    const origin = { ...context, command };
    return accept([
      ...postOrder(
        { booking: kept, orders },
        { kind: "kept_deposit", totalCents: amountCents },
        origin,
      ),
      explain(booking, { kind: "kept_deposit", amountCents }, origin),
    ]);
  },
});
