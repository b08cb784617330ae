import Papa from "papaparse";
import { unescapeFormula } from "../../csv";
import { parseAmount } from "../../money";
import { oneLine } from "../names";
import { columnNamed, isTotal } from "./fileWords";
import type { ImportProblem } from "./importProblem";

const DELIMITERS = ["\t", ";", ",", "|"];
/** Room for a title, a logo and notes above the header. */
const ROWS_SEARCHED = 50;
const INVISIBLE = /[\u200B\u2060\uFEFF]/g;
const BLANK_OR_RULED = /^[-=_:`]*$/;

export interface FoundTable {
  delimiter: string;
  header: string[];
  /** Its items and headings, numbered as a spreadsheet shows them. */
  rows: { row: number; cells: string[] }[];
}

const clean = (cell: string) => unescapeFormula(oneLine(cell.replace(INVISIBLE, "").normalize()));

function split(text: string, delimiter: string, preview = 0) {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n", preview });
  return { delimiter, lines: data.map((cells) => cells.map(clean)), errors };
}

function isHeader(cells: string[]) {
  const columns = cells.map(columnNamed);
  return columns.includes("name") && columns.includes("price");
}

const isFiller = (cells: string[]) =>
  cells.every((cell) => BLANK_OR_RULED.test(cell)) || isHeader(cells) || isTotal(cells);

/** Two columns copied without their header. Never by commas, which would split "Rosé 12,50". */
function isNamesAndPrices({ delimiter, lines }: ReturnType<typeof split>) {
  const [, price = "", ...others] = lines.find((cells) => cells.some(Boolean)) ?? [];
  return delimiter !== "," && parseAmount(price).ok && !others.some(Boolean);
}

/** The delimiter is the one that gives a header: counting them is misled by decimal commas. */
export function findTable(typed: string): FoundTable | ImportProblem {
  const text = typed.replace(/\r\n?/g, "\n");
  const openings = DELIMITERS.map((delimiter) => split(text, delimiter, ROWS_SEARCHED));
  const opening =
    openings.find(({ lines }) => lines.some(isHeader)) ?? openings.find(isNamesAndPrices);
  if (!opening) {
    const named = openings.flatMap(({ lines }) => lines.flat().map(columnNamed));
    if (named.includes("name") === named.includes("price")) return { problem: "no_header" };
    return { problem: named.includes("name") ? "no_price_column" : "no_name_column" };
  }

  const { delimiter, lines, errors } = split(text, opening.delimiter);
  if (errors[0]) return { problem: "stray_quote", row: (errors[0].row ?? 0) + 1 };
  const headerIndex = opening.lines.findIndex(isHeader);
  return {
    delimiter,
    header: lines[headerIndex] ?? ["name", "price"],
    rows: lines
      .map((cells, index) => ({ row: index + 1, cells }))
      .slice(headerIndex + 1)
      .filter(({ cells }) => !isFiller(cells)),
  };
}
