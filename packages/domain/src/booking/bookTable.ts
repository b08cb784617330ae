import { z } from "zod";
import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { isBookable } from "../events/schedule";
import { amountCents, documentId, orDefault } from "../fields";
import { LIMITS } from "../limits";
import type { VenueEvent } from "../model/event";
import type { Table } from "../model/floor";
import { guestLockId, tableLockId } from "../model/locks";
import type { Profile } from "../model/profile";
import { UNREVISED } from "../model/revision";
import type { Venue } from "../model/venue";
import { partySchema } from "./party";

interface State {
  venue: Venue | null;
  event: VenueEvent | null;
  table: Table | null;
  tableTaken: boolean;
  guestHasTable: boolean;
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

    const [eventId, tableId, guestId] = [event.id, table.id, sender.id];
    return accept(
      [
        save("tableLocks", { id: tableLockId(eventId, tableId), eventId, tableId }),
        save("guestLocks", {
          id: guestLockId(eventId, guestId),
          eventId,
          guestId,
          endsAt: event.endsAt,
        }),
        save("bookings", {
          ...UNREVISED,
          id: command.id,
          venueId: venue.id,
          eventId,
          tableId,
          tableLabel: table.label,
          minSpendCents,
          guestId,
          guestName: sender.displayName,
          guestPhone: sender.phone,
          partySize: command.partySize,
          request: command.request,
          status: "confirmed",
          entryCode: state.entryCode,
          checkedInAt: null,
          admissions: [],
          entriesCount: 0,
          spendCents: 0,
          paidCents: 0,
          lastCall: null,
          createdAt: now,
        }),
      ],
      { bookingId: command.id, entryCode: state.entryCode },
    );
  },
});
