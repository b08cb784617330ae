import { editVenue } from "@banquette/domain/setup/venue/editVenue";
import { handle } from "../../runner/handler";

export const editVenueHandler = handle(editVenue, {
  read: async (reader, _, { caller }) => ({ venue: await reader.get("venues", caller.venueId) }),
});
