import { z } from "zod";
import { instant } from "../fields";
import { bookingRecordSchema } from "./bookingRecord";
import { revisionSchema } from "./revision";

export const orderStatusSchema = z.enum(["new", "preparing", "ready", "served"]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

const orderLineSchema = z.object({
  menuItemId: z.string(),
  name: z.string(),
  qty: z.int(),
  /** How many of them later voids took back, so that the bar does not pour those. */
  voidedQty: z.int().default(0),
  priceCents: z.int(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderSchema = bookingRecordSchema.extend({
  ...revisionSchema.shape,
  /** Only a sale reaches the bar. Voids and comps are negative. */
  kind: z.enum(["sale", "void", "comp", "shortfall", "kept_deposit"]).default("sale"),
  tableLabel: z.string(),
  lines: z.array(orderLineSchema),
  /** A line for the bar, such as "no ice". */
  note: z.string(),
  totalCents: z.int(),
  status: orderStatusSchema,
  paid: z.boolean(),
  /** Its place among the booking's orders, by arrival at the server. */
  sequence: z.int(),
  createdBy: z.string(),
  /** The waiter's nickname; empty when the guest ordered. */
  nickname: z.string(),
  conflict: z.string().nullable(),
  /** Later than `createdAt` when the order waited on an offline phone. */
  receivedAt: instant,
  statusChangedAt: instant,
});
export type Order = z.infer<typeof orderSchema>;
