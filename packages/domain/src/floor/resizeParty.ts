import { partySchema } from "../booking/party";
import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { withAdmissions } from "../door/admissions";
import { documentId } from "../fields";
import { isLive, type Booking } from "../model/booking";
import type { Table } from "../model/floor";

export const resizeParty = defineCommand({
  type: "resizeParty",
  senders: ["waiter"],
  fields: partySchema.pick({ partySize: true }).extend({ bookingId: documentId }),

  rule({ booking, table }: { booking: Booking | null; table: Table | null }, { partySize }) {
    if (!booking || !table) return refuse("not_found");
    if (!isLive(booking)) return refuse("booking_closed");
    if (partySize > table.seats) return refuse("too_few_seats");
    if (partySize < booking.entriesCount) return refuse("more_inside");
    return accept([
      save("bookings", withAdmissions({ ...booking, partySize }, booking.admissions)),
    ]);
  },
});
