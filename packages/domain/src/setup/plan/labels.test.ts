import { expect, test } from "vitest";
import { aTable } from "../../test/builders";
import { nextLabel } from "./labels";

test.each([
  ["T4", "T5"],
  ["V09", "V10"],
  ["12", "13"],
  ["Booth", "Booth 2"],
  ["Mezzanine A9", "Mezzanine 10"],
])("after %s comes %s", (label, next) => {
  expect(nextLabel(label, [])).toBe(next);
});

test("counting skips labels in use, but not those of removed tables", () => {
  const tables = [aTable({ label: "t2" }), aTable({ label: "T3", archived: true })];
  expect(nextLabel("T1", tables)).toBe("T3");
});
