import { groupBy } from "es-toolkit/array/groupBy";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { LIMITS } from "../../limits";
import type { MenuItem } from "../../model/menuItem";
import { nameKey } from "../names";
import { fieldsOf, itemKey, sectionSpeller, type ItemFields, type SectionFields } from "./fields";
import type { MenuFile, MenuRow } from "./readMenuFile";

export interface ImportLine {
  row: number;
  outcome: "added" | "updated" | "unchanged";
  /** The item that the row stands for, if the menu has it already. */
  item: MenuItem | undefined;
  after: ItemFields;
}

type PlacedRow = MenuRow & Pick<MenuItem, "tab">;

/** Finds the items that a row could mean. */
function matcher(menu: MenuItem[], rows: PlacedRow[]) {
  const nameInTab = ({ tab, name }: PlacedRow | MenuItem) => `${tab}\n${nameKey(name)}`;
  const keyOf = (row: PlacedRow) => itemKey({ ...row, section: row.section ?? "" });
  const inFile = new Set(rows.map(keyOf));
  const exact = groupBy(menu, itemKey);
  const unclaimed = groupBy(
    menu.filter((item) => !inFile.has(itemKey(item))),
    nameInTab,
  );
  const rowsNamed = groupBy(rows, nameInTab);

  return (row: PlacedRow) => {
    const namesakes = unclaimed[nameInTab(row)] ?? [];
    if (!row.section) return exact[keyOf(row)] ?? namesakes;
    // In another section at the same price, it has moved. At another price, it is another drink.
    const isAlone = namesakes.length === 1 && rowsNamed[nameInTab(row)]?.length === 1;
    const moved = namesakes.filter((item) => isAlone && item.priceCents === row.priceCents);
    return exact[keyOf(row)] ?? moved;
  };
}

/** What a file would do to the menu. `fallback` places the rows that name no tab or section. */
export function previewImport(file: MenuFile, items: MenuItem[], fallback: SectionFields) {
  const menu = items.filter((item) => !item.archived);
  const rows = file.rows.map((row) => ({ ...row, tab: row.tab ?? fallback.tab }));
  const match = matcher(menu, rows);
  const sectionOf = ({ tab, section = fallback.section }: PlacedRow) => ({ tab, section });
  const spell = sectionSpeller([...menu, ...rows.map(sectionOf)]);

  const lines = new Map<string, ImportLine>();
  const problems = [...file.problems];
  for (const placed of rows) {
    const { row, tab, name, priceCents } = placed;
    const [item, rival] = match(placed);
    const staysPut = item && (placed.section ?? item.section) === item.section;
    const section = staysPut ? item.section : spell(sectionOf(placed));
    const available = placed.available ?? item?.available ?? true;
    const after = { tab, section, name, priceCents, available };
    const outcome = !item ? "added" : isEqual(fieldsOf(item), after) ? "unchanged" : "updated";

    const firstRow = lines.get(itemKey(after))?.row;
    if (rival) problems.push({ problem: "which_item", row, value: name });
    else if (firstRow) problems.push({ problem: "repeated_item", row, value: name, firstRow });
    else lines.set(itemKey(after), { row, outcome, item, after });
  }

  const addedCount = [...lines.values()].filter(({ item }) => !item).length;
  if (menu.length + addedCount > LIMITS.menuItemsPerVenue) {
    problems.push({ problem: "too_many_items" });
  }
  return {
    lines: [...lines.values()],
    problems: problems.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)),
  };
}
