import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { documentId } from "../../fields";
import { editOf, mergeEdit } from "../mergeEdit";
import { keepsAManager, mainRole, memberDetails, rolesOf, type TeamState } from "./member";

export const editStaff = defineCommand({
  type: "editStaff",
  senders: ["manager"],
  fields: z.object({ userId: documentId, ...editOf(memberDetails) }),

  rule({ member, team }: TeamState, edit) {
    if (!member?.venueId) return refuse("not_found");
    const merged = mergeEdit({ ...member, roles: rolesOf(member) }, edit);
    if (!merged) return refuse("edited_elsewhere");
    const edited = { ...merged, role: mainRole(merged.roles) };
    if (!keepsAManager(team, edited)) return refuse("last_manager");
    return accept([save("profiles", edited)]);
  },
});
