import { z } from "zod";
import { instant } from "../fields";

/** One person through the door. All staff read this log, so it has no code, name or phone. */
export const entrySchema = z.object({
  id: z.string(),
  venueId: z.string(),
  eventId: z.string(),
  bookingId: z.string(),
  staffId: z.string(),
  nickname: z.string(),
  /** Someone who had stepped out. It uses none of the party's places. */
  reentry: z.boolean(),
  conflict: z.string().nullable(),
  createdAt: instant,
  undoneAt: instant.nullable(),
});
export type Entry = z.infer<typeof entrySchema>;
