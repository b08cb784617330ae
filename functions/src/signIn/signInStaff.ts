import type { SignInRequest, SignInResult } from "@banquette/domain/account/signIn";
import { staffIdentifier } from "@banquette/domain/model/staffLogin";
import type { Dependencies } from "../dependencies";
import { commit } from "../store/commit";
import { hashSecret, matchesHash } from "./secrets";
import { forgetAttempts, takeAttempt } from "./throttle";

export async function signInStaff(
  dependencies: Dependencies,
  { login, password }: SignInRequest<"staff">,
): Promise<SignInResult> {
  const typed = login.toLowerCase();
  if (!(await takeAttempt(dependencies, "passwordsPerLogin", typed))) {
    return { ok: false, reason: "too_many_attempts" };
  }

  const profile = await commit(dependencies.db, async (reader) => {
    const account = await reader.get("staffLogins", staffIdentifier.safeParse(typed).data);
    const [owner, matches] = await Promise.all([
      reader.get("profiles", account?.userId),
      // An unknown identifier takes as long to refuse as a wrong password.
      account
        ? matchesHash(password, account.passwordHash)
        : hashSecret(password).then(() => false),
    ]);
    return matches && owner?.active
      ? { result: owner, writes: [forgetAttempts("passwordsPerLogin", typed)] }
      : { result: null, writes: [] };
  });
  if (!profile) return { ok: false, reason: "wrong_credentials" };

  const { id, role, venueId, epoch } = profile;
  return {
    ok: true,
    token: await dependencies.auth.createCustomToken(id, { role, venueId, epoch }),
  };
}
