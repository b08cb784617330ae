import { moveOnMenu } from "@banquette/domain/setup/menu/moveOnMenu";
import { handle } from "../../runner/handler";
import { readMenu } from "./readMenu";

export const moveOnMenuHandler = handle(moveOnMenu, {
  // The new positions rely on those of the items that stay put.
  transactional: true,
  read: async (reader, { menuItemId }, { caller }) => ({
    items: await readMenu(reader, [menuItemId], caller),
  }),
});
