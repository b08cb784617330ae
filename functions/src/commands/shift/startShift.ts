import { startShift } from "@banquette/domain/shift/startShift";
import { handle } from "../../runner/handler";

export const startShiftHandler = handle(startShift, {
  read: async (reader, { eventId }) => ({ event: await reader.get("events", eventId) }),
});
