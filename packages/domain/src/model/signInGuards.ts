import { z } from "zod";
import { instant } from "../fields";

/** Keyed by a digest of the address, and read by the server alone. */
export const signInCodeSchema = z.object({
  id: z.string(),
  codeHash: z.string(),
  triesLeft: z.int(),
  expiresAt: instant,
});

/** Attempts counted until `expiresAt`, keyed by a digest of whoever is being counted. */
export const throttleSchema = z.object({
  id: z.string(),
  attempts: z.int(),
  expiresAt: instant,
});
