import type { Caller } from "../../runner/caller";
import { forgetAttempts } from "../../signIn/throttle";
import { atVenueOf } from "../../store/filters";
import type { Reader } from "../../store/reader";

/** For a change that could take away a manager. */
export const teamReads = {
  // The others must hold still, or two managers could each remove the other.
  transactional: true,

  async read(reader: Reader, { userId }: { userId: string }, { caller }: { caller: Caller }) {
    const [member, team] = await Promise.all([
      reader.get("profiles", userId),
      reader.find("profiles", [atVenueOf(caller)]),
    ]);
    return { member, team };
  },
} as const;

/** Null for a profile that has no identifier to sign in with. */
export async function readSignIn(reader: Reader, userId: string | undefined) {
  const member = await reader.get("profiles", userId);
  const login = await reader.get("staffLogins", member?.staffLogin);
  if (!member || login?.userId !== member.id) return null;
  return { member, login, unthrottle: forgetAttempts("passwordsPerLogin", login.id) };
}
