import { hash } from "node:crypto";

/** The same UUID for the same names, so that a restart recognises what it already added. */
export const stableId = (...names: (string | number)[]) =>
  hash("sha256", names.join("/")).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");

/** Counts round the list as often as it takes. */
export function cycle<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error("The demo data has nothing to choose from.");
  return item;
}
