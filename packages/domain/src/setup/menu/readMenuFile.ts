import { LIMITS } from "../../limits";
import type { MenuTab } from "../../model/menuItem";
import { parseAmount } from "../../money";
import { availabilityNamed, columnNamed, COLUMNS, tabNamed, type Column } from "./fileWords";
import { findTable, type FoundTable } from "./findTable";
import type { ImportProblem } from "./importProblem";
import { splitCellFinder } from "./splitCells";

/** What a row leaves unsaid is undefined. */
export interface MenuRow {
  row: number;
  name: string;
  priceCents: number;
  tab?: MenuTab;
  section?: string;
  available?: boolean;
}

export interface MenuFile {
  rows: MenuRow[];
  problems: ImportProblem[];
  ignoredColumns: string[];
}

export const refusedFile = (problem: ImportProblem): MenuFile => ({
  rows: [],
  problems: [problem],
  ignoredColumns: [],
});

const ZIP_SIGNATURE = "PK\x03\x04";

function problemWithText(text: string) {
  const limit = LIMITS.importBytes;
  if (text.length > limit || new TextEncoder().encode(text).length > limit) return "too_big";
  if (text.startsWith(ZIP_SIGNATURE)) return "workbook";
  // What a decoder leaves of bytes that were not UTF-8.
  if (text.includes("\uFFFD") || text.includes("\0")) return "not_utf8";
  return text.trim() === "" ? "no_rows" : null;
}

function readRow(row: number, cells: Record<Column, string>): MenuRow | ImportProblem[] {
  const { name, section } = cells;
  const price = parseAmount(cells.price);
  const tab = tabNamed(cells.tab);
  const available = availabilityNamed(cells.available);

  const problems: ImportProblem[] = [];
  const note = (problem: ImportProblem["problem"], value: string) =>
    problems.push({ problem, row, value });
  if (name === "") note("name_empty", name);
  for (const text of [name, section]) if (text.length > LIMITS.nameLength) note("too_long", text);
  if (!price.ok) note(`price_${price.problem}`, cells.price);
  if (cells.tab && !tab) note("unknown_tab", cells.tab);
  if (cells.available && available === undefined) note("unknown_availability", cells.available);

  if (!price.ok || problems.length > 0) return problems;
  return { row, name, priceCents: price.cents, tab, section: section || undefined, available };
}

function readRows(table: FoundTable): MenuFile {
  const columns = table.header.map(columnNamed);
  const ignoredColumns = table.header.filter((title, index) => title && !columns[index]);
  const file: MenuFile = { rows: [], problems: [], ignoredColumns };
  const splitCellIn = splitCellFinder(table, columns.indexOf("price"));
  let [tab, section, itemCount] = ["", "", 0];

  for (const { row, cells } of table.rows) {
    const cell = (column: Column) => cells[columns.indexOf(column)] ?? "";
    // A merged cell is saved as its text, then blanks. A section never runs on into the next tab.
    if (cell("tab") && cell("tab") !== tab) [tab, section] = [cell("tab"), ""];
    section = cell("section") || section;
    const [name, price, available] = [cell("name"), cell("price"), cell("available")];
    const isHeading = cells.every(
      (text, index) =>
        !text || columns[index] === "section" || (columns[index] === "tab" && tabNamed(text)),
    );
    if (isHeading) continue;
    if (++itemCount > LIMITS.menuItemsPerVenue) return refusedFile({ problem: "too_many_items" });

    const split = splitCellIn(row, cells);
    const read = split ? [split] : readRow(row, { tab, section, name, price, available });
    if (Array.isArray(read)) file.problems.push(...read);
    else file.rows.push(read);
  }
  return itemCount > 0 ? file : refusedFile({ problem: "no_rows" });
}

/** Reads a CSV file's text, or rows pasted from a spreadsheet. */
export function readMenuFile(text: string): MenuFile {
  const problem = problemWithText(text);
  if (problem) return refusedFile({ problem });
  const table = findTable(text);
  if ("problem" in table) return refusedFile(table);

  const rivals = COLUMNS.map((column) =>
    table.header.filter((title) => columnNamed(title) === column),
  ).find((titles) => titles.length > 1);
  return rivals
    ? refusedFile({ problem: "repeated_column", value: rivals.join(", ") })
    : readRows(table);
}
