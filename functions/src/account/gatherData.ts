import type { DataExport } from "@banquette/domain/account/dataExport";
import { cloneDeepWith, omit, pick, uniq } from "es-toolkit";
import { Timestamp, type Query } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import type { Dependencies } from "../dependencies";
import { identify } from "../runner/access";
import type { Caller } from "../runner/caller";
import { encode } from "../store/codec";
import { Reader } from "../store/reader";

/** These name the staff who served a guest, or only keep phones in step. */
const NOT_THE_GUESTS = [
  "ackBy",
  "ackNickname",
  "admissions",
  "createdBy",
  "drawerId",
  "lastCall",
  "nickname",
  "staffId",
  "recentCommandIds",
  "revision",
];

async function list(query: Query, without: string[] = []) {
  const { docs } = await query.get();
  return docs.map((doc): Record<string, unknown> => ({ id: doc.id, ...omit(doc.data(), without) }));
}

const withDates = (data: object) =>
  cloneDeepWith(data, (value) => (value instanceof Timestamp ? value.toDate() : undefined));

/** Everything that is kept under the caller's account. */
export async function gatherData(
  { db, auth, now }: Dependencies,
  caller: Caller | null,
): Promise<DataExport> {
  if (!caller) throw new HttpsError("unauthenticated", "Sign in first.");
  const { uid } = caller;
  const reader = new Reader(db);
  const profile = await reader.get("profiles", uid);
  if (!profile || !identify(caller, profile).active) return { ok: false, reason: "not_allowed" };

  const asGuest = (name: string) =>
    list(db.collection(name).where("guestId", "==", uid), NOT_THE_GUESTS);
  const [{ users }, bookings, orders, payments, waiterCalls, notices, shifts, devices, usage] =
    await Promise.all([
      auth.getUsers([{ uid }]),
      asGuest("bookings"),
      asGuest("orders"),
      asGuest("payments"),
      asGuest("waiterCalls"),
      asGuest("notices"),
      list(db.collection("shifts").where("staffId", "==", uid)),
      list(db.collection(`profiles/${uid}/devices`)),
      list(db.collection(`profiles/${uid}/usage`)),
    ]);
  const eventIds = uniq([...bookings, ...shifts].map(({ eventId }) => String(eventId)));
  const events = await reader.getMany("events", eventIds);
  const venues = await reader.getMany("venues", uniq(events.map(({ venueId }) => venueId)));

  const data = {
    ...encode({
      exportedAt: now(),
      profile: { ...omit(profile, ["epoch", "userId"]), email: users[0]?.email ?? null },
      venues: venues.map((venue) => pick(venue, ["id", "name", "city"])),
      events: events.map((event) => pick(event, ["id", "venueId", "title", "startsAt", "endsAt"])),
    }),
    ...withDates({ bookings, orders, payments, waiterCalls, notices, shifts, devices, usage }),
  };
  return { ok: true, json: JSON.stringify(data, null, 2) };
}
