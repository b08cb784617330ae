import { cancelCutoff } from "@banquette/domain/booking/cancelBooking";
import { DOORS_OPEN } from "@banquette/domain/test/builders";
import { DAY, HOUR } from "@banquette/domain/time";
import { Timestamp } from "firebase-admin/firestore";
import { expect, test } from "vitest";
import { dependencies, newClub } from "../support/server";

const atT1 = (club, fields = {}) => ({
  eventId: club.event.id,
  tableId: club.tables.T1.id,
  partySize: 2,
  ...fields,
});

test("a booking copies what was agreed, and its public lock says nothing of the guest", async () => {
  const club = await newClub();
  const { V1 } = club.tables;
  await club.put("events", { ...club.event, minSpendOverrides: { [V1.id]: 80_000 } });
  const { booking } = await club.book({ tableId: V1.id, request: "  cake at 1 am " });

  expect(booking).toMatchObject({
    status: "confirmed",
    request: "cake at 1 am",
    guestName: "Zoé Exemplé",
    tableLabel: "V1",
    minSpendCents: 80_000,
  });
  expect(booking.entryCode).toHaveLength(22);
  expect(
    (await dependencies.db.doc(`bookings/${booking.id}`).get()).get("createdAt"),
  ).toBeInstanceOf(Timestamp);
  const locks = await dependencies.db
    .collection("tableLocks")
    .where("eventId", "==", club.event.id)
    .get();
  expect(locks.docs.map((lock) => Object.keys(lock.data()).sort())).toEqual([
    ["eventId", "id", "tableId"],
  ]);
});

test("of party sizes 0, 5, 2.5 and 4 at four seats, only 4 is accepted", async () => {
  const club = await newClub();
  const guest = await club.guest();
  for (const partySize of [0, 5, 2.5, "4"]) {
    expect(await guest.send("bookTable", atT1(club, { partySize }))).toEqual({
      ok: false,
      reason: "invalid_input",
    });
  }
  expect(await club.find("tableLocks", ["eventId", "==", club.event.id])).toEqual([]);
  expect(await guest.send("bookTable", atT1(club, { partySize: 4 }))).toMatchObject({ ok: true });
});

test("a request takes 300 characters and no more", async () => {
  const club = await newClub();
  const guest = await club.guest();
  expect(await guest.send("bookTable", atT1(club, { request: "x".repeat(301) }))).toMatchObject({
    reason: "invalid_input",
  });
  expect(
    await guest.send("bookTable", atT1(club, { request: "e\u0301".repeat(300) })),
  ).toMatchObject({ ok: true });
});

test("at 01:30, Saturday's event still takes bookings, scans and sales", async () => {
  const startsAt = Date.parse("2027-06-12T23:00+02:00");
  const club = await newClub({ event: { startsAt } });
  club.setTime(Date.parse("2027-06-13T01:30+02:00"));
  const { guest, booking } = await club.seat();
  await guest.does("placeOrder", {
    bookingId: booking.id,
    lines: [{ menuItemId: club.menu.lager.id, qty: 1, priceCents: 800 }],
  });
  for (const collection of ["entries", "orders"])
    expect(await club.all(collection)).toMatchObject([{ eventId: club.event.id }]);
});

test.each([
  ["a draft event", { event: { status: "draft" } }],
  ["a cancelled event", { event: { status: "cancelled" } }],
  ["an event that has ended", { event: { startsAt: Date.now() - 7 * HOUR } }],
  ["a venue that is not live", { venue: { active: false } }],
])("%s cannot be booked", async (_, options) => {
  const club = await newClub(options);
  expect(await (await club.guest()).send("bookTable", atT1(club))).toMatchObject({
    reason: "event_closed",
  });
});

test("a guest cannot book a table that is held back, removed or another venue's", async () => {
  const [club, other] = [await newClub(), await newClub()];
  await club.put("events", { ...club.event, heldTableIds: [club.tables.T1.id] });
  const removed = await club.addTable({ archived: true });
  const guest = await club.guest();
  expect(await guest.send("bookTable", atT1(club))).toMatchObject({ reason: "table_taken" });
  for (const { id } of [removed, other.tables.T1]) {
    expect(
      await guest.send("bookTable", atT1(club, { tableId: id, venueId: other.venue.id })),
    ).toMatchObject({ reason: "not_found" });
  }
});

test("a guest needs a name, a phone and a verified address", async () => {
  const club = await newClub();
  const guest = await club.guest({ phone: "" });
  expect(await guest.send("bookTable", atT1(club))).toMatchObject({ reason: "profile_incomplete" });
  const unverified = await club.guest();
  unverified.caller.email_verified = false;
  expect(await unverified.send("bookTable", atT1(club))).toMatchObject({ reason: "not_allowed" });
});

test("a guest is never bound to a minimum spend that they did not see", async () => {
  const club = await newClub();
  const reply = await (
    await club.guest()
  ).send("bookTable", atT1(club, { tableId: club.tables.V1.id, minSpendCents: 30_000 }));
  expect(reply).toMatchObject({ reason: "min_spend_changed" });
});

test("a guest holds one table a night, and 20 upcoming bookings", async () => {
  const club = await newClub();
  const { guest } = await club.book();
  expect(await guest.send("bookTable", atT1(club, { tableId: club.tables.T2.id }))).toMatchObject({
    reason: "already_booked",
  });

  const onDay = async (day) =>
    atT1(club, { eventId: (await club.addEvent({ startsAt: Date.now() + day * DAY })).id });
  for (let day = 1; day < 20; day++) await guest.does("bookTable", await onDay(day));
  expect(await guest.send("bookTable", await onDay(20))).toMatchObject({
    reason: "too_many_bookings",
  });
  club.setTime(club.event.endsAt);
  expect(await guest.send("bookTable", await onDay(20))).toMatchObject({ ok: true });
});

test("cancelling works until 19:30Z for 23:30 in Paris, by the server's clock, and frees the table", async () => {
  const club = await newClub({ event: { startsAt: DOORS_OPEN } });
  const cutoff = Date.parse("2027-06-12T19:30:00Z");
  expect(cancelCutoff(club.event)).toBe(cutoff);
  club.setTime(cutoff + 1);
  const { guest, booking } = await club.book();
  expect(
    await guest.send("cancelBooking", { bookingId: booking.id, madeAt: cutoff - DAY }),
  ).toMatchObject({ reason: "too_late" });

  club.setTime(cutoff);
  await guest.does("cancelBooking", { bookingId: booking.id });
  await guest.does("bookTable", atT1(club));
  // A second cancellation of the old booking must leave the new one's locks alone.
  await guest.does("cancelBooking", { bookingId: booking.id });
  expect(await (await club.guest()).send("bookTable", atT1(club))).toMatchObject({
    reason: "table_taken",
  });
});
