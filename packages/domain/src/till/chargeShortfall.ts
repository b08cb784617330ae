import { z } from "zod";
import { accept, refuse } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { amountCents, documentId } from "../fields";
import { isLive } from "../model/booking";
import { leftToMinimum, postOrder, type BillState } from "../service/ledger";

/** Tops a bill up to its minimum spend. It is part of Checkout, so it works offline. */
export const chargeShortfall = defineCommand({
  type: "chargeShortfall",
  senders: ["waiter"],
  outbox: true,
  fields: z.object({ bookingId: documentId, amountCents: amountCents.min(1) }),

  rule({ booking, orders }: BillState, command, context) {
    if (!booking) return refuse("not_found");
    const totalCents = command.amountCents;
    if (totalCents > booking.minSpendCents) return refuse("shortfall_changed");
    const isCurrent = totalCents === leftToMinimum(booking);
    const conflict = !isLive(booking) ? "booking_closed" : isCurrent ? null : "shortfall_changed";
    if (conflict && !command.happened) return refuse(conflict);

    // One line with no name, so that a manager can void it like any other.
    const lines = [{ menuItemId: "", name: "", qty: 1, voidedQty: 0, priceCents: totalCents }];
    return accept(
      postOrder(
        { booking, orders },
        { kind: "shortfall", lines, totalCents, conflict },
        { ...context, command },
      ),
      { conflict },
    );
  },
});
