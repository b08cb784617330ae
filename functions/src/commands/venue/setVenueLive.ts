import { setVenueLive } from "@banquette/domain/setup/venue/setVenueLive";
import { handle } from "../../runner/handler";
import { atVenueOf } from "../../store/filters";
import { findUpcoming } from "../events/reads";

export const setVenueLiveHandler = handle(setVenueLive, {
  async read(reader, _, { caller, now }) {
    const [venue, tables, events] = await Promise.all([
      reader.get("venues", caller.venueId),
      reader.find("tables", [["archived", "==", false], atVenueOf(caller)], 1),
      findUpcoming(reader, caller, now),
    ]);
    return { venue, tables, events };
  },
});
