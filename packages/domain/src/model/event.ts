import { z } from "zod";
import { instant } from "../fields";
import type { Venue } from "./venue";

export const eventSchema = z.object({
  id: z.string(),
  venueId: z.string(),
  title: z.string(),
  description: z.string().default(""),
  startsAt: instant,
  endsAt: instant,
  address: z.string().default(""),
  coverUrl: z.string().default(""),
  status: z.enum(["draft", "published", "cancelled"]),
  /** Tables that guests cannot book for this night. */
  heldTableIds: z.array(z.string()).default([]),
  /** Minimum spends for this night, in cents by table id. */
  minSpendOverrides: z.record(z.string(), z.int()).default({}),
});
export type VenueEvent = z.infer<typeof eventSchema>;

export const addressOf = (event: VenueEvent, venue: Venue) => event.address || venue.address;
