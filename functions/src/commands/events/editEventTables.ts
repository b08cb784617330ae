import { editEventTables } from "@banquette/domain/setup/events/editEventTables";
import { handle } from "../../runner/handler";

export const editEventTablesHandler = handle(editEventTables, {
  async read(reader, { eventId, edits }) {
    const tableIds = edits.map(({ tableId }) => tableId);
    const [event, tables] = await Promise.all([
      reader.get("events", eventId),
      reader.getMany("tables", tableIds),
    ]);
    return { event, tables };
  },
});
