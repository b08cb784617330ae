import { waiveShortfall } from "@banquette/domain/till/waiveShortfall";
import { handle } from "../../runner/handler";

export const waiveShortfallHandler = handle(waiveShortfall, {
  read: async (reader, { bookingId }) => ({ booking: await reader.get("bookings", bookingId) }),
});
