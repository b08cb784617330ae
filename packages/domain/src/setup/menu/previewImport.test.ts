import fc from "fast-check";
import { expect, test } from "vitest";
import { LIMITS } from "../../limits";
import { aMenuItem } from "../../test/builders";
import { itemFields, itemKey } from "./fields";
import { previewImport } from "./previewImport";
import { readMenuFile } from "./readMenuFile";
import { writeMenuFile } from "./writeMenuFile";

const preview = (text, ...menu) =>
  previewImport(readMenuFile(text), menu, { tab: "central", section: "Other" });

const bottle = aMenuItem({ id: "bottle", section: "Bottles", name: "Vodka", priceCents: 22_000 });
const shot = aMenuItem({ id: "shot", section: "Shots", name: "Vodka", priceCents: 600 });

test("a price list changes prices, and keeps what it does not mention", () => {
  const { lines } = preview("name;price\nLAGER;9\nCola;7", aMenuItem({ available: false }));
  expect(lines).toMatchObject([
    { outcome: "updated", after: { section: "Beer", priceCents: 900, available: false } },
    { outcome: "added", after: { section: "Other", available: true } },
  ]);
});

test.each([
  ["in another section at its own price has moved", "central;Spirits;Vodka;220", "updated"],
  ["in another section at another price is new", "central;Shots;Vodka;6", "added"],
  ["on the other tab is new", "vip;Bottles;Vodka;220", "added"],
])("a name %s", (_case, row, outcome) => {
  expect(preview(`tab;section;name;price\n${row}`, bottle).lines).toMatchObject([{ outcome }]);
});

test("a name with a word processor's dashes and quotes is the same item", () => {
  const cola = aMenuItem({ name: "Coca-Cola 'Zero'" });
  expect(preview("name;price\nCoca–Cola ‘Zero’;9", cola).lines).toMatchObject([{ item: cola }]);
});

test("a section typed in another case joins the one that exists", () => {
  const { lines } = preview("section;name;price\nBOTTLES;Gin;1\nSofts;Cola;1\nsofts;Tea;1", bottle);
  expect(lines.map(({ after }) => after.section)).toEqual(["Bottles", "Softs", "Softs"]);
});

test("a row that could mean two items, or that comes twice, is a problem", () => {
  expect(preview("name;price\nVodka;7\nCola;7\ncola;8", bottle, shot).problems).toMatchObject([
    { row: 2, problem: "which_item" },
    { row: 4, problem: "repeated_item", firstRow: 3 },
  ]);
});

test("any menu's export imports back unchanged", () => {
  const name = fc
    .string({ unit: fc.constantFrom(..."aÉ1 ,;|\t\n\"'=+-@€🍾"), maxLength: 12 })
    .filter((text) => text.trim() !== "");
  const item = fc
    .record({
      id: fc.uuid(),
      tab: fc.constantFrom("vip", "central"),
      section: name,
      name,
      priceCents: fc.integer({ min: 0, max: LIMITS.amountCents }),
      available: fc.boolean(),
    })
    .map((typed) => aMenuItem({ id: typed.id, ...itemFields.parse(typed) }));
  const menus = fc.uniqueArray(item, { minLength: 1, selector: itemKey });

  fc.assert(
    fc.property(
      menus,
      fc.constantFrom("en", "fr"),
      fc.constantFrom(".", ","),
      (menu, language, mark) => {
        const { lines, problems } = preview(writeMenuFile(menu, language, mark), ...menu);
        expect(problems).toEqual([]);
        expect(lines.map(({ outcome }) => outcome)).toEqual(menu.map(() => "unchanged"));
      },
    ),
    { numRuns: 500 },
  );
});
