import { addTable } from "@banquette/domain/setup/plan/addTable";
import { handle } from "../../runner/handler";
import { readTables } from "./reads";

export const addTableHandler = handle(addTable, {
  // No other table may take the label, or the last place, before the commit.
  transactional: true,
  read: async (reader, _command, { caller }) => ({ tables: await readTables(reader, caller) }),
});
