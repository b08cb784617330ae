import Papa from "papaparse";

type Cell = string | number | { cents: number };
export type DecimalMark = "." | ",";

/** Without it, Excel reads UTF-8 as the local code page. */
const BYTE_ORDER_MARK = "\uFEFF";

/** Leading apostrophes count too, so that taking one off always gives the text back. */
const READ_AS_FORMULA = /^'*[=+\-@\t\r]/;

const escapeFormula = (text: string) => (READ_AS_FORMULA.test(text) ? `'${text}` : text);

/** The text of a cell that `toCsv` wrote. */
export const unescapeFormula = (cell: string) =>
  cell.startsWith("'") && READ_AS_FORMULA.test(cell) ? cell.slice(1) : cell;

/** A file that Excel opens with a double click: numbers stay numbers, and text never runs. */
export function toCsv(rows: Cell[][], decimalMark: DecimalMark): string {
  function write(cell: Cell) {
    if (typeof cell === "string") return escapeFormula(cell);
    const figure = typeof cell === "number" ? String(cell) : (cell.cents / 100).toFixed(2);
    return figure.replace(".", decimalMark);
  }
  const cells = rows.map((row) => row.map(write));
  return BYTE_ORDER_MARK + Papa.unparse(cells, { delimiter: decimalMark === "," ? ";" : "," });
}
