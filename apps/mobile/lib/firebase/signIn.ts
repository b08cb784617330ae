import { FirebaseError } from "firebase/app";
import { signOut, type Auth, type UserCredential } from "firebase/auth";
import { identitySchema, type SignedIn } from "../backend";

// One message for every way to be wrong, so that nobody learns which addresses have accounts.
const REASONS: Record<string, Extract<SignedIn, { ok: false }>["reason"]> = {
  "auth/invalid-credential": "wrong_credentials",
  "auth/invalid-email": "wrong_credentials",
  "auth/user-disabled": "wrong_credentials",
  "auth/user-not-found": "wrong_credentials",
  "auth/wrong-password": "wrong_credentials",
  "auth/too-many-requests": "too_many_attempts",
  "auth/network-request-failed": "unreachable",
};

export async function finishSignIn(
  auth: Auth,
  attempt: Promise<UserCredential>,
): Promise<SignedIn> {
  try {
    const { user } = await attempt;
    const { claims } = await user.getIdTokenResult();
    const staff = identitySchema.shape.staff.catch(null).parse(claims);
    if (staff || user.emailVerified) {
      return { ok: true, identity: { userId: user.uid, email: user.email, staff } };
    }
    await signOut(auth);
    return { ok: false, reason: "wrong_credentials" };
  } catch (error) {
    const reason = error instanceof FirebaseError ? REASONS[error.code] : undefined;
    return { ok: false, reason: reason ?? "server_failure" };
  }
}
