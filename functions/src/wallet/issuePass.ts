import { documentId } from "@banquette/domain/fields";
import { isLive } from "@banquette/domain/model/booking";
import { attempt } from "es-toolkit";
import { error as logError } from "firebase-functions/logger";
import type { Dependencies } from "../dependencies";
import { Reader } from "../store/reader";
import { signerOf, type Credentials } from "./signer";
import { signPass } from "./signPass";

export interface WalletSettings extends Credentials {
  images: Record<string, Buffer>;
}

const STATUS = { unauthenticated: 401, not_found: 404, booking_closed: 410, unavailable: 503 };

const refuse = (reason: keyof typeof STATUS) =>
  ({ ok: false, reason, status: STATUS[reason] }) as const;

/** A booking's Wallet pass, for its guest alone. */
export async function issuePass(
  { db, auth, now }: Dependencies,
  settings: WalletSettings | null,
  { idToken, bookingId }: { idToken: string; bookingId: unknown },
) {
  const caller = await auth.verifyIdToken(idToken).catch(() => null);
  if (!caller) return refuse("unauthenticated");

  const reader = new Reader(db);
  const booking = await reader.get("bookings", documentId.safeParse(bookingId).data);
  if (booking?.guestId !== caller.uid) return refuse("not_found");
  const [event, venue, profile] = await Promise.all([
    reader.get("events", booking.eventId),
    reader.get("venues", booking.venueId),
    reader.get("profiles", caller.uid),
  ]);
  if (!event || !venue || !profile) return refuse("not_found");
  if (!isLive(booking) || event.status === "cancelled") return refuse("booking_closed");

  if (!settings) return refuse("unavailable");
  const [problem, signer] = attempt(() => signerOf(settings, now()));
  if (!signer) {
    logError("Wallet passes cannot be signed.", problem);
    return refuse("unavailable");
  }
  const content = { booking, event, venue, language: profile.language, images: settings.images };
  return { ok: true, file: await signPass(content, signer) } as const;
}
