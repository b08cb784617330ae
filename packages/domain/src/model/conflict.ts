import { z } from "zod";
import { instant } from "../fields";

/** Something that happened in the room although a rule was against it. Its id is the command's. */
export const conflictSchema = z.object({
  id: z.string(),
  venueId: z.string(),
  eventId: z.string().nullable(),
  bookingId: z.string().nullable(),
  tableLabel: z.string().nullable(),
  senderId: z.string(),
  nickname: z.string(),
  command: z.looseObject({ type: z.string() }),
  reason: z.string(),
  /** False when it could only be filed, and changed no booking or bill. */
  applied: z.boolean(),
  createdAt: instant,
  settledAt: instant.nullable(),
  settledBy: z.string().nullable(),
});
export type Conflict = z.infer<typeof conflictSchema>;
