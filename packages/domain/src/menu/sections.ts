import type { MenuItem, MenuTab } from "../model/menuItem";

/** A tab of the menu as it is read: each section stands where its first item does. */
export function menuSections(items: MenuItem[], tab: MenuTab) {
  const listed = items.filter((item) => item.tab === tab && !item.archived);
  listed.sort((a, b) => a.position - b.position || a.name.localeCompare(b.name));

  const sections = new Map<string, MenuItem[]>();
  for (const item of listed) {
    if (!sections.has(item.section)) sections.set(item.section, []);
    sections.get(item.section)?.push(item);
  }
  return [...sections].map(([section, items]) => ({ section, items }));
}
