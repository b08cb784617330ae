import { newPassword } from "../../account/contact";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { profileSchema } from "../../model/profile";
import { newIdentifier } from "./credentials";
import { mainRole, memberDetails, type MemberDetails } from "./member";

interface NewAccount extends MemberDetails {
  id: string;
  venueId: string | null;
  login: string;
  passwordHash: string;
}

export function accountWrites({
  id,
  venueId,
  displayName,
  roles,
  login,
  passwordHash,
}: NewAccount) {
  const profile = { id, userId: id, venueId, displayName, roles, staffLogin: login };
  return [
    save("profiles", profileSchema.parse({ ...profile, role: mainRole(roles) })),
    save("staffLogins", { id: login, userId: id, passwordHash }),
  ];
}

interface State {
  taken: boolean;
  passwordHash: string | null;
}

export const createStaff = defineCommand({
  type: "createStaff",
  senders: ["manager"],
  fields: memberDetails.extend({ login: newIdentifier, password: newPassword }),

  rule({ taken, passwordHash }: State, command, { sender }) {
    if (taken) return refuse("login_taken");
    if (!passwordHash) return refuse("not_allowed");
    return accept(accountWrites({ ...command, venueId: sender.venueId, passwordHash }));
  },
});
