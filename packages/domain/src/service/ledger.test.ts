import { sortBy, sumBy } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { releaseBooking } from "../floor/releaseBooking";
import { ledgerTotals } from "../report/ledgerTotals";
import { aBooking, aMenuItem, anEvent, aStaffMember, DOORS_OPEN } from "../test/builders";
import { chargeShortfall } from "../till/chargeShortfall";
import { compBill } from "../till/compBill";
import { keepDeposit } from "../till/keepDeposit";
import { recordDeposit } from "../till/recordDeposit";
import { recordRefund } from "../till/recordRefund";
import { reverseComp } from "../till/reverseComp";
import { reversePayment } from "../till/reversePayment";
import { voidOrder } from "../till/voidOrder";
import { waiveShortfall } from "../till/waiveShortfall";
import { amountDue, balanceOf, chargeOf, leftToMinimum } from "./ledger";
import { placeOrder } from "./placeOrder";
import { recordPayment } from "./recordPayment";

const DEFINITIONS = [
  placeOrder,
  recordPayment,
  voidOrder,
  compBill,
  reverseComp,
  reversePayment,
  recordRefund,
  recordDeposit,
  keepDeposit,
  chargeShortfall,
  waiveShortfall,
  releaseBooking,
];

const step = fc.record({
  definition: fc.constantFrom(placeOrder, recordPayment, ...DEFINITIONS),
  cents: fc.integer({ min: 1, max: 20_000 }),
  pick: fc.nat(),
  method: fc.constantFrom("card", "cash"),
  happened: fc.boolean(),
});

/** Runs the steps through the rules, and keeps its own books from what each accepted step asked. */
function play(steps, accepted) {
  const docs = {
    bookings: { booking: aBooking({ minSpendCents: 30_000 }) },
    orders: {},
    payments: {},
  };
  const books = {
    sales: 0,
    voids: 0,
    comps: 0,
    shortfalls: 0,
    keptDeposits: 0,
    deposits: 0,
    card: 0,
    cash: 0,
    refunds: 0,
  };
  const booked = {};

  steps.forEach(({ definition, cents, pick, method, happened }, index) => {
    const { booking } = docs.bookings;
    const [orders, payments] = [Object.values(docs.orders), Object.values(docs.payments)];
    const [order, payment = null] = [
      orders[pick % orders.length],
      payments[pick % payments.length],
    ];
    const amountCents = definition === chargeShortfall ? leftToMinimum(booking) || cents : cents;
    const fields = definition.fields.parse({
      bookingId: booking.id,
      orderId: order?.id ?? "none",
      paymentId: payment?.id ?? "none",
      lines: [{ menuItemId: "item", qty: 2, priceCents: cents }],
      quantities: [1],
      amountCents,
      tipCents: pick % 500,
      method,
      reason: "because",
      cause: "no_show",
    });
    const command = {
      ...fields,
      id: `step-${index}`,
      madeAt: DOORS_OPEN,
      happened: happened && !!definition.outbox,
    };
    const state = {
      booking,
      orders,
      payment,
      event: anEvent(),
      items: [aMenuItem({ priceCents: cents })],
    };
    const { result, writes } = definition.rule(state, command, {
      sender: aStaffMember("manager"),
      now: DOORS_OPEN,
    });
    if (!result.ok) return expect(writes).toEqual([]);

    accepted.add(definition);
    const [line, change] =
      {
        placeOrder: ["sales", 2 * cents],
        voidOrder: ["voids", -order?.lines[0]?.priceCents],
        compBill: ["comps", -cents],
        reverseComp: ["comps", cents],
        chargeShortfall: ["shortfalls", amountCents],
        keepDeposit: [
          "keptDeposits",
          Math.min(books.deposits - books.keptDeposits, -amountDue(booking)),
        ],
        recordDeposit: ["deposits", cents],
        recordPayment: [method, cents],
        recordRefund: ["refunds", -cents],
        reversePayment: payment && [booked[payment.id].line, -booked[payment.id].change],
      }[definition.type] ?? [];
    booked[command.id] = { line, change };
    if (line) books[line] += change;

    for (const { collection, id, doc } of writes.filter(({ collection }) => collection in docs)) {
      const { totalCents, amountCents } = docs[collection][id] ?? doc;
      expect([doc.totalCents, doc.amountCents], "an amount is never edited").toEqual([
        totalCents,
        amountCents,
      ]);
      docs[collection][id] = { ...doc, revision: index + 1 };
    }
  });
  return {
    books,
    booking: docs.bookings.booking,
    orders: Object.values(docs.orders),
    payments: Object.values(docs.payments),
  };
}

test("over any sequence of commands, a bill and its report add up to the cent", () => {
  const accepted = new Set();
  const addsUp = fc.property(fc.array(step, { maxLength: 40, size: "max" }), (steps) => {
    const { books, booking, orders, payments } = play(steps, accepted);
    expect(booking.spendCents).toBe(sumBy(orders, (order) => order.totalCents));
    expect(booking.paidCents).toBe(sumBy(payments, (payment) => payment.amountCents));
    expect(booking.spendCents).toBeGreaterThanOrEqual(0);
    expect(books.comps).toBeLessThanOrEqual(0);

    const { charged, settled } = ledgerTotals({ bookings: [booking], orders, payments });
    expect(
      Object.fromEntries([...charged, ...settled].map(({ id, cents }) => [id, cents])),
    ).toMatchObject(books);
    expect(sumBy(charged, ({ cents }) => cents)).toBe(sumBy(settled, ({ cents }) => cents));

    let credit = booking.paidCents - books.comps;
    for (const order of sortBy(orders, ["sequence"])) {
      credit -= chargeOf(order);
      expect(order.paid).toBe(credit >= 0 || chargeOf(order) === 0);
    }
  });
  fc.assert(addsUp, { seed: 2027, numRuns: 500 });
  expect(accepted.size).toBe(DEFINITIONS.length);
});

test("a deposit is owed back only once it cannot be spent, and an overpayment at once", () => {
  const booking = aBooking({ depositCents: 5_000, paidCents: 5_000, spendCents: 2_000 });
  expect(balanceOf(booking)).toBe("depositLeft");
  expect(balanceOf(booking, { ended: true })).toBe("owedBack");
  expect(balanceOf({ ...booking, status: "cancelled" })).toBe("owedBack");
  expect(balanceOf({ ...booking, paidCents: 7_000 })).toBe("owedBack");
  expect(balanceOf({ ...booking, spendCents: 5_000 })).toBe("due");
});
