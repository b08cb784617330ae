import { z } from "zod";
import { amountCents } from "../../fields";
import { LIMITS } from "../../limits";
import { menuTabSchema } from "../../model/menuItem";
import { typedAmount } from "../../money";
import { nameKey, shortName } from "../names";

export const sectionFields = z.object({
  tab: menuTabSchema,
  section: shortName(LIMITS.nameLength),
});
export type SectionFields = z.infer<typeof sectionFields>;

export const itemFields = sectionFields.extend({
  name: shortName(LIMITS.nameLength),
  priceCents: amountCents,
  available: z.boolean(),
});
export type ItemFields = z.infer<typeof itemFields>;

export const itemForm = itemFields.extend({ priceCents: typedAmount });

export const fieldsOf = ({ tab, section, name, priceCents, available }: ItemFields) => ({
  tab,
  section,
  name,
  priceCents,
  available,
});

const sectionKey = ({ tab, section }: SectionFields) => `${tab}\n${nameKey(section)}`;

/** A name is unique within its section: vodka may be both a bottle and a shot. */
export const itemKey = (item: SectionFields & { name: string }) =>
  `${sectionKey(item)}\n${nameKey(item.name)}`;

/** Spells a section as the first of these does, so that "beer" opens no section beside "Beer". */
export function sectionSpeller(known: SectionFields[]) {
  const spellings = new Map(known.map((one) => [sectionKey(one), one.section] as const).reverse());
  return (typed: SectionFields) => spellings.get(sectionKey(typed)) ?? typed.section;
}
