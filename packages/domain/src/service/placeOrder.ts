import { z } from "zod";
import { accept, refuse } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { hasEnded } from "../events/schedule";
import { amountCents, documentId, orDefault, text } from "../fields";
import { LIMITS } from "../limits";
import { wasQuotable } from "../menu/prices";
import { isLive, type Booking } from "../model/booking";
import type { VenueEvent } from "../model/event";
import type { MenuItem } from "../model/menuItem";
import type { OrderLine } from "../model/order";
import { linesTotal, postOrder } from "./ledger";

const requestedLineSchema = z.object({
  menuItemId: documentId,
  qty: z.int().min(1).max(LIMITS.quantityPerLine),
  /** The price on the sender's screen. It is checked against the menu, never trusted. */
  priceCents: amountCents,
});
export type RequestedLine = z.infer<typeof requestedLineSchema>;

export const orderNoteForm = z.object({ note: text(LIMITS.orderNoteLength) });

interface State {
  booking: Booking | null;
  items: MenuItem[];
  /** Needed only to judge an old price, or a guest's order past the expected end. */
  event: VenueEvent | null;
}

/** Null when a line names something that was never on the menu. */
function priceLines(
  requested: RequestedLine[],
  menu: MenuItem[],
  quoteHolds: (item: MenuItem, priceCents: number) => boolean,
) {
  const lines: OrderLine[] = [];
  let objection: "unavailable" | "price_changed" | null = null;
  for (const { menuItemId, qty, priceCents: quoted } of requested) {
    const item = menu.find(({ id }) => id === menuItemId);
    if (!item) return null;
    const priceCents = quoteHolds(item, quoted) ? quoted : item.priceCents;
    if (priceCents !== quoted) objection ??= "price_changed";
    if (!item.available || item.archived) objection = "unavailable";
    lines.push({ menuItemId, name: item.name, qty, voidedQty: 0, priceCents });
  }
  return { lines, objection };
}

export const placeOrder = defineCommand({
  type: "placeOrder",
  senders: ["guest", "waiter"],
  outbox: true,
  fields: z.object({
    bookingId: documentId,
    lines: z.array(requestedLineSchema).min(1).max(LIMITS.linesPerOrder),
    note: orDefault(orderNoteForm.shape.note, ""),
    /** The waiter already fetched it, so the bar must not pour it again. */
    served: orDefault(z.boolean(), false),
  }),

  rule({ booking, items, event }: State, command, { sender, now }) {
    if (!booking) return refuse("not_found");
    const byStaff = sender.role !== "guest";
    // Staff may order before check-in, since the door may be offline.
    if (!byStaff && booking.status === "confirmed") return refuse("not_checked_in");

    if (!byStaff && event && hasEnded(event, now)) return refuse("booking_closed");

    const priced = priceLines(
      command.lines,
      items.filter((item) => item.venueId === booking.venueId),
      (item, quoted) => byStaff && event !== null && wasQuotable(item, quoted, event, now),
    );
    if (!priced) return refuse("not_found");
    const conflict = isLive(booking) ? priced.objection : "booking_closed";
    if (conflict && !command.happened) return refuse(conflict);
    const totalCents = linesTotal(priced.lines);
    if (totalCents > LIMITS.amountCents) return refuse("invalid_input");

    // One more sale changes nothing about which earlier orders are paid, so none is read.
    const writes = postOrder(
      { booking, orders: [] },
      {
        kind: "sale",
        lines: priced.lines,
        note: command.note,
        totalCents,
        status: byStaff && command.served ? "served" : "new",
        conflict,
        // The bar serves the oldest first, so a phone's clock counts only for an order that waited.
        createdAt: command.happened ? command.madeAt : now,
      },
      { command, sender, now },
    );
    return accept(writes, { conflict, totalCents });
  },
});
