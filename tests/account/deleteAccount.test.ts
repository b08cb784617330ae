import { followProfile } from "@banquette/functions/account/followProfile";
import { beforeEach, expect, test } from "vitest";
import { crashAfter } from "../support/crash";
import { dependencies, fingerprint, newClub } from "../support/server";
import { aRegular } from "./regular";

const { db, auth } = dependencies;

beforeEach(async () => {
  for (const collection of await db.listCollections()) await db.recursiveDelete(collection);
});

/** Searches the whole database, so that a new collection that names guests fails this. */
async function expectNoTraceOf({ guest, email }) {
  const groups = ["devices", "usage"].map((name) => db.collectionGroup(name));
  const all = await Promise.all([...(await db.listCollections()), ...groups].map((c) => c.get()));
  const { id, displayName, phone } = guest.profile;
  const traces = [id, displayName, phone, email, "cake for Maud", "nut allergy"];
  const telling = all
    .flatMap(({ docs }) => docs.map((doc) => doc.ref.path + JSON.stringify(doc.data())))
    .filter((stored) => traces.some((trace) => stored.includes(trace)));
  expect(telling).toEqual([]);
  expect((await auth.getUsers([{ email }])).users).toEqual([]);
}

test("deletion waits while a bill is open, and changes nothing", async () => {
  const { guest } = await aRegular();
  const before = await fingerprint();
  expect(await guest.send("deleteAccount")).toEqual({ ok: false, reason: "bill_unsettled" });
  expect(await fingerprint()).toEqual(before);
});

test("deletion waits while the venue owes money back", async () => {
  const { club, guest, bookingId } = await aRegular();
  await club.put("bookings", { ...(await club.get("bookings", bookingId)), paidCents: 2_000 });
  expect(await guest.send("deleteAccount")).toEqual({ ok: false, reason: "bill_unsettled" });
});

test("deletion waits while the guest is seated under the minimum spend", async () => {
  const club = await newClub();
  const { guest } = await club.seat({ tableId: club.tables.V1.id });
  expect(await guest.send("deleteAccount")).toEqual({ ok: false, reason: "bill_unsettled" });
});

test("deletion removes the person, frees their upcoming table and keeps the amounts", async () => {
  const regular = await aRegular();
  const { club, guest, bookingId, upcomingId, nextWeek, pay } = regular;
  const neighbour = await club.book({ tableId: club.tables.T2.id });
  await pay();
  club.setTime(club.event.endsAt);

  expect(await guest.send("deleteAccount")).toMatchObject({ ok: true });

  await expectNoTraceOf(regular);
  expect(await club.get("bookings", upcomingId)).toMatchObject({ status: "cancelled" });
  expect(await club.find("tableLocks", ["eventId", "==", nextWeek.id])).toEqual([]);
  expect(await club.get("bookings", bookingId)).toMatchObject({
    status: "checked_in",
    entriesCount: 1,
    spendCents: 1_600,
    paidCents: 1_600,
  });
  expect(await club.all("orders")).toMatchObject(Array(2).fill({ totalCents: 800, paid: true }));
  expect(await club.all("payments")).toMatchObject([{ amountCents: 1_600 }]);
  expect(await club.get("bookings", neighbour.booking.id)).toEqual(neighbour.booking);
});

test("an erasure that is cut short is finished by the profile's trigger", async () => {
  const regular = await aRegular();
  const { club, guest, leave } = regular;
  await leave();
  const restart = crashAfter(db, 1);
  await expect(guest.send("deleteAccount")).rejects.toThrow("Crashed");
  restart();

  const change = { before: guest.profile, after: await club.get("profiles", guest.id) };
  await Promise.all([followProfile(dependencies, change), followProfile(dependencies, change)]);

  await expectNoTraceOf(regular);
});

test("a token that outlives its account books nothing, and may ask to delete again", async () => {
  const regular = await aRegular();
  const { club, guest, nextWeek, leave } = regular;
  await leave();
  await guest.does("deleteAccount");

  const booking = { eventId: nextWeek.id, tableId: club.tables.T2.id, partySize: 2 };
  expect(await guest.send("bookTable", booking)).toMatchObject({ ok: false });
  expect(await guest.send("deleteAccount")).toEqual({ ok: true });
  await expectNoTraceOf(regular);
});

test("a suspended guest is not erased, and staff cannot delete their account", async () => {
  const { club, guest, waiter } = await aRegular();
  const after = await club.put("profiles", { ...guest.profile, active: false });
  const before = await fingerprint();
  await followProfile(dependencies, { before: guest.profile, after });
  expect(await waiter.send("deleteAccount")).toEqual({ ok: false, reason: "not_allowed" });
  expect(await fingerprint()).toEqual(before);
});
