import { z } from "zod";
import { instant } from "../fields";
import { staffRoleSchema } from "./profile";

export const shiftSchema = z.object({
  id: z.string(),
  venueId: z.string(),
  eventId: z.string(),
  staffId: z.string(),
  role: staffRoleSchema,
  nickname: z.string(),
  createdAt: instant,
  endedAt: instant.nullable().default(null),
});
export type Shift = z.infer<typeof shiftSchema>;
