import { z } from "zod";
import { LIMITS } from "./limits";

/** Safe as a Firestore path segment. No underscore, which joins ids in a lock's name. */
export const documentId = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,127}$/);

export const amountCents = z.int().min(0).max(LIMITS.amountCents);

const LAST_STORABLE_MILLISECOND = Date.UTC(9999, 11, 31);
export const epochMilliseconds = z.int().min(0).max(LAST_STORABLE_MILLISECOND);

const timestamp = z.custom<{ toMillis(): number }>(
  (value) => typeof value === "object" && value !== null && "toMillis" in value,
);

/** A stored time: a timestamp in Firestore, epoch milliseconds everywhere else. */
export const instant = z.union([z.number(), timestamp.transform((value) => value.toMillis())]);

/** Typed text. Accents are composed first, so they count and compare as one character. */
export const text = (maxLength: number) => z.string().normalize().trim().max(maxLength);

/** The callable protocol sends `undefined` as `null`, so an optional field takes either. */
export const orDefault = <Schema extends z.ZodType>(schema: Schema, fallback: z.output<Schema>) =>
  schema.nullish().transform((value) => value ?? fallback);
