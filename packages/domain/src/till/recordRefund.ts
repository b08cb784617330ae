import { accept, refuse } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { amountCents } from "../fields";
import type { VenueEvent } from "../model/event";
import { paymentMethodSchema } from "../model/payment";
import { amountDue, postPayment, type BillState } from "../service/ledger";
import { drawerFor } from "../shift/drawer";
import { correctionFields, explain } from "./correction";

/** Gives back what the bill shows as owed. To return more, void or comp something first. */
export const recordRefund = defineCommand({
  type: "recordRefund",
  senders: ["manager"],
  fields: correctionFields.extend({ method: paymentMethodSchema, amountCents: amountCents.min(1) }),

  rule({ booking, orders, event }: BillState & { event: VenueEvent | null }, command, context) {
    const { method, amountCents } = command;
    if (!booking || !event) return refuse("not_found");
    if (amountCents > -amountDue(booking)) return refuse("more_than_owed");

    const origin = { ...context, command };
    return accept([
      ...postPayment(
        { booking, orders },
        { kind: "refund", method, amountCents: -amountCents, drawerId: drawerFor(event, context) },
        origin,
      ),
      explain(booking, { kind: "refund", amountCents }, origin),
    ]);
  },
});
