import { placeOrder } from "@banquette/domain/service/placeOrder";
import { handle } from "../../runner/handler";

export const placeOrderHandler = handle(placeOrder, {
  async read(reader, { bookingId, lines }, { now }) {
    const itemIds = lines.map((line) => line.menuItemId);
    const [booking, items] = await Promise.all([
      reader.get("bookings", bookingId),
      reader.getMany("menuItems", itemIds),
    ]);
    const prices = new Map(items.map((item) => [item.id, item.priceCents]));
    const isCurrent =
      now < (booking?.expectedEndAt ?? 0) &&
      lines.every((line) => prices.get(line.menuItemId) === line.priceCents);
    return {
      booking,
      items,
      event: isCurrent ? null : await reader.get("events", booking?.eventId),
    };
  },
});
