import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { documentId } from "../../fields";
import type { Table } from "../../model/floor";
import { editOf, mergeEdit } from "../mergeEdit";
import { partiesExpected, type BookedTable } from "./bookedTable";
import { tableFields } from "./fields";
import { takenAmong } from "./labels";

export const editTable = defineCommand({
  type: "editTable",
  senders: ["manager"],
  fields: z.object({ tableId: documentId, ...editOf(tableFields) }),

  rule(state: BookedTable & { tables: Table[] }, command, { now }) {
    const { table, tables } = state;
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

    // A pass must lead to the right table. The minimum spend that its guest agreed to stays.
    const relabelled = parties
      .filter(({ booking }) => booking.tableLabel !== edited.label)
      .map(({ booking }) => save("bookings", { ...booking, tableLabel: edited.label }));
    return accept([save("tables", edited), ...relabelled]);
  },
});
