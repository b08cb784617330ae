import { z } from "zod";
import { text } from "../fields";
import { LIMITS } from "../limits";

/** What a guest decides about their booking, in the form and on the server. */
export const partySchema = z.object({
  partySize: z.int().min(1).max(LIMITS.seatsPerTable),
  request: text(LIMITS.requestLength),
});
export type Party = z.infer<typeof partySchema>;
