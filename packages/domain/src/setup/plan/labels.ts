import type { Table } from "../../model/floor";
import { nameKey } from "../names";
import { PLAN_LIMITS } from "./fields";

/** A test for a label that one of the tables bears. A removed table's label is free again. */
export function takenAmong(tables: Table[]) {
  const keys = new Set(
    tables.filter((table) => !table.archived).map(({ label }) => nameKey(label)),
  );
  return (label: string) => keys.has(nameKey(label));
}

/** Counts on from a label to the first free one: T4 to T5, V09 to V10, Booth to Booth 2. */
export function nextLabel(label: string, tables: Table[]) {
  const isTaken = takenAmong(tables);
  const [, stem = `${label} `, digits = "1"] = /^(.*?)(\d{1,4})$/.exec(label) ?? [];
  for (let count = Number(digits) + 1; ; count++) {
    const number = String(count).padStart(digits.length, "0");
    const candidate = stem.slice(0, PLAN_LIMITS.tableLabelLength - number.length) + number;
    if (!isTaken(candidate)) return candidate;
  }
}
