import { z } from "zod";

export const tableCategorySchema = z.enum(["standard", "vip", "carre"]);
export type TableCategory = z.infer<typeof tableCategorySchema>;

/** `x` and `y` place the table's centre, in metres to the right and down. */
export const tableSchema = z.object({
  id: z.string(),
  venueId: z.string(),
  label: z.string(),
  seats: z.int(),
  category: tableCategorySchema,
  minSpendCents: z.int(),
  x: z.number(),
  y: z.number(),
  /** Never deleted: an offline phone may still refer to it. */
  archived: z.boolean().default(false),
});
export type Table = z.infer<typeof tableSchema>;

const labelOrder = new Intl.Collator("en", { numeric: true });

/** As people count: T2 comes before T10. */
export const byLabel = (a: { label: string }, b: { label: string }) =>
  labelOrder.compare(a.label, b.label);

export const areaKindSchema = z.enum(["dj", "dance_floor", "bar", "entrance", "other"]);
export type AreaKind = z.infer<typeof areaKindSchema>;

/** A labelled rectangle on the plan, placed by its centre like a table. */
export const areaSchema = z.object({
  id: z.string(),
  venueId: z.string(),
  label: z.string(),
  kind: areaKindSchema,
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});
export type Area = z.infer<typeof areaSchema>;

/** Anything that stands on the plan. */
export type Piece = Table | Area;

export const isTable = (piece: Piece): piece is Table => "category" in piece;
