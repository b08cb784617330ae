import { editTable } from "@banquette/domain/setup/plan/editTable";
import { handle } from "../../runner/handler";
import { readBookedTable, readTables } from "./reads";

export const editTableHandler = handle(editTable, {
  transactional: true,

  async read(reader, { tableId, before, after }, { caller }) {
    const [booked, tables] = await Promise.all([
      readBookedTable(reader, tableId, caller),
      after.label === before.label ? [] : readTables(reader, caller),
    ]);
    return { ...booked, tables };
  },
});
