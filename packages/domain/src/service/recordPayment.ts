import { z } from "zod";
import { accept, refuse } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { amountCents, documentId, orDefault } from "../fields";
import { LIMITS } from "../limits";
import { paymentMethodSchema } from "../model/payment";
import { amountDue, postPayment, type BillState } from "./ledger";

const fields = z.object({
  bookingId: documentId,
  method: paymentMethodSchema,
  amountCents: amountCents.min(1),
  /** The cash handed over. Left out, it is the exact amount. */
  receivedCents: amountCents.nullish(),
  /** On top of the amount, and never part of the bill. */
  tipCents: orDefault(amountCents, 0),
  /** The bill's orders, as far as the sender knows them. Saves the server a round trip. */
  orderIds: z.array(documentId).max(LIMITS.ordersNamedInPayment).nullish(),
});

/** Negative while the cash is short, and null for a card. */
export function changeFor({
  method,
  amountCents,
  tipCents,
  receivedCents,
}: Omit<z.output<typeof fields>, "bookingId">) {
  const owedCents = amountCents + tipCents;
  return method === "cash" ? (receivedCents ?? owedCents) - owedCents : null;
}

export const recordPayment = defineCommand({
  type: "recordPayment",
  senders: ["waiter"],
  outbox: true,
  fields,

  rule({ booking, orders }: BillState, command, context) {
    if (!booking) return refuse("not_found");
    const { method, amountCents, tipCents } = command;
    const changeCents = changeFor(command);
    if (changeCents !== null && changeCents < 0) return refuse("cash_short");
    const dueCents = amountDue(booking);
    const conflict = amountCents > dueCents ? "already_paid" : null;
    if (conflict && !command.happened) return refuse(conflict, { dueCents });

    const receivedCents = changeCents === null ? null : amountCents + tipCents + changeCents;
    const writes = postPayment(
      { booking, orders },
      { kind: "payment", method, amountCents, tipCents, receivedCents, changeCents, conflict },
      { ...context, command },
    );
    return accept(writes, { conflict, changeCents, dueCents: dueCents - amountCents });
  },
});
