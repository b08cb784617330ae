import { expect, test } from "vitest";
import { guestMatcher } from "./search";
import { aBooking } from "./test/builders";

test.each([
  "zoe",
  "EXEMPLE zo",
  "zoe\u0301",
  "0639980001",
  "06 39 98",
  "+33 (0)6 39",
  "0033639",
  "00 01",
  "t1",
  "",
])("“%s” finds Zoé Exemplé, +33 6 39 98 00 01, at T1", (query) => {
  expect(guestMatcher(query)(aBooking())).toBe(true);
});

test.each(["zoe martin", "0739", ".*", "t2"])("“%s” does not", (query) => {
  expect(guestMatcher(query)(aBooking())).toBe(false);
});

test.each([
  ["soren", "Søren"],
  ["obrien", "O’Brien"],
  ["jean luc", "Jean-Luc"],
  ["weiss", "Weiß"],
])("“%s” finds %s", (query, guestName) => {
  expect(guestMatcher(query)(aBooking({ guestName }))).toBe(true);
});
