import { sumBy } from "es-toolkit/math/sumBy";
import { accept, refuse } from "../commands/decision";
import { defineCommand } from "../commands/define";
import type { Order } from "../model/order";
import type { BillState } from "../service/ledger";
import { compBill, postComp } from "./compBill";

export const compedTotal = (orders: Order[]) =>
  sumBy(orders, ({ kind, totalCents }) => (kind === "comp" ? -totalCents : 0));

export const reverseComp = defineCommand({
  type: "reverseComp",
  senders: ["manager"],
  fields: compBill.fields,

  rule({ booking, orders }: BillState, command, context) {
    if (!booking) return refuse("not_found");
    if (command.amountCents > compedTotal(orders)) return refuse("more_than_comped");
    return accept(postComp({ booking, orders }, -command.amountCents, { ...context, command }));
  },
});
