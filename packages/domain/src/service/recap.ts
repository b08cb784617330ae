import { isLive, type Booking } from "../model/booking";
import { byLabel, type Table } from "../model/floor";
import type { Order } from "../model/order";
import { openCall } from "./callWaiter";
import { amountDue, isOpenOrder } from "./ledger";

export interface Seating {
  id: string;
  tableId: string;
  label: string;
  /** Null at a free table. */
  booking: Booking | null;
}

const seatingOf = (booking: Booking): Seating => ({
  id: booking.id,
  tableId: booking.tableId,
  label: booking.tableLabel,
  booking,
});

/** The room, table by table. A booking that has ended stays in it until its bill is settled. */
export function recapOf(tables: Table[], bookings: Booking[]) {
  const isCurrent = (booking: Booking) => isLive(booking) || amountDue(booking) !== 0;
  const free = freeTables(tables, bookings).map(({ id, label }) => ({
    id,
    tableId: id,
    label,
    booking: null,
  }));
  return {
    room: [...bookings.filter(isCurrent).map(seatingOf), ...free].sort(byLabel),
    ended: bookings
      .filter((booking) => !isCurrent(booking))
      .map(seatingOf)
      .sort(byLabel),
  };
}

export function freeTables(tables: Table[], bookings: Booking[]) {
  const taken = new Set(bookings.filter(isLive).map((booking) => booking.tableId));
  return tables.filter(({ id }) => !taken.has(id));
}

/** Tables that are waiting for a waiter, longest first. */
export const waitingCalls = (bookings: Booking[]) =>
  bookings
    .flatMap((booking) => {
      const call = isLive(booking) && openCall(booking);
      return call ? [{ ...call, booking }] : [];
    })
    .sort((a, b) => a.createdAt - b.createdAt);

export const isReadyToServe = (order: Order) => order.status === "ready" && isOpenOrder(order);

/** What the bar has to make, oldest first. */
export const barQueue = (orders: Order[]) =>
  orders
    .filter((order) => isOpenOrder(order) && order.status !== "ready")
    .sort((a, b) => a.createdAt - b.createdAt);
