import { sumBy } from "es-toolkit/math/sumBy";
import type { Booking } from "../model/booking";
import type { Order } from "../model/order";
import type { Payment, PaymentMethod } from "../model/payment";
import { amountDue } from "../service/ledger";

/** Signed amounts in cents. What was charged adds up to what was settled, to the cent. */
export function ledgerTotals({
  bookings,
  orders,
  payments,
}: {
  bookings: Booking[];
  orders: Order[];
  payments: Payment[];
}) {
  const ordered = (kind: Order["kind"]) =>
    sumBy(orders, (order) => (order.kind === kind ? order.totalCents : 0));
  const paid = (matches: (payment: Payment) => boolean) =>
    sumBy(payments.filter(matches), (payment) => payment.amountCents);
  const tips = (method: PaymentMethod) =>
    sumBy(payments, (payment) => (payment.method === method ? payment.tipCents : 0));

  return {
    netCents: sumBy(orders, (order) => order.totalCents),
    charged: [
      { id: "sales", cents: ordered("sale") },
      { id: "voids", cents: ordered("void") },
      { id: "comps", cents: ordered("comp") },
      { id: "shortfalls", cents: ordered("shortfall") },
      { id: "keptDeposits", cents: ordered("kept_deposit") },
    ],
    settled: [
      { id: "deposits", cents: paid(({ kind }) => kind === "deposit") },
      { id: "card", cents: paid(({ kind, method }) => kind === "payment" && method === "card") },
      { id: "cash", cents: paid(({ kind, method }) => kind === "payment" && method === "cash") },
      { id: "refunds", cents: paid(({ kind }) => kind === "refund") },
      { id: "stillDue", cents: sumBy(bookings, amountDue) },
    ],
    tips: [
      { id: "cardTips", cents: tips("card") },
      { id: "cashTips", cents: tips("cash") },
    ],
  } as const;
}
