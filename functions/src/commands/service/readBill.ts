import type { Reader } from "../../store/reader";

export async function readBill(reader: Reader, bookingId: string) {
  const booking = await reader.get("bookings", bookingId);
  return { booking, orders: await reader.getMany("orders", booking?.orderIds ?? []) };
}

export async function readBillAndEvent(reader: Reader, bookingId: string) {
  const booking = await reader.get("bookings", bookingId);
  const [bill, event] = await Promise.all([
    readBill(reader, bookingId),
    reader.get("events", booking?.eventId),
  ]);
  return { ...bill, event };
}
