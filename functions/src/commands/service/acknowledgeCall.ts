import { acknowledgeCall } from "@banquette/domain/service/acknowledgeCall";
import { handle } from "../../runner/handler";

export const acknowledgeCallHandler = handle(acknowledgeCall, {
  async read(reader, { callId }) {
    const call = await reader.get("waiterCalls", callId);
    return { call, booking: await reader.get("bookings", call?.bookingId) };
  },
});
