import type { Refusal } from "../commands/decision";

/** The answer of the `exportData` callable: the text of a file, ready to hand to its owner. */
export type DataExport = { ok: true; json: string } | Refusal<"not_allowed">;
