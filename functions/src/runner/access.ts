import { guestProfile, mayActAs, type Profile, type Role } from "@banquette/domain/model/profile";
import { HttpsError } from "firebase-functions/https";
import type { Reader } from "../store/reader";
import { claimsToBeStaff, type Caller } from "./caller";

/** Throws, rather than refuses, for an outdated token: the phone keeps the command for later. */
export function identify(caller: Caller, profile: Profile | null): Profile {
  if (!profile) return guestProfile(caller.uid);
  const outdated = caller.epoch !== profile.epoch || caller.venueId !== profile.venueId;
  if (profile.role !== "guest" && profile.active && outdated) {
    throw new HttpsError("unauthenticated", "Sign in again.");
  }
  return profile;
}

/** What the token alone can rule out, before anything is read on the caller's behalf. */
export const couldSend = (caller: Caller, senders: Role[]) =>
  claimsToBeStaff(caller)
    ? senders.some((role) => role !== "guest")
    : senders.includes("guest") && caller.email_verified === true;

export const maySend = (sender: Profile, senders: Role[]) =>
  sender.active && senders.some((role) => mayActAs(sender, role));

/**
 * Staff stay within their venue and guests within their own documents. It is checked on
 * everything that a command read, so no rule can forget it.
 */
export function staysInScope(sender: Profile, reader: Reader) {
  const [field, own] =
    sender.role === "guest" ? ["guestId", sender.id] : ["venueId", sender.venueId];
  return [...reader.seen.values()].every((snapshot) => {
    const owner: unknown = snapshot.get(field);
    return owner === undefined || owner === own;
  });
}
