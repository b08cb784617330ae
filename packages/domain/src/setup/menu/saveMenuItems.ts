import { countBy } from "es-toolkit/array/countBy";
import { partition } from "es-toolkit/array/partition";
import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { documentId } from "../../fields";
import { LIMITS } from "../../limits";
import { withPrice } from "../../menu/prices";
import type { MenuItem } from "../../model/menuItem";
import { editOf, mergeEdit } from "../mergeEdit";
import { fieldsOf, itemFields, itemKey, sectionSpeller, type ItemFields } from "./fields";
import { positioner } from "./positioner";

const changeSchema = z.object({ menuItemId: documentId.nullish(), ...editOf(itemFields) });
export type MenuChange = z.infer<typeof changeSchema>;

/** The change that turns an item, as its sender saw it, into `after`. With no item, it adds one. */
export const changeOf = (item: MenuItem | undefined, after: ItemFields) => ({
  menuItemId: item?.id,
  before: item ? fieldsOf(item) : {},
  after,
});

/** Whether a change could clash with another item. */
export const claimsAName = ({ menuItemId, before, after }: MenuChange) =>
  !menuItemId || (["tab", "section", "name"] as const).some((key) => before[key] !== after[key]);

const byKey = (items: MenuItem[]) => new Map(items.map((item) => [itemKey(item), item]));

/** Adds and edits items, all or none: one from a form, a section's, or a whole imported file's. */
export const saveMenuItems = defineCommand({
  type: "saveMenuItems",
  senders: ["manager"],
  fields: z.object({ changes: z.array(changeSchema).min(1).max(LIMITS.menuItemsPerVenue) }),

  rule({ items, newId }: { items: MenuItem[]; newId: () => string }, { changes }, { sender, now }) {
    const { venueId } = sender;
    if (!venueId) return refuse("not_allowed");
    const [archived, listed] = partition(items, (item) => item.archived);
    const [archivedByKey, listedByKey] = [byKey(archived), byKey(listed)];
    const menu = new Map(listed.map((item) => [item.id, item]));
    const saved = new Map<string, MenuItem>();
    const positionIn = positioner(listed);
    const editedIds = new Set(changes.map(({ menuItemId }) => menuItemId));
    const spell = sectionSpeller(listed.filter(({ id }) => !editedIds.has(id)));

    // A removed item that comes back keeps its id, so its sales stay under one line.
    const added = (fields: ItemFields) => {
      const earlier = archivedByKey.get(itemKey(fields));
      const item = earlier ?? { ...fields, id: newId(), venueId, pastPrices: [] };
      return { ...item, archived: false };
    };

    for (const change of changes) {
      const { menuItemId, after } = change;
      // An item that is new to its sender may just have been added by someone else.
      const current = menuItemId ? menu.get(menuItemId) : listedByKey.get(itemKey(after));
      if (menuItemId && !current) return refuse("not_found");
      const fields = current ? mergeEdit(fieldsOf(current), change) : after;
      if (!fields) return refuse(menuItemId ? "edited_elsewhere" : "item_exists");

      const { priceCents, ...rest } = { ...fields, section: spell(fields) };
      const position = positionIn(rest, current);
      const item = withPrice({ ...(current ?? added(after)), ...rest, position }, priceCents, now);
      if (saved.has(item.id)) return refuse("item_exists");
      saved.set(item.id, item);
      menu.set(item.id, item);
    }

    if (menu.size > LIMITS.menuItemsPerVenue) return refuse("too_many_items");
    const uses = countBy([...menu.values()], itemKey);
    const written = [...saved.values()];
    if (written.some((item) => uses[itemKey(item)] !== 1)) return refuse("item_exists");
    return accept(written.map((item) => save("menuItems", item)));
  },
});
