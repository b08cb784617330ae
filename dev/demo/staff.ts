import { save } from "@banquette/domain/commands/decision";
import { profileSchema } from "@banquette/domain/model/profile";
import type { Dependencies } from "@banquette/functions/dependencies";
import { hashSecret } from "@banquette/functions/signIn/secrets";
import { memoize } from "es-toolkit";
import logins from "../logins.json" with { type: "json" };
import { addMissing } from "./addMissing";
import { cycle, stableId } from "./stableId";

const NAMES = `Malik Traoré, Juliette Roche, Basile Fontan, Hélène Garnaud, Romy Castel,
  Torben Falk, Mila Jovanović, Emre Aksoy, Katrin Vogelsang`.split(/,\s+/);

/** The staff accounts of `logins.json`. */
export async function addStaff(dependencies: Dependencies) {
  const hashOnce = memoize(hashSecret);
  const accounts = logins.staff.map(async ({ login, password, role, roles, venueId }, index) => {
    const userId = stableId("staff", login);
    const profile = profileSchema.parse({
      id: userId,
      userId,
      role,
      roles: roles ?? [role],
      venueId,
      displayName: cycle(NAMES, index),
      staffLogin: login,
    });
    return [
      save("profiles", profile),
      save("staffLogins", { id: login, userId, passwordHash: await hashOnce(password) }),
    ];
  });
  await addMissing(dependencies, (await Promise.all(accounts)).flat());
}
