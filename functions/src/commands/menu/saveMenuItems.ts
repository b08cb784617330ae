import { randomUUID } from "node:crypto";
import { claimsAName, saveMenuItems } from "@banquette/domain/setup/menu/saveMenuItems";
import { handle } from "../../runner/handler";
import { readMenu } from "./readMenu";

export const saveMenuItemsHandler = handle(saveMenuItems, {
  // Two imports of one file must not both find its items missing.
  transactional: true,

  async read(reader, { changes }, { caller }) {
    const ids = changes.flatMap(({ menuItemId }) => menuItemId ?? []);
    const items = await (changes.some(claimsAName)
      ? readMenu(reader, ids, caller)
      : reader.getMany("menuItems", ids));
    return { items, newId: randomUUID };
  },
});
