import { moveOnMenu } from "@banquette/domain/setup/menu/moveOnMenu";
import { handle } from "../../runner/handler";
import { readMenu, readSection } from "./readMenu";

export const moveOnMenuHandler = handle(moveOnMenu, {
  // The new positions rely on those of the items that stay put.
  transactional: true,

  async read(reader, { menuItemId, scope }, { caller }) {
    if (scope === "section") return { items: await readMenu(reader, [menuItemId], caller) };
    const item = await reader.get("menuItems", menuItemId);
    return { items: item ? await readSection(reader, item, caller) : [] };
  },
});
