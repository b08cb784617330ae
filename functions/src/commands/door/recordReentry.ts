import { recordReentry } from "@banquette/domain/door/recordReentry";
import { handle } from "../../runner/handler";

export const recordReentryHandler = handle(recordReentry, {
  read: async (reader, { bookingId }) => ({ booking: await reader.get("bookings", bookingId) }),
});
