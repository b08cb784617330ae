import { z } from "zod";

export const venueSchema = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string(),
  address: z.string(),
  phone: z.string().default(""),
  logoUrl: z.string().default(""),
  primaryColor: z.string(),
  accentColor: z.string(),
  timezone: z.string(),
  active: z.boolean(),
});
export type Venue = z.infer<typeof venueSchema>;
