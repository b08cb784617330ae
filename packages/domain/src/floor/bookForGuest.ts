import { z } from "zod";
import { personName } from "../account/contact";
import { phoneNumber } from "../account/phone";
import { minSpendFor } from "../booking/bookTable";
import { newBooking, occupy } from "../booking/newBooking";
import { partySchema } from "../booking/party";
import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { admissionOf, entryFor, withAdmissions } from "../door/admissions";
import { isBookable } from "../events/schedule";
import { documentId, orDefault } from "../fields";
import type { VenueEvent } from "../model/event";
import type { Table } from "../model/floor";

interface State {
  event: VenueEvent | null;
  table: Table | null;
  tableTaken: boolean;
  entryCode: string;
}

export const callerDetails = (region?: string | null) =>
  partySchema.extend({
    guestName: personName,
    guestPhone: phoneNumber(region, { optional: true }),
  });

/** For a phone caller or a walk-in. Staff may give out a table that is held back from guests. */
export const bookForGuest = defineCommand({
  type: "bookForGuest",
  senders: ["door", "waiter"],
  fields: callerDetails().extend({
    eventId: documentId,
    tableId: documentId,
    seatNow: orDefault(z.boolean(), false),
  }),

  rule({ event, table, tableTaken, entryCode }: State, command, { sender, now }) {
    const { id, guestName, guestPhone, partySize, request } = command;
    if (!event || !table || table.archived) return refuse("not_found");
    if (!isBookable(event, now)) return refuse("event_closed");
    if (partySize > table.seats) return refuse("too_few_seats");
    if (tableTaken) return refuse("table_taken");

    const booking = newBooking(event, table, {
      id,
      guestId: null,
      guestName,
      guestPhone,
      partySize,
      request,
      minSpendCents: minSpendFor(event, table),
      entryCode,
      createdAt: now,
    });
    const entries = Array.from({ length: command.seatNow ? partySize : 0 }, (_, person) =>
      entryFor(booking, { ...command, id: `${id}-${person}` }, sender),
    );
    const seated = withAdmissions(booking, entries.map(admissionOf));
    return accept([...occupy(seated, event), ...entries.map((entry) => save("entries", entry))], {
      bookingId: id,
    });
  },
});
