import { save, type Write } from "../commands/decision";
import type { Envelope, RuleContext } from "../commands/define";
import { bookingLinks, isLive, type Booking } from "../model/booking";
import type { Order, OrderLine } from "../model/order";
import type { Payment } from "../model/payment";
import { UNREVISED } from "../model/revision";

/** A booking with its orders. No amount on it is ever edited: a change is one more record. */
export interface Bill {
  booking: Booking;
  orders: Order[];
}
export type BillState = Omit<Bill, "booking"> & { booking: Booking | null };

export const linesTotal = (lines: Pick<OrderLine, "qty" | "priceCents">[]) =>
  lines.reduce((total, line) => total + line.qty * line.priceCents, 0);

/** Negative when the venue owes money back. */
export const amountDue = (booking: Booking) => booking.spendCents - booking.paidCents;

/** What to call that amount. A deposit is not owed back while the table can still spend it. */
export function balanceOf(
  booking: Booking,
  night = { ended: false },
): "due" | "depositLeft" | "owedBack" {
  if (amountDue(booking) >= 0) return "due";
  const canSpend = isLive(booking) && !night.ended;
  return canSpend && booking.paidCents <= booking.depositCents ? "depositLeft" : "owedBack";
}

export const leftToMinimum = ({ minSpendCents, spendCents, waivedCents }: Booking) =>
  Math.max(0, minSpendCents - waivedCents - spendCents);

/** An order's lines, less whatever was voided. */
export const standingLines = ({ lines }: Order) =>
  lines.map((line) => ({ ...line, qty: line.qty - line.voidedQty })).filter(({ qty }) => qty > 0);

/** Whether the bar or a waiter still has something to do for it. */
export const isOpenOrder = (order: Order) =>
  order.status !== "served" && order.lines.some((line) => line.qty > line.voidedQty);

/** What the order itself still asks for. A void or a comp asks for nothing. */
export const chargeOf = ({ kind, lines, totalCents }: Order) =>
  kind === "void" || kind === "comp"
    ? 0
    : lines.reduce((left, line) => left - line.voidedQty * line.priceCents, totalCents);

/** Payments cover orders as they reached the server. Returns the orders whose `paid` changes. */
function repaid({ booking, orders }: Bill) {
  // Walked from the newest, since a phone does not store the old, settled ones.
  let owedCents = amountDue(booking);
  return [...orders]
    .sort((a, b) => a.sequence - b.sequence)
    .reverse()
    .flatMap((order) => {
      const paid = owedCents <= 0 || chargeOf(order) === 0;
      owedCents -= chargeOf(order);
      return paid === order.paid ? [] : [{ ...order, paid }];
    });
}

/** The writes that leave a bill consistent: its booking, `changed`, and whatever is now paid. */
function saveBill(booking: Booking, orders: Order[], changed: Order[]): Write[] {
  const latest = (all: Order[]) => [...new Map(all.map((order) => [order.id, order])).values()];
  const written = latest([
    ...changed,
    ...repaid({ booking, orders: latest([...orders, ...changed]) }),
  ]);
  return [save("bookings", booking), ...written.map((order) => save("orders", order))];
}

type Origin = RuleContext & { command: Envelope };

/** Adds an order to a bill. Unless it says otherwise, it never reaches the bar. */
export function postOrder(
  { booking, orders }: Bill,
  { amended, ...fields }: Pick<Order, "kind" | "totalCents"> & Partial<Order> & { amended?: Order },
  { command, sender, now }: Origin,
) {
  const order: Order = {
    ...UNREVISED,
    ...bookingLinks(booking),
    id: command.id,
    tableLabel: booking.tableLabel,
    lines: [],
    note: "",
    status: "served",
    paid: false,
    sequence: booking.orderIds.length,
    createdBy: sender.id,
    nickname: sender.nickname,
    conflict: null,
    createdAt: command.madeAt,
    receivedAt: now,
    statusChangedAt: now,
    ...fields,
  };
  const charged = {
    ...booking,
    orderIds: [...booking.orderIds, order.id],
    spendCents: booking.spendCents + order.totalCents,
  };
  return saveBill(charged, orders, amended ? [order, amended] : [order]);
}

/** Adds a payment to a bill. Unless it says otherwise, it goes through the sender's drawer. */
export function postPayment(
  { booking, orders }: Bill,
  fields: Pick<Payment, "kind" | "method" | "amountCents"> & Partial<Payment>,
  { command, sender }: Origin,
) {
  const payment: Payment = {
    ...bookingLinks(booking),
    id: command.id,
    tipCents: 0,
    receivedCents: null,
    changeCents: null,
    staffId: sender.id,
    drawerId: sender.id,
    nickname: sender.nickname,
    reversal: null,
    conflict: null,
    createdAt: command.madeAt,
    ...fields,
  };
  const credited = { ...booking, paidCents: booking.paidCents + payment.amountCents };
  if (payment.kind === "deposit") credited.depositCents += payment.amountCents;
  return [...saveBill(credited, orders, []), save("payments", payment)];
}
