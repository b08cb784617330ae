import { z } from "zod";
import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { documentId } from "../fields";
import type { Booking } from "../model/booking";
import type { VenueEvent } from "../model/event";
import type { Table } from "../model/floor";
import { editOf, mergeEdit } from "../setup/mergeEdit";
import { guestMayCancel } from "./cancelBooking";
import { partySchema } from "./party";

interface State {
  booking: Booking | null;
  event: VenueEvent | null;
  table: Table | null;
}

export const changeParty = defineCommand({
  type: "changeParty",
  senders: ["guest"],
  fields: z.object({ bookingId: documentId, ...editOf(partySchema) }),

  rule({ booking, event, table }: State, command, { now }) {
    if (!booking || !event || !table) return refuse("not_found");
    if (booking.status === "cancelled") return refuse("cancelled");
    if (!guestMayCancel(booking, event, now)) return refuse("too_late");
    const changed = mergeEdit(booking, command);
    if (!changed) return refuse("edited_elsewhere");
    if (changed.partySize > table.seats) return refuse("invalid_input");
    return accept([save("bookings", changed)]);
  },
});
