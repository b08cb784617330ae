import { callWaiter } from "@banquette/domain/service/callWaiter";
import { handle } from "../../runner/handler";

export const callWaiterHandler = handle(callWaiter, {
  read: async (reader, { bookingId }) => ({ booking: await reader.get("bookings", bookingId) }),
});
