import { accept, refuse } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { amountCents } from "../fields";
import { postOrder, type Bill, type BillState } from "../service/ledger";
import { correctionFields, explain, type CorrectionOrigin } from "./correction";

/** A negative amount takes a comp back. */
export function postComp({ booking, orders }: Bill, cents: number, origin: CorrectionOrigin) {
  // A gift must not come back as a shortfall on the minimum spend.
  const gifted = { ...booking, waivedCents: booking.waivedCents + cents };
  return [
    ...postOrder({ booking: gifted, orders }, { kind: "comp", totalCents: -cents }, origin),
    explain(booking, { kind: "comp", amountCents: cents }, origin),
  ];
}

export const compBill = defineCommand({
  type: "compBill",
  senders: ["manager"],
  fields: correctionFields.extend({ amountCents: amountCents.min(1) }),

  rule({ booking, orders }: BillState, command, context) {
    if (!booking) return refuse("not_found");
    if (command.amountCents > booking.spendCents) return refuse("more_than_bill");
    return accept(postComp({ booking, orders }, command.amountCents, { ...context, command }));
  },
});
