import { mayHaveEnded } from "@banquette/domain/model/booking";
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
    const hasOldPrice = lines.some((line) => prices.get(line.menuItemId) !== line.priceCents);
    const needsEvent = booking && (hasOldPrice || mayHaveEnded(booking, now));
    return {
      booking,
      items,
      event: needsEvent ? await reader.get("events", booking.eventId) : null,
    };
  },
});
