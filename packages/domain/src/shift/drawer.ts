import { sumBy } from "es-toolkit/math/sumBy";
import type { RuleContext } from "../commands/define";
import type { CashUp, Tally } from "../model/cashUp";
import type { VenueEvent } from "../model/event";
import type { Payment, PaymentMethod } from "../model/payment";

/** Money that moves before the doors open belongs to no drawer of the night. */
export const drawerFor = (event: VenueEvent, { sender, now }: RuleContext) =>
  now < event.startsAt ? null : sender.id;

export const expectedIn = ({ floatCents, takenCents }: Omit<Tally, "countedCents">) =>
  floatCents + takenCents;

export const differenceIn = (tally: Tally) => tally.countedCents - expectedIn(tally);

/** What went through a person's drawer on a night and is in none of their cash-ups yet. */
export function uncounted(
  staffId: string,
  { payments, cashUps }: { payments: Payment[]; cashUps: CashUp[] },
) {
  const taken = payments.filter((payment) => payment.drawerId === staffId);
  const counted = cashUps.filter((cashUp) => cashUp.staffId === staffId);
  const by = (method: PaymentMethod) =>
    sumBy(taken, (payment) =>
      payment.method === method ? payment.amountCents + payment.tipCents : 0,
    ) - sumBy(counted, (cashUp) => cashUp[method].takenCents);
  return { cash: by("cash"), card: by("card") };
}
