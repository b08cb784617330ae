import { settleConflict } from "@banquette/domain/shift/settleConflict";
import { handle } from "../../runner/handler";

export const settleConflictHandler = handle(settleConflict, {
  read: async (reader, { conflictId }) => ({ conflict: await reader.get("conflicts", conflictId) }),
});
