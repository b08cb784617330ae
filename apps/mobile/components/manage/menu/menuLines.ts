import { menuSections } from "@banquette/domain/menu/sections";
import type { MenuItem, MenuTab } from "@banquette/domain/model/menuItem";
import { textMatcher } from "@banquette/domain/search";

/** A row of the editor: an item, or the heading of the section that starts with that item. */
export interface MenuLine {
  id: string;
  scope: "item" | "section";
  item: MenuItem;
  isFirst: boolean;
  isLast: boolean;
}

export function menuLines(items: MenuItem[], tab: MenuTab, query: string): MenuLine[] {
  const matches = textMatcher(query);
  const lineOf = (scope: MenuLine["scope"], item: MenuItem, index: number, count: number) => ({
    id: `${scope}/${scope === "item" ? item.id : item.section}`,
    scope,
    item,
    isFirst: index === 0,
    isLast: index === count - 1,
  });

  return menuSections(items, tab).flatMap((section, sectionIndex, sections) => {
    const lines = section.items
      .map((item, index) => lineOf("item", item, index, section.items.length))
      .filter(({ item }) => query === "" || matches(`${item.section} ${item.name}`));
    const [first] = lines;
    return first ? [lineOf("section", first.item, sectionIndex, sections.length), ...lines] : [];
  });
}
