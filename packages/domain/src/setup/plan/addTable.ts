import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { LIMITS } from "../../limits";
import type { Table } from "../../model/floor";
import { spotFields, tableFields } from "./fields";
import { takenAmong } from "./labels";

export const addTable = defineCommand({
  type: "addTable",
  senders: ["manager"],
  fields: tableFields.extend(spotFields.shape),

  rule({ tables }: { tables: Table[] }, command, { sender: { venueId } }) {
    const { id, label, seats, category, minSpendCents, x, y } = command;
    if (!venueId) return refuse("not_allowed");
    if (tables.filter((table) => !table.archived).length >= LIMITS.tablesPerVenue) {
      return refuse("too_many_tables");
    }
    if (takenAmong(tables)(label)) return refuse("label_taken");
    const table = { id, venueId, label, seats, category, minSpendCents, x, y, archived: false };
    return accept([save("tables", table)], { pieceId: id });
  },
});
