import {
  SIGN_IN_CODE_LENGTH,
  type SignInRequest,
  type SignInResult,
} from "@banquette/domain/account/signIn";
import { accept, save } from "@banquette/domain/commands/decision";
import { MINUTE } from "@banquette/domain/time";
import { error as logError } from "firebase-functions/logger";
import { customAlphabet } from "nanoid";
import type { Dependencies } from "../dependencies";
import { commit } from "../store/commit";
import { codeMail } from "./codeMail";
import { digest, hashSecret } from "./secrets";
import { takeAttempt } from "./throttle";

const VALID_MINUTES = 10;
const TRIES = 5;

const newCode = customAlphabet("0123456789", SIGN_IN_CODE_LENGTH);

/** Answers the same whether or not the address has an account. */
export async function requestCode(
  dependencies: Dependencies,
  { email, language }: SignInRequest<"requestCode">,
  ipAddress?: string,
): Promise<SignInResult> {
  const { db, now, mail } = dependencies;
  const allowed =
    (await takeAttempt(dependencies, "codesPerAddress", email)) &&
    (!ipAddress || (await takeAttempt(dependencies, "codesPerNetwork", ipAddress)));
  if (!allowed) return { ok: false, reason: "too_many_attempts" };

  const code = newCode();
  const stored = {
    id: digest(email),
    codeHash: await hashSecret(code),
    triesLeft: TRIES,
    expiresAt: now() + VALID_MINUTES * MINUTE,
  };
  await commit(db, async (reader) => {
    // Read, so that an earlier code is replaced.
    await reader.get("signInCodes", stored.id);
    return accept([save("signInCodes", stored)]);
  });

  try {
    await mail.send({ to: email, ...codeMail[language](code, VALID_MINUTES) });
    return { ok: true };
  } catch (error) {
    logError("A sign-in code could not be mailed.", error);
    return { ok: false, reason: "mail_failed" };
  }
}
