import { z } from "zod";
import { amountCents } from "../../fields";
import { LIMITS } from "../../limits";
import { areaKindSchema, tableCategorySchema } from "../../model/floor";
import { typedAmount } from "../../money";
import { shortName } from "../names";

export const PLAN_LIMITS = {
  areasPerVenue: 100,
  tableLabelLength: 12,
  areaLabelLength: 30,
  shortestSideMetres: 1,
  longestSideMetres: 100,
  reachMetres: 1_000,
} as const;

const coordinate = z.number().min(-PLAN_LIMITS.reachMetres).max(PLAN_LIMITS.reachMetres);
export const spotFields = z.object({ x: coordinate, y: coordinate });
export type Spot = z.infer<typeof spotFields>;

export const tableFields = z.object({
  label: shortName(PLAN_LIMITS.tableLabelLength),
  seats: z.int().min(1).max(LIMITS.seatsPerTable),
  category: tableCategorySchema,
  minSpendCents: amountCents,
});
export const tableForm = tableFields.extend({ minSpendCents: typedAmount });

const side = z.custom<number>(
  (metres) =>
    typeof metres === "number" &&
    metres >= PLAN_LIMITS.shortestSideMetres &&
    metres <= PLAN_LIMITS.longestSideMetres,
  { params: { problem: "area_side" } },
);
const typedSide = z
  .string()
  .transform((typed) => Number(typed.replace(",", ".")))
  .pipe(side);

export const areaFields = z.object({
  label: shortName(PLAN_LIMITS.areaLabelLength),
  kind: areaKindSchema,
  width: side,
  height: side,
});
export const areaForm = areaFields.extend({ width: typedSide, height: typedSide });
