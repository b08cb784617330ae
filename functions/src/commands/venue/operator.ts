import { randomBytes, randomUUID } from "node:crypto";
import { save } from "@banquette/domain/commands/decision";
import { mayActAs } from "@banquette/domain/model/profile";
import { venueSchema, type Venue } from "@banquette/domain/model/venue";
import { accountWrites } from "@banquette/domain/setup/team/createStaff";
import { generatePassword } from "@banquette/domain/setup/team/credentials";
import { resetWrites } from "@banquette/domain/setup/team/resetStaffPassword";
import type { Firestore } from "firebase-admin/firestore";
import { hashSecret } from "../../signIn/secrets";
import { commit } from "../../store/commit";
import { readSignIn } from "../team/reads";

// What no account in the app may do. Each resolves to the manager's new password.

const UNBRANDED = { address: "", primaryColor: "#F44A22", accentColor: "#F44A22" };

/** Makes a venue that guests cannot see yet, with its first manager. */
export async function openVenue(
  db: Firestore,
  details: Pick<Venue, "name" | "city" | "timezone">,
  manager: { displayName: string; login: string },
) {
  const venue = venueSchema.parse({ ...UNBRANDED, ...details, id: randomUUID(), active: false });
  const password = generatePassword(randomBytes);
  const account = accountWrites({
    ...manager,
    id: randomUUID(),
    venueId: venue.id,
    roles: ["manager"],
    passwordHash: await hashSecret(password),
  });
  return commit(db, async (reader) => {
    if (await reader.get("staffLogins", manager.login)) {
      throw new Error(`The identifier ${manager.login} is taken. Nothing was created.`);
    }
    return { result: password, writes: [save("venues", venue), ...account] };
  });
}

export async function resetManager(db: Firestore, login: string) {
  const password = generatePassword(randomBytes);
  const passwordHash = await hashSecret(password);
  return commit(db, async (reader) => {
    const account = await reader.get("staffLogins", login);
    const signIn = await readSignIn(reader, account?.userId);
    if (!signIn?.member.active || !mayActAs(signIn.member, "manager")) {
      throw new Error(`No active manager signs in as ${login}. Nothing was changed.`);
    }
    return { result: password, writes: resetWrites({ ...signIn, passwordHash }) };
  });
}
