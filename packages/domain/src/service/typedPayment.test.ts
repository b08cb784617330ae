import { sum } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { LIMITS } from "../limits";
import { parseAmount, splitEvenly } from "../money";
import { likelyCash } from "./banknotes";
import { changeFor } from "./recordPayment";
import { typedPayment } from "./typedPayment";

const anyCents = fc.integer({ min: 0, max: LIMITS.amountCents });
const seeded = { seed: 2027, numRuns: 1_000 };

test.each([
  ["100,5", 1_500],
  ["100.50", 1_500],
  ["1.000,00", 91_450],
  ["", 0],
])("€85,50 paid with “%s” gives %i cents back", (receivedCents, change) => {
  expect(
    changeFor({
      ...typedPayment.parse({ amountCents: "85,50", tipCents: "", receivedCents }),
      method: "cash",
    }),
  ).toBe(change);
});

test("an amount written the English, French or German way is read exactly, or called ambiguous", () => {
  const style = fc.record({
    style: fc.constantFrom("decimal", "currency"),
    useGrouping: fc.boolean(),
    minimumFractionDigits: fc.constantFrom(0, 2),
  });
  const cents = fc.oneof(
    anyCents,
    fc.nat(20_000).map((euros) => euros * 100),
  );
  const isRead = fc.property(
    cents,
    fc.constantFrom("en-GB", "fr-FR", "de-DE", "de-CH"),
    style,
    (amount, locale, options) => {
      const typed = (amount / 100).toLocaleString(locale, { ...options, currency: "EUR" });
      const isAmbiguous = /^\D*\d+[.,]\d{3}\D*$/.test(typed);
      expect(parseAmount(typed), typed).toEqual(
        isAmbiguous ? { ok: false, problem: "ambiguous" } : { ok: true, cents: amount },
      );
    },
  );
  fc.assert(isRead, seeded);
});

test.each([
  ["12€50", { cents: 1_250 }],
  [",5", { cents: 50 }],
  ["20,-", { cents: 2_000 }],
  [" ", { problem: "empty" }],
  ["-5", { problem: "not_an_amount" }],
  ["1e3", { problem: "not_an_amount" }],
  ["1,2,3", { problem: "not_an_amount" }],
  ["12 50", { problem: "not_an_amount" }],
  ["1000000,01", { problem: "too_large" }],
])("“%s” reads as %o", (typed, expected) => {
  expect(parseAmount(typed)).toMatchObject(expected);
});

test("even shares add up, differ by a cent at most, and stay the same as people pay", () => {
  const isFair = fc.property(anyCents, fc.integer({ min: 2, max: 30 }), (cents, people) => {
    const [first, ...rest] = splitEvenly(cents, people);
    expect(first + sum(rest)).toBe(cents);
    expect(first - rest.at(-1)).toBeLessThanOrEqual(1);
    expect(splitEvenly(cents - first, people - 1)).toEqual(rest);
  });
  fc.assert(isFair, seeded);
});

test("the quick amounts are the exact one and the next banknotes", () => {
  expect(likelyCash(8_500)).toEqual([8_500, 9_000, 10_000, 20_000]);
});
