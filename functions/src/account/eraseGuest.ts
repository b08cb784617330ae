import { anonymise } from "@banquette/domain/account/anonymise";
import { remove } from "@banquette/domain/commands/decision";
import type { CollectionName, Filter } from "@banquette/domain/model/collections";
import { FirebaseAuthError } from "firebase-admin/auth";
import type { Dependencies } from "../dependencies";
import { commitUntilDone } from "../runner/followUp";
import type { Reader } from "../store/reader";

const REMOVALS_PER_COMMIT = 200;

async function anonymiseNextBooking(reader: Reader, guestId: string) {
  // The booking is read first: a record added after that changes it, and so fails this commit.
  const [booking] = await reader.find("bookings", [["guestId", "==", guestId]], 1);
  if (!booking) return [];
  const [orders, payments, waiterCalls, conflicts, staffNotes] = await Promise.all([
    reader.find("orders", [["bookingId", "==", booking.id]]),
    reader.find("payments", [["bookingId", "==", booking.id]]),
    reader.find("waiterCalls", [["bookingId", "==", booking.id]]),
    reader.find("conflicts", [["bookingId", "==", booking.id]]),
    reader.find("staffNotes", [["bookingId", "==", booking.id]]),
  ]);
  return anonymise(booking, { orders, payments, waiterCalls, conflicts, staffNotes });
}

function unlessAlreadyGone(error: unknown) {
  if (!(error instanceof FirebaseAuthError && error.hasCode("user-not-found"))) throw error;
}

/** Removes the person behind an account that `deleteAccount` has shut. Safe to run twice. */
export async function eraseGuest({ db, auth }: Dependencies, guestId: string) {
  const removeAll = <Name extends CollectionName>(collection: Name, owner: Filter<Name>[0]) =>
    commitUntilDone(db, async (reader) => {
      const docs = await reader.find(collection, [[owner, "==", guestId]], REMOVALS_PER_COMMIT);
      return docs.map(({ id }) => remove<CollectionName>(collection, id));
    });

  await auth.deleteUser(guestId).catch(unlessAlreadyGone);
  // Before the notices, since a booking that still names its guest can give rise to another.
  await commitUntilDone(db, (reader) => anonymiseNextBooking(reader, guestId));
  await Promise.all([
    removeAll("notices", "guestId"),
    removeAll("guestLocks", "guestId"),
    removeAll("receipts", "senderId"),
    db.doc(`bookingCounts/${guestId}`).delete(),
  ]);
  await db.recursiveDelete(db.doc(`profiles/${guestId}`));
}
