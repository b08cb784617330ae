import { columnNamed } from "./fileWords";
import type { FoundTable } from "./findTable";
import type { ImportProblem } from "./importProblem";

const WHOLE_EUROS = /^\D*\d+$/;
const CENTS = /^\d{1,2} ?(€|eur(os?)?)?$/i;
const STARTS_WITH_DIGIT = /^\d/;
const TITLE_OF_PROSE = /\b(note|comment|remar[kq]|descri|d[ée]tail|info|observation)/i;

/** Going by its title, then by what most of the priced rows put in it. */
function isTextBesidePrice({ header, rows }: FoundTable, priceIndex: number) {
  const title = header[priceIndex + 1] ?? "";
  // Cents that land in any other known column are a problem of their own there.
  if (columnNamed(title)) return columnNamed(title) === "section";
  if (TITLE_OF_PROSE.test(title)) return true;
  const neighbours = rows
    .filter(({ cells }) => cells[priceIndex])
    .map(({ cells }) => cells[priceIndex + 1])
    .filter((cell) => cell !== "");
  // A row that stops at its price counts against: in such a file, a split row looks complete.
  const figures = neighbours.filter((cell) => /\d/.test(cell ?? ""));
  return figures.length * 2 <= neighbours.length;
}

/** An unquoted delimiter splits a cell in two, and `12,50` would pass for twelve euros. */
export function splitCellFinder(table: FoundTable, priceIndex: number) {
  const { header, delimiter } = table;
  const besideText = isTextBesidePrice(table, priceIndex);

  return (row: number, cells: string[]): ImportProblem | null => {
    if (cells.slice(header.length).some(Boolean)) return { problem: "extra_cells", row };
    const [price = "", next = ""] = cells.slice(priceIndex);
    if (delimiter !== "," || !WHOLE_EUROS.test(price) || !STARTS_WITH_DIGIT.test(next)) return null;
    const fitsHeader = cells.length === header.length && !!header[priceIndex + 1];
    if (!fitsHeader) return { problem: "extra_cells", row };
    const isSplit = besideText && CENTS.test(next);
    return isSplit ? { problem: "price_split", row, value: `${price},${next}` } : null;
  };
}
