import { z } from "zod";
import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { amountCents, documentId } from "../fields";
import { bookingLinks, type Booking } from "../model/booking";
import type { Order } from "../model/order";
import { paymentMethodSchema } from "../model/payment";
import { amountDue, markPaid } from "./ledger";

export const recordPayment = defineCommand({
  type: "recordPayment",
  senders: ["waiter"],
  outbox: true,
  fields: z.object({
    bookingId: documentId,
    method: paymentMethodSchema,
    amountCents: amountCents.min(1),
    /** The cash handed over. Left out, it is the exact amount. */
    receivedCents: amountCents.nullish(),
  }),

  rule({ booking, orders }: { booking: Booking | null; orders: Order[] }, command, { sender }) {
    if (!booking) return refuse("not_found");
    const { method, amountCents } = command;
    const receivedCents = method === "cash" ? (command.receivedCents ?? amountCents) : null;
    const changeCents = receivedCents === null ? null : receivedCents - amountCents;
    if (changeCents !== null && changeCents < 0) return refuse("cash_short");
    const dueCents = amountDue(booking);
    const conflict = amountCents > dueCents ? "already_paid" : null;
    if (conflict && !command.happened) return refuse(conflict, { dueCents });

    const credited = { ...booking, paidCents: booking.paidCents + amountCents };
    return accept(
      [
        save("bookings", credited),
        save("payments", {
          ...bookingLinks(booking),
          id: command.id,
          method,
          amountCents,
          receivedCents,
          changeCents,
          staffId: sender.id,
          nickname: sender.nickname,
          conflict,
          createdAt: command.madeAt,
        }),
        ...markPaid(orders, credited),
      ],
      { conflict, changeCents, dueCents: dueCents - amountCents },
    );
  },
});
