import { z } from "zod";
import { accept, refuse } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { documentId } from "../fields";
import { LIMITS } from "../limits";
import type { Order } from "../model/order";
import { mayActAs, type Profile } from "../model/profile";
import { linesTotal, postOrder, standingLines, type BillState } from "../service/ledger";
import { correctionFields, explain } from "./correction";

export const isVoidable = (order: Order) =>
  order.kind !== "void" && standingLines(order).length > 0;

/** Once the bar has started on it, a void costs the venue a drink. */
export const mayVoid = (profile: Profile, order: Order) =>
  order.status === "new" || mayActAs(profile, "manager");

export const voidOrder = defineCommand({
  type: "voidOrder",
  senders: ["waiter"],
  fields: correctionFields.extend({
    orderId: documentId,
    /** How many to take off each of the order's lines. */
    quantities: z
      .array(z.int().min(0).max(LIMITS.quantityPerLine))
      .max(LIMITS.linesPerOrder)
      .refine((all) => all.some((qty) => qty > 0)),
  }),

  rule({ booking, orders }: BillState, command, context) {
    const order = orders.find(({ id }) => id === command.orderId);
    if (!booking || !order) return refuse("not_found");
    if (!isVoidable(order)) return refuse("already_corrected");
    if (command.quantities.length !== order.lines.length) return refuse("invalid_input");
    if (!mayVoid(context.sender, order)) return refuse("needs_manager");

    const voided = order.lines.map((line, index) => ({
      ...line,
      qty: command.quantities[index] ?? 0,
      voidedQty: 0,
    }));
    const lines = order.lines.map((line, index) => ({
      ...line,
      voidedQty: line.voidedQty + (voided[index]?.qty ?? 0),
    }));
    if (lines.some((line) => line.voidedQty > line.qty)) return refuse("already_corrected");
    const amountCents = linesTotal(voided);
    if (amountCents > booking.spendCents) return refuse("more_than_bill");

    const origin = { ...context, command };
    return accept([
      ...postOrder(
        { booking, orders },
        {
          kind: "void",
          totalCents: 0 - amountCents,
          lines: voided.filter(({ qty }) => qty > 0),
          amended: { ...order, lines },
        },
        origin,
      ),
      explain(booking, { kind: "void", amountCents }, origin),
    ]);
  },
});
