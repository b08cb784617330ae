import { z } from "zod";
import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { isBookable } from "../events/schedule";
import { amountCents, documentId, orDefault } from "../fields";
import { LIMITS } from "../limits";
import type { VenueEvent } from "../model/event";
import type { Table } from "../model/floor";
import type { Profile } from "../model/profile";
import type { Venue } from "../model/venue";
import { newBooking, occupy } from "./newBooking";
import { partySchema } from "./party";

interface State {
  venue: Venue | null;
  event: VenueEvent | null;
  table: Table | null;
  tableTaken: boolean;
  guestHasTable: boolean;
  /** Exact at the limit, and never too low below it. */
  upcomingBookings: number;
  entryCode: string;
}

export const minSpendFor = (event: VenueEvent, table: Table) =>
  event.minSpendOverrides[table.id] ?? table.minSpendCents;

export const hasContactDetails = ({ displayName, phone }: Profile) =>
  displayName.trim() !== "" && phone.trim() !== "";

export const bookTable = defineCommand({
  type: "bookTable",
  senders: ["guest"],
  fields: z.object({
    eventId: documentId,
    tableId: documentId,
    partySize: partySchema.shape.partySize,
    request: orDefault(partySchema.shape.request, ""),
    /** The minimum spend that the guest saw. They are never bound to another. */
    minSpendCents: amountCents.nullish(),
    /** Saves the server a read. */
    venueId: documentId.nullish(),
  }),

  rule(state: State, command, { sender, now }) {
    const { venue, event, table } = state;
    if (!event || venue?.id !== event.venueId) return refuse("not_found");
    if (table?.venueId !== venue.id || table.archived) return refuse("not_found");
    if (!venue.active || !isBookable(event, now)) return refuse("event_closed");
    if (command.partySize > table.seats) return refuse("invalid_input");
    if (!hasContactDetails(sender)) return refuse("profile_incomplete");
    if (state.guestHasTable) return refuse("already_booked");
    if (state.tableTaken || event.heldTableIds.includes(table.id)) return refuse("table_taken");
    if (state.upcomingBookings >= LIMITS.upcomingBookingsPerGuest) {
      return refuse("too_many_bookings");
    }
    const minSpendCents = minSpendFor(event, table);
    if ((command.minSpendCents ?? minSpendCents) !== minSpendCents) {
      return refuse("min_spend_changed");
    }

    const { id, partySize, request } = command;
    const { entryCode } = state;
    const guest = { guestId: sender.id, guestName: sender.displayName, guestPhone: sender.phone };
    const booking = newBooking(event, table, {
      ...guest,
      id,
      partySize,
      request,
      minSpendCents,
      entryCode,
      createdAt: now,
    });
    const counted = save("bookingCounts", { id: sender.id, atMost: state.upcomingBookings + 1 });
    return accept([...occupy(booking, event), counted], { bookingId: id, entryCode });
  },
});
