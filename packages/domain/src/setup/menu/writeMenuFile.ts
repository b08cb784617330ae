import { toCsv, type DecimalMark } from "../../csv";
import type { Language } from "../../language";
import { menuSections } from "../../menu/sections";
import { menuTabSchema, type MenuItem } from "../../model/menuItem";

const WORDS = {
  en: {
    header: ["Tab", "Section", "Name", "Price", "Available"],
    tabs: { vip: "VIP", central: "Central bar" },
    yes: "Yes",
    no: "No",
  },
  fr: {
    header: ["Onglet", "Rubrique", "Nom", "Prix", "Disponible"],
    tabs: { vip: "VIP", central: "Bar central" },
    yes: "Oui",
    no: "Non",
  },
} satisfies Record<Language, object>;

/** The menu in its own order, as a file that `readMenuFile` reads back unchanged. */
export function writeMenuFile(items: MenuItem[], language: Language, decimalMark: DecimalMark) {
  const { header, tabs, yes, no } = WORDS[language];
  const rows = menuTabSchema.options
    .flatMap((tab) => menuSections(items, tab))
    .flatMap((section) => section.items)
    .map(({ tab, section, name, priceCents, available }) => [
      tabs[tab],
      section,
      name,
      { cents: priceCents },
      available ? yes : no,
    ]);
  return toCsv([header, ...rows], decimalMark);
}
