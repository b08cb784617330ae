const NOTES = [500, 1_000, 2_000, 5_000, 10_000, 20_000];

/** What a guest is likely to hand over: the amount, rounded up to each banknote. */
export function likelyCash(owedCents: number) {
  const rounded = NOTES.map((note) => Math.ceil(owedCents / note) * note);
  return [...new Set([owedCents, ...rounded])].sort((a, b) => a - b).slice(0, 4);
}
