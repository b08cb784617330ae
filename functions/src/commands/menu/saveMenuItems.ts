import { randomUUID } from "node:crypto";
import { LIMITS } from "@banquette/domain/limits";
import {
  claimsAName,
  saveMenuItems,
  type MenuChange,
} from "@banquette/domain/setup/menu/saveMenuItems";
import type { Caller } from "../../runner/caller";
import { handle } from "../../runner/handler";
import { atVenueOf } from "../../store/filters";
import type { Reader } from "../../store/reader";
import { readMenu, readSection } from "./readMenu";

/** As little of the menu as the changes could clash with. */
async function readAffected(reader: Reader, changes: MenuChange[], caller: Caller) {
  const ids = changes.flatMap(({ menuItemId }) => menuItemId ?? []);
  if (!changes.some(claimsAName)) return reader.getMany("menuItems", ids);

  const [added] = changes.length === 1 && ids.length === 0 ? changes : [];
  if (added) {
    const [section, stored] = await Promise.all([
      readSection(reader, added.after, caller),
      reader.count("menuItems", [atVenueOf(caller)]),
    ]);
    const joinsASection = section.some((item) => !item.archived);
    if (joinsASection && stored < LIMITS.menuItemsPerVenue) return section;
  }
  return readMenu(reader, ids, caller);
}

export const saveMenuItemsHandler = handle(saveMenuItems, {
  // Two imports of one file must not both find its items missing.
  transactional: true,
  read: async (reader, { changes }, { caller }) => ({
    items: await readAffected(reader, changes, caller),
    newId: randomUUID,
  }),
});
