import { z } from "zod";
import { instant } from "../fields";

export const menuTabSchema = z.enum(["vip", "central"]);
export type MenuTab = z.infer<typeof menuTabSchema>;

export const menuItemSchema = z.object({
  id: z.string(),
  venueId: z.string(),
  tab: menuTabSchema,
  section: z.string(),
  name: z.string(),
  priceCents: z.int(),
  available: z.boolean(),
  /** Orders the menu. A section stands where its first item does. */
  position: z.number().default(0),
  /** Earlier prices, which an offline phone may still be quoting. */
  pastPrices: z.array(z.object({ priceCents: z.int(), replacedAt: instant })).default([]),
  /** Never deleted: an offline phone may still refer to it. */
  archived: z.boolean().default(false),
});
export type MenuItem = z.infer<typeof menuItemSchema>;
