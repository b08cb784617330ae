import { z } from "zod";

/** A staff identifier as it is stored: unique across venues, whatever its case. */
export const staffIdentifier = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9][a-z0-9._-]{2,39}$/);

/** Keyed by identifier, and read by the server alone. */
export const staffLoginSchema = z.object({
  id: z.string(),
  userId: z.string(),
  passwordHash: z.string(),
});
