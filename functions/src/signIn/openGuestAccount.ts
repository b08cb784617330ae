import type { SignInRequest } from "@banquette/domain/account/signIn";
import { accept, save } from "@banquette/domain/commands/decision";
import { guestProfile } from "@banquette/domain/model/profile";
import type { Auth } from "firebase-admin/auth";
import type { Dependencies } from "../dependencies";
import { commit } from "../store/commit";

type Guest = Omit<SignInRequest<"redeemCode">, "type" | "code">;

async function verifiedUser(auth: Auth, { email, password }: Guest) {
  const [existing] = (await auth.getUsers([{ email }])).users;
  if (existing?.emailVerified) {
    return password ? auth.updateUser(existing.uid, { password }) : existing;
  }
  // Anyone can register any address with Firebase directly. Its real owner has just proved it.
  if (existing) await auth.deleteUser(existing.uid);
  return auth.createUser({ email, emailVerified: true, ...(password && { password }) });
}

/** Finds or creates the account of a guest who has proved their address, and returns its id. */
export async function openGuestAccount(
  { db, auth }: Pick<Dependencies, "db" | "auth">,
  guest: Guest,
) {
  const { uid } = await verifiedUser(auth, guest);
  await commit(db, async (reader) => {
    const profile = (await reader.get("profiles", uid)) ?? {
      ...guestProfile(uid),
      language: guest.language,
    };
    const displayName = profile.displayName || (guest.displayName ?? "");
    const phone = profile.phone || (guest.phone ?? "");
    return accept([save("profiles", { ...profile, displayName, phone })]);
  });
  return uid;
}
