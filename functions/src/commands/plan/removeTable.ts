import { removeTable } from "@banquette/domain/setup/plan/removeTable";
import { handle } from "../../runner/handler";
import { readBookedTable } from "./reads";

export const removeTableHandler = handle(removeTable, {
  transactional: true,
  read: (reader, { tableId }, { caller }) => readBookedTable(reader, tableId, caller),
});
