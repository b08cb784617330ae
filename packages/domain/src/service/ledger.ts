import { save, type Write } from "../commands/decision";
import type { Booking } from "../model/booking";
import type { Order, OrderLine } from "../model/order";

export const linesTotal = (lines: Pick<OrderLine, "qty" | "priceCents">[]) =>
  lines.reduce((total, line) => total + line.qty * line.priceCents, 0);

/** Negative when the venue owes money back. */
export const amountDue = (booking: Booking) => booking.spendCents - booking.paidCents;

export const leftToMinimum = (booking: Booking) =>
  Math.max(0, booking.minSpendCents - booking.spendCents);

/** Payments cover orders as they reached the server. Returns the orders whose `paid` changes. */
export function markPaid(orders: Order[], booking: Booking): Write[] {
  // Walked from the newest, since a phone does not store the old, settled ones.
  let owedCents = amountDue(booking);
  return [...orders]
    .sort((a, b) => a.sequence - b.sequence)
    .reverse()
    .flatMap((order) => {
      const paid = owedCents <= 0;
      owedCents -= order.totalCents;
      return paid === order.paid ? [] : [save("orders", { ...order, paid })];
    });
}
