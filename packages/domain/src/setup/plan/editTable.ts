import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { documentId } from "../../fields";
import { putAtTable } from "../../floor/putAtTable";
import type { Table } from "../../model/floor";
import type { Order } from "../../model/order";
import { editOf, mergeEdit } from "../mergeEdit";
import { partiesExpected, type BookedTable } from "./bookedTable";
import { tableFields } from "./fields";
import { takenAmong } from "./labels";

export const editTable = defineCommand({
  type: "editTable",
  senders: ["manager"],
  fields: z.object({ tableId: documentId, ...editOf(tableFields) }),

  rule(state: BookedTable & { tables: Table[]; orders: Order[] }, command, { now }) {
    const { table, tables, orders } = state;
    if (!table || table.archived) return refuse("not_found");
    const edited = mergeEdit(table, command);
    if (!edited) return refuse("edited_elsewhere");

    const others = tables.filter(({ id }) => id !== table.id);
    if (edited.label !== table.label && takenAmong(others)(edited.label)) {
      return refuse("label_taken");
    }
    const parties = partiesExpected(state, now);
    const squeezed = parties.find(({ booking }) => booking.partySize > edited.seats);
    if (squeezed && edited.seats < table.seats) {
      const { booking, event } = squeezed;
      return refuse("seats_booked", { partySize: booking.partySize, startsAt: event.startsAt });
    }

    // The minimum spend that each guest agreed to stays.
    const relabelled = parties
      .filter(({ booking }) => booking.tableLabel !== edited.label)
      .flatMap(({ booking }) => putAtTable(booking, orders, edited));
    return accept([save("tables", edited), ...relabelled]);
  },
});
