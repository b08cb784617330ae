import { z } from "zod";
import { instant } from "../fields";

export const noticeSchema = z.object({
  id: z.string(),
  guestId: z.string(),
  readAt: instant.nullable(),
});
