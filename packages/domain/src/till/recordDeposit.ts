import { z } from "zod";
import { accept, refuse } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { amountCents, documentId } from "../fields";
import { isLive } from "../model/booking";
import type { VenueEvent } from "../model/event";
import { paymentMethodSchema } from "../model/payment";
import { postPayment, type BillState } from "../service/ledger";
import { drawerFor } from "../shift/drawer";

export const recordDeposit = defineCommand({
  type: "recordDeposit",
  senders: ["waiter"],
  fields: z.object({
    bookingId: documentId,
    method: paymentMethodSchema,
    amountCents: amountCents.min(1),
  }),

  rule({ booking, orders, event }: BillState & { event: VenueEvent | null }, command, context) {
    if (!booking || !event) return refuse("not_found");
    if (!isLive(booking)) return refuse("booking_closed");
    if (booking.status === "checked_in") return refuse("party_inside");

    const { method, amountCents } = command;
    const drawerId = drawerFor(event, context);
    return accept(
      postPayment(
        { booking, orders },
        { kind: "deposit", method, amountCents, drawerId },
        { ...context, command },
      ),
    );
  },
});
