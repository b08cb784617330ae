import { z } from "zod";
import { newPassword } from "../../account/contact";
import { accept, refuse, save, type Write } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { documentId } from "../../fields";
import type { Documents } from "../../model/collections";
import type { Profile } from "../../model/profile";
import { signedOut } from "./member";

interface Reset {
  member: Profile;
  login: Documents["staffLogins"];
  passwordHash: string;
  /** Forgets the wrong guesses that usually come before a reset. */
  unthrottle: Write;
}

export const resetWrites = ({ member, login, passwordHash, unthrottle }: Reset) => [
  save("profiles", signedOut(member)),
  save("staffLogins", { ...login, passwordHash }),
  unthrottle,
];

export const resetStaffPassword = defineCommand({
  type: "resetStaffPassword",
  senders: ["manager"],
  fields: z.object({ userId: documentId, password: newPassword }),

  rule: (reset: Reset | null) => (reset ? accept(resetWrites(reset)) : refuse("not_found")),
});
