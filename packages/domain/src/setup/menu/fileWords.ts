import type { MenuTab } from "../../model/menuItem";
import { nameKey } from "../names";

export const COLUMNS = ["tab", "section", "name", "price", "available"] as const;
export type Column = (typeof COLUMNS)[number];

const DECORATION = /[^a-z0-9]+|\b(?:(?:en|in) )?(?:euros?|eur|ttc)\b|\b(?:en|in) €/g;

/** "Prix TTC (€)" is "prix". */
const bare = (cell: string) => nameKey(cell.replaceAll("_", " ")).replace(DECORATION, "");

function vocabulary<Meaning>(entries: [Meaning, string][]) {
  const meanings = new Map(
    entries.flatMap(([meaning, words]) => words.split(",").map((word) => [bare(word), meaning])),
  );
  return (cell: string) => meanings.get(bare(cell));
}

export const columnNamed = vocabulary<Column>([
  ["tab", "tab, menu, menu tab, onglet, carte"],
  ["section", "section, category, group, rubrique, catégorie, famille"],
  ["name", "name, item, item name, product, product name, drink"],
  ["name", "nom, article, produit, nom du produit, boisson, désignation, libellé"],
  ["price", "price, unit price, selling price, prix, prix unitaire, prix de vente, tarif"],
  ["available", "available, availability, in stock, disponible, disponibilité, dispo, en stock"],
]);

export const tabNamed = vocabulary<MenuTab>([
  ["vip", "VIP, VIP menu, menu VIP, carte VIP"],
  ["central", "central, central bar, bar central, bar"],
]);

export const availabilityNamed = vocabulary([
  [true, "yes, y, true, 1, available, in stock, oui, o, vrai, disponible, dispo, en stock"],
  [false, "no, n, false, 0, unavailable, sold out, out of stock"],
  [false, "non, faux, indisponible, épuisé, rupture"],
]);

const meansTotal = vocabulary([
  [true, "total, totals, subtotal, grand total, sum, sous-total, total général, totaux, somme"],
]);

/** A row that adds up those above it has no other word than "Total". */
export function isTotal(cells: string[]) {
  const words = cells.filter((cell) => /[a-z]/.test(bare(cell)));
  return words.length > 0 && words.every(meansTotal);
}
