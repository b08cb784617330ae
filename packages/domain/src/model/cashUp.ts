import { z } from "zod";
import { instant } from "../fields";

const tallySchema = z.object({
  floatCents: z.int(),
  /** What was recorded by this method, tips included. */
  takenCents: z.int(),
  countedCents: z.int(),
});
export type Tally = z.infer<typeof tallySchema>;

export const cashUpSchema = z.object({
  id: z.string(),
  venueId: z.string(),
  eventId: z.string(),
  /** Whose drawer it is. A manager may count it for someone who has left. */
  staffId: z.string(),
  senderId: z.string(),
  cash: tallySchema,
  card: tallySchema,
  createdAt: instant,
});
export type CashUp = z.infer<typeof cashUpSchema>;
