import { save } from "../commands/decision";
import type { Booking } from "../model/booking";
import type { Table } from "../model/floor";
import type { Order } from "../model/order";
import { isOpenOrder } from "../service/ledger";

/** The pass and the bar's open tickets must both lead to the table. Served orders are history. */
export const putAtTable = (
  booking: Booking,
  orders: Order[],
  { id: tableId, label: tableLabel }: Table,
) => [
  save("bookings", { ...booking, tableId, tableLabel }),
  ...orders
    .filter((order) => order.bookingId === booking.id && isOpenOrder(order))
    .map((order) => save("orders", { ...order, tableLabel })),
];
