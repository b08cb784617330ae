import { expect, test } from "vitest";
import { toCsv, unescapeFormula } from "./csv";

const ROWS = [
  ["Item", "Sold", "Total"],
  ["Rosé, 75 cl", 1.5, { cents: 123_450 }],
];

test("decimal points go with commas, after a byte-order mark", () => {
  expect(toCsv(ROWS, ".")).toBe('\uFEFFItem,Sold,Total\r\n"Rosé, 75 cl",1.5,1234.50');
});

test("decimal commas go with semicolons", () => {
  expect(toCsv(ROWS, ",")).toBe("\uFEFFItem;Sold;Total\r\nRosé, 75 cl;1,5;1234,50");
});

test("negative amounts stay numbers", () => {
  expect(toCsv([[{ cents: -5 }, -3]], ",")).toBe("\uFEFF-0,05;-3");
});

test.each(["=1+1", "+33 6", "-10%", "@home", "'=1+1"])("%s stays text, and reads back", (text) => {
  const cell = toCsv([[text]], ".").slice(1);
  expect(cell).toBe(`'${text}`);
  expect(unescapeFormula(cell)).toBe(text);
});
