import { z } from "zod";

export const mediaSchema = z.object({
  id: z.string(),
  venueId: z.string(),
});
