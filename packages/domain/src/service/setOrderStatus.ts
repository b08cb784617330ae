import { z } from "zod";
import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { documentId } from "../fields";
import { orderStatusSchema, type Order, type OrderStatus } from "../model/order";
import { mayActAs } from "../model/profile";

const stage = (status: OrderStatus) => orderStatusSchema.options.indexOf(status);

export const BAR_STEPS: Record<OrderStatus, { onward?: OrderStatus; back?: OrderStatus }> = {
  new: { onward: "preparing" },
  preparing: { onward: "ready", back: "new" },
  ready: { back: "preparing" },
  served: {},
};

/** The bar moves an order one step either way; a waiter serves it from wherever it is. */
const isMove = ({ from, to }: { from: OrderStatus; to: OrderStatus }) =>
  from !== "served" && (to === "served" || Object.values(BAR_STEPS[from]).includes(to));

export const setOrderStatus = defineCommand({
  type: "setOrderStatus",
  senders: ["bar", "waiter"],
  outbox: true,
  fields: z
    .object({ orderId: documentId, from: orderStatusSchema, to: orderStatusSchema })
    .refine(isMove, { path: ["to"] }),

  rule({ order }: { order: Order | null }, { from, to, happened }, { sender, now }) {
    if (!mayActAs(sender, to === "served" ? "waiter" : "bar")) return refuse("not_allowed");
    if (!order) return refuse("not_found");
    const moved = save("orders", { ...order, status: to, statusChangedAt: now });
    if (order.status === from) return accept([moved]);
    // The drink is on the table, whatever the bar did to its ticket meanwhile.
    if (to === "served" && order.status !== "served") return accept([moved]);
    if (!happened) return refuse("status_changed", { status: order.status });

    // A late tap may still move the order forward, but never drags it back.
    const wasForward = stage(to) > stage(from);
    if (wasForward) return accept(stage(to) > stage(order.status) ? [moved] : []);
    return order.status === to ? accept([]) : refuse("status_changed", { status: order.status });
  },
});
