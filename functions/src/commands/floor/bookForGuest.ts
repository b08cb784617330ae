import { bookForGuest } from "@banquette/domain/floor/bookForGuest";
import { tableLockId } from "@banquette/domain/model/locks";
import { handle } from "../../runner/handler";
import { newEntryCode } from "../booking/newEntryCode";

export const bookForGuestHandler = handle(bookForGuest, {
  transactional: true,

  async read(reader, { eventId, tableId }) {
    const [event, table, tableTaken] = await Promise.all([
      reader.get("events", eventId),
      reader.get("tables", tableId),
      reader.isTaken(`tableLocks/${tableLockId(eventId, tableId)}`),
    ]);
    return { event, table, tableTaken, entryCode: newEntryCode() };
  },
});
