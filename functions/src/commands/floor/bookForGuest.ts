import { bookForGuest } from "@banquette/domain/floor/bookForGuest";
import { handle } from "../../runner/handler";
import { newEntryCode } from "../booking/newEntryCode";
import { readLocks } from "../booking/reads";

export const bookForGuestHandler = handle(bookForGuest, {
  transactional: true,

  async read(reader, { eventId, tableId }) {
    const [event, table, locks] = await Promise.all([
      reader.get("events", eventId),
      reader.get("tables", tableId),
      readLocks(reader, { eventId, tableId }),
    ]);
    return { ...locks, event, table, entryCode: newEntryCode() };
  },
});
