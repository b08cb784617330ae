import { cancelEvent } from "@banquette/domain/events/cancelEvent";
import { cancelBookings } from "../../notices/cancelBookings";
import { handle } from "../../runner/handler";

export const cancelEventHandler = handle(cancelEvent, {
  read: async (reader, { eventId }) => ({ event: await reader.get("events", eventId) }),
  // So that the manager's answer means "done". If this is cut short, the event's trigger finishes.
  afterwards: (dependencies, { eventId }) => cancelBookings(dependencies, eventId),
});
