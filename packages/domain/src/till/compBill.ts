import { accept, refuse } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { amountCents } from "../fields";
import { postOrder, type BillState } from "../service/ledger";
import { correctionFields, explain } from "./correction";

export const compBill = defineCommand({
  type: "compBill",
  senders: ["manager"],
  fields: correctionFields.extend({ amountCents: amountCents.min(1) }),

  rule({ booking, orders }: BillState, command, context) {
    const { amountCents } = command;
    if (!booking) return refuse("not_found");
    if (amountCents > booking.spendCents) return refuse("more_than_bill");

    // A gift must not come back as a shortfall on the minimum spend.
    const gifted = { ...booking, waivedCents: booking.waivedCents + amountCents };
    const origin = { ...context, command };
    return accept([
      ...postOrder({ booking: gifted, orders }, { kind: "comp", totalCents: -amountCents }, origin),
      explain(booking, { kind: "comp", amountCents }, origin),
    ]);
  },
});
