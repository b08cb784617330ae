import { z } from "zod";
import { occupy } from "../booking/newBooking";
import { accept, refuse } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { withAdmissions } from "../door/admissions";
import { documentId } from "../fields";
import { isLive, type Booking } from "../model/booking";
import type { VenueEvent } from "../model/event";
import type { Table } from "../model/floor";

interface State {
  booking: Booking | null;
  event: VenueEvent | null;
  table: Table | null;
  tableTaken: boolean;
  guestHasTable: boolean;
}

export const reopenBooking = defineCommand({
  type: "reopenBooking",
  senders: ["waiter"],
  fields: z.object({ bookingId: documentId }),

  rule({ booking, event, table, tableTaken, guestHasTable }: State) {
    if (!booking || !event || !table || table.archived) return refuse("not_found");
    if (isLive(booking)) return accept([]);
    if (booking.status === "cancelled") return refuse("cancelled");
    if (event.status === "cancelled") return refuse("event_closed");
    if (tableTaken) return refuse("table_reseated");
    if (guestHasTable) return refuse("guest_reseated");
    return accept(
      occupy(withAdmissions({ ...booking, status: "confirmed" }, booking.admissions), event),
    );
  },
});
