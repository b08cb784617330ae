import { sumBy } from "es-toolkit";
import type { Reader } from "../../store/reader";

/** A booking and exactly the orders that its spend adds up. */
export async function readBill(reader: Reader, bookingId: string) {
  const findOrders = () => reader.find("orders", [["bookingId", "==", bookingId]]);
  const [booking, orders] = await Promise.all([reader.get("bookings", bookingId), findOrders()]);
  // The two reads race. Orders newer than the booking fail the commit; older ones are read again.
  const agree = !booking || sumBy(orders, (order) => order.totalCents) === booking.spendCents;
  return { booking, orders: agree ? orders : await findOrders() };
}
