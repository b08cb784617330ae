import { z } from "zod";
import { lockTable } from "../booking/newBooking";
import { accept, refuse, remove } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { documentId } from "../fields";
import { isLive } from "../model/booking";
import type { Table } from "../model/floor";
import { tableLockId } from "../model/locks";
import type { BillState } from "../service/ledger";
import { putAtTable } from "./putAtTable";

type State = BillState & { table: Table | null; tableTaken: boolean };

/** The code, the bill and the minimum spend agreed all stay with the booking. */
export const moveBooking = defineCommand({
  type: "moveBooking",
  senders: ["waiter"],
  fields: z.object({ bookingId: documentId, tableId: documentId }),

  rule({ booking, orders, table, tableTaken }: State) {
    if (!booking || !table || table.archived) return refuse("not_found");
    if (!isLive(booking)) return refuse("booking_closed");
    if (table.id === booking.tableId) return accept([]);
    if (booking.partySize > table.seats) return refuse("too_few_seats");
    if (tableTaken) return refuse("table_taken");

    return accept([
      lockTable(booking.eventId, table.id),
      remove("tableLocks", tableLockId(booking.eventId, booking.tableId)),
      ...putAtTable(booking, orders, table),
    ]);
  },
});
