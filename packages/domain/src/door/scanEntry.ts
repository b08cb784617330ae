import { z } from "zod";
import { normalizeEntryCode } from "../booking/entryCode";
import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { documentId } from "../fields";
import type { Booking } from "../model/booking";
import type { VenueEvent } from "../model/event";
import { admissionOf, entryFor, withAdmissions } from "./admissions";

/** Room for a code typed with spaces. Anything longer is some other QR code. */
const LONGEST_TYPED_CODE = 100;

interface State {
  event: VenueEvent | null;
  booking: Booking | null;
}

const partyOf = ({ id, tableLabel, entriesCount, partySize }: Booking) => ({
  bookingId: id,
  tableLabel,
  entriesCount,
  partySize,
});

function objectionTo(booking: Booking, event: VenueEvent) {
  if (booking.status === "cancelled" || event.status === "cancelled") return "cancelled";
  if (booking.status === "closed") return "booking_closed";
  if (booking.entriesCount >= booking.partySize) return "already_entered";
  return null;
}

export const scanEntry = defineCommand({
  type: "scanEntry",
  senders: ["door"],
  outbox: true,
  fields: z.object({
    eventId: documentId,
    code: z.string().max(LONGEST_TYPED_CODE).overwrite(normalizeEntryCode).min(1),
    /** Saves the server a query when the phone knows the code. */
    bookingId: documentId.nullish(),
  }),

  rule({ event, booking }: State, command, { sender }) {
    if (!event) return refuse("not_found");
    if (booking?.entryCode !== command.code) return refuse("unknown_code");
    if (booking.eventId !== event.id) return refuse("wrong_event");
    const conflict = objectionTo(booking, event);
    if (conflict && !command.happened) return refuse(conflict, partyOf(booking));

    const entry = { ...entryFor(booking, command, sender), conflict };
    const admitted = withAdmissions(booking, [...booking.admissions, admissionOf(entry)]);
    return accept([save("bookings", admitted), save("entries", entry)], {
      conflict,
      ...partyOf(admitted),
    });
  },
});
