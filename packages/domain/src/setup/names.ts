import { text } from "../fields";
import { fold } from "../search";

export const oneLine = (typed: string) => typed.replace(/\s+/g, " ").trim();

/** What a table, an area, a section or an item is called. */
export const shortName = (maxLength: number) => text(maxLength).overwrite(oneLine).min(1);

/** Names that staff would say the same way have the same key. */
export const nameKey = (name: string) => oneLine(fold(name));
