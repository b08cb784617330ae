import { undoEntry } from "@banquette/domain/door/undoEntry";
import { handle } from "../../runner/handler";

export const undoEntryHandler = handle(undoEntry, {
  async read(reader, { entryId }) {
    const [entry, conflict] = await Promise.all([
      reader.get("entries", entryId),
      reader.get("conflicts", entryId),
    ]);
    return { entry, conflict, booking: await reader.get("bookings", entry?.bookingId) };
  },
});
