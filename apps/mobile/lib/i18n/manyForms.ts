export interface Texts {
  [key: string]: string | Texts;
}

/** French has a third plural, for round millions. After digits, it reads like the usual one. */
export function withManyForms(texts: Texts): Texts {
  const completed: Texts = {};
  for (const [key, text] of Object.entries(texts)) {
    completed[key] = typeof text === "string" ? text : withManyForms(text);
    if (key.endsWith("_other")) completed[key.replace(/_other$/, "_many")] = text;
  }
  return completed;
}
