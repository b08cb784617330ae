import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { documentId } from "../../fields";
import { partiesExpected, type BookedTable } from "./bookedTable";

export const removeTable = defineCommand({
  type: "removeTable",
  senders: ["manager"],
  fields: z.object({ tableId: documentId }),

  rule(state: BookedTable, _command, { now }) {
    if (!state.table) return refuse("not_found");
    const [party] = partiesExpected(state, now);
    if (party) return refuse("table_booked", { startsAt: party.event.startsAt });
    return accept([save("tables", { ...state.table, archived: true })]);
  },
});
