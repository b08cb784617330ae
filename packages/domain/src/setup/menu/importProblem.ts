type FileProblem =
  | "too_big"
  | "workbook"
  | "not_utf8"
  | "unreadable"
  | "no_header"
  | "no_name_column"
  | "no_price_column"
  | "repeated_column"
  | "no_rows"
  | "too_many_items";

type RowProblem =
  | "stray_quote"
  | "extra_cells"
  | "name_empty"
  | "too_long"
  | `price_${"empty" | "not_an_amount" | "ambiguous" | "split" | "too_large"}`
  | "unknown_tab"
  | "unknown_availability"
  | "repeated_item"
  | "which_item";

/** Why an import cannot go ahead, as a code that the app words. */
export interface ImportProblem {
  problem: FileProblem | RowProblem;
  row?: number;
  /** The text at fault. */
  value?: string;
  /** Where a repeated item came first. */
  firstRow?: number;
}
