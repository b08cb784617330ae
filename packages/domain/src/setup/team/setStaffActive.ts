import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { documentId } from "../../fields";
import { keepsAManager, signedOut, type TeamState } from "./member";

export const setStaffActive = defineCommand({
  type: "setStaffActive",
  senders: ["manager"],
  fields: z.object({ userId: documentId, active: z.boolean() }),

  rule({ member, team }: TeamState, { active }) {
    if (!member?.venueId) return refuse("not_found");
    const changed = { ...(active ? member : signedOut(member)), active };
    if (!keepsAManager(team, changed)) return refuse("last_manager");
    return accept([save("profiles", changed)]);
  },
});
