import { setVenueLive } from "@banquette/domain/setup/venue/setVenueLive";
import { handle } from "../../runner/handler";
import { findUpcoming } from "../events/reads";
import { readTables } from "../plan/reads";

export const setVenueLiveHandler = handle(setVenueLive, {
  async read(reader, _, { caller, now }) {
    const [venue, tables, events] = await Promise.all([
      reader.get("venues", caller.venueId),
      readTables(reader, caller),
      findUpcoming(reader, caller, now),
    ]);
    return { venue, tables, events };
  },
});
