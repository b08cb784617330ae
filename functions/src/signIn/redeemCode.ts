import type { SignInRequest, SignInResult } from "@banquette/domain/account/signIn";
import { accept, refuse, remove, save } from "@banquette/domain/commands/decision";
import type { Dependencies } from "../dependencies";
import { commit } from "../store/commit";
import { openGuestAccount } from "./openGuestAccount";
import { digest, matchesHash } from "./secrets";
import { forgetAttempts } from "./throttle";

export async function redeemCode(
  dependencies: Dependencies,
  request: SignInRequest<"redeemCode">,
): Promise<SignInResult> {
  const { db, auth, now } = dependencies;
  // The verdict waits for the commit, so parallel guesses get no more tries than patient ones.
  const verdict = await commit<SignInResult>(db, async (reader) => {
    const stored = await reader.get("signInCodes", digest(request.email));
    if (!stored || stored.expiresAt <= now() || stored.triesLeft === 0) {
      return refuse("code_expired");
    }
    if (await matchesHash(request.code, stored.codeHash)) {
      return accept([
        remove("signInCodes", stored.id),
        forgetAttempts("codesPerAddress", request.email),
      ]);
    }
    const spent = save("signInCodes", { ...stored, triesLeft: stored.triesLeft - 1 });
    return { ...refuse("wrong_code"), writes: [spent] };
  });
  if (!verdict.ok) return verdict;

  const userId = await openGuestAccount(dependencies, request);
  return { ok: true, token: await auth.createCustomToken(userId) };
}
