import path from "node:path";

export const fromRoot = (...parts: string[]) => path.join(import.meta.dirname, "../..", ...parts);

/** Everything that running locally leaves behind, ignored by git. */
export const local = (...parts: string[]) => fromRoot(".local", ...parts);
