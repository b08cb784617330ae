import { editVenue } from "@banquette/domain/setup/venue/editVenue";
import { handle } from "../../runner/handler";
import { readUpload } from "./readUpload";

export const editVenueHandler = handle(editVenue, {
  async read(reader, { before, after }, { caller }) {
    const [venue, upload] = await Promise.all([
      reader.get("venues", caller.venueId),
      readUpload(reader, after.logoUrl, before.logoUrl),
    ]);
    return { venue, upload };
  },
});
