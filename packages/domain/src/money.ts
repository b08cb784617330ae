import { z } from "zod";
import { LIMITS } from "./limits";

type AmountProblem = "empty" | "not_an_amount" | "ambiguous" | "too_large";
type ParsedAmount = { ok: true; cents: number } | { ok: false; problem: AmountProblem };

const CURRENCY = /^(?:€|eur)\s*|\s*(?:€|euros?|eur)$/gi;
const AMOUNT = /^(\d*|[1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:([.,€])(\d{0,2}|-))?$/;
/** A thousand in one country, and one euro in the next. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads euros as people type them in English, French or German, straight to cents. */
export function parseAmount(typed: string): ParsedAmount {
  const plain = typed.normalize("NFKC").trim().replace(CURRENCY, "");
  if (plain === "") return { ok: false, problem: "empty" };
  if (AMBIGUOUS.test(plain)) return { ok: false, problem: "ambiguous" };

  const [matched, euros = "", groupMark, decimalMark, fraction = ""] = AMOUNT.exec(plain) ?? [];
  if (!matched || !/\d/.test(plain) || (groupMark && groupMark === decimalMark)) {
    return { ok: false, problem: "not_an_amount" };
  }
  const cents = Number(euros.replace(/\D/g, "") + fraction.replace("-", "").padEnd(2, "0"));
  return cents > LIMITS.amountCents ? { ok: false, problem: "too_large" } : { ok: true, cents };
}

/** A form field that is typed in euros and comes out in cents. */
export const typedAmount = z.string().transform((typed, context) => {
  const amount = parseAmount(typed);
  if (amount.ok) return amount.cents;
  context.addIssue({ code: "custom", params: { problem: amount.problem } });
  return z.NEVER;
});

/** Shares that add up to the cent: the first ones carry the remainder. */
export function splitEvenly(cents: number, people: number): number[] {
  const share = Math.floor(cents / people);
  return Array.from({ length: people }, (_, index) => share + (index < cents % people ? 1 : 0));
}
