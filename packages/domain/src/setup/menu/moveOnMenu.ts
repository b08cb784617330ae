import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { documentId } from "../../fields";
import { menuSections } from "../../menu/sections";
import type { MenuItem } from "../../model/menuItem";
import { STEP } from "./positioner";

function shifted<Entry>(list: Entry[], isMoved: (entry: Entry) => boolean, step: number) {
  const from = list.findIndex(isMoved);
  if (from < 0) return list;
  const result = [...list];
  result.splice(Math.max(0, from + step), 0, ...result.splice(from, 1));
  return result;
}

/** Deals the items' own positions out again in their new order, so that few of them change. */
function repositioned(ordered: MenuItem[]) {
  const positions = ordered.map(({ position }) => position).sort((a, b) => a - b);
  let position = -Infinity;
  return ordered.flatMap((item, index) => {
    position = Math.max(position + STEP, positions[index] ?? 0);
    return position === item.position ? [] : [save("menuItems", { ...item, position })];
  });
}

/** A step from wherever the item is by now, so two managers' moves both count. */
export const moveOnMenu = defineCommand({
  type: "moveOnMenu",
  senders: ["manager"],
  fields: z.object({
    menuItemId: documentId,
    /** The item within its section, or its whole section within the tab. */
    scope: z.enum(["item", "section"]),
    direction: z.enum(["up", "down"]),
  }),

  rule({ items }: { items: MenuItem[] }, { menuItemId, scope, direction }) {
    const isMoved = ({ id }: MenuItem) => id === menuItemId;
    const item = items.find(isMoved);
    if (!item || item.archived) return refuse("not_found");

    const step = direction === "up" ? -1 : 1;
    const sections = menuSections(items, item.tab).map((section) => section.items);
    const ordered =
      scope === "section"
        ? shifted(sections, (section) => section.some(isMoved), step)
        : sections.map((section) => shifted(section, isMoved, step));
    return accept(repositioned(ordered.flat()));
  },
});
