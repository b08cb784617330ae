import { createEvent } from "@banquette/domain/setup/events/createEvent";
import { handle } from "../../runner/handler";

export const createEventHandler = handle(createEvent, {
  read: async (reader, _, { caller }) => ({ venue: await reader.get("venues", caller.venueId) }),
});
