import { maxBy } from "es-toolkit/array/maxBy";
import { z } from "zod";
import { accept, refuse, save } from "../commands/decision";
import { defineCommand } from "../commands/define";
import { amountCents, documentId } from "../fields";
import { LIMITS } from "../limits";
import type { CashUp } from "../model/cashUp";
import type { Payment } from "../model/payment";
import { mayActAs } from "../model/profile";
import type { Shift } from "../model/shift";
import { uncounted } from "./drawer";

/** One person's records for one night. Changing role starts another shift on the same drawer. */
interface State {
  shifts: Shift[];
  payments: Payment[];
  cashUps: CashUp[];
}

export const endShift = defineCommand({
  type: "endShift",
  senders: ["door", "waiter", "bar"],
  fields: z.object({
    eventId: documentId,
    staffId: documentId,
    floatCents: amountCents,
    cashCents: amountCents,
    /** A terminal that refunded more than it took shows a negative total. */
    cardCents: z.int().min(-LIMITS.amountCents).max(LIMITS.amountCents),
  }),

  rule(state: State, { id, eventId, staffId, floatCents, cashCents, cardCents }, { sender, now }) {
    if (staffId !== sender.id && !mayActAs(sender, "manager")) return refuse("not_allowed");
    const venueId = state.shifts[0]?.venueId;
    if (!venueId) return refuse("not_found");

    const taken = uncounted(staffId, state);
    const cash = { floatCents, takenCents: taken.cash, countedCents: cashCents };
    const card = { floatCents: 0, takenCents: taken.card, countedCents: cardCents };
    const isOpen = state.shifts.some((shift) => shift.endedAt === null);
    const last = maxBy(state.cashUps, (cashUp) => cashUp.createdAt);
    // Someone has already counted this drawer, and their count stands.
    if (last && !isOpen && taken.cash === 0 && taken.card === 0)
      return accept([], { cash: last.cash, card: last.card });
    return accept(
      [
        // Even an ended one is written, so that two counts of one drawer cannot both commit.
        ...state.shifts.map((shift) => save("shifts", { ...shift, endedAt: shift.endedAt ?? now })),
        save("cashUps", {
          id,
          venueId,
          eventId,
          staffId,
          senderId: sender.id,
          cash,
          card,
          createdAt: now,
        }),
      ],
      { cash, card },
    );
  },
});
