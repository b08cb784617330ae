import { DAY, HOUR } from "@banquette/domain/time";
import { expect, test } from "vitest";
import { newClub } from "../support/server";

async function doorOf(options = {}) {
  const club = await newClub(options);
  const [{ guest, booking }, door] = await Promise.all([club.book(), club.staff("door")]);
  const pass = { eventId: club.event.id, code: booking.entryCode };
  return { club, guest, booking, door, pass, stored: () => club.get("bookings", booking.id) };
}

test("each scan admits one person, up to the party's size", async () => {
  const { club, booking, door, pass, stored } = await doorOf();
  expect(await door.send("scanEntry", pass)).toMatchObject({
    ok: true,
    entriesCount: 1,
    partySize: 2,
  });
  expect(await door.send("scanEntry", { ...pass, bookingId: booking.id })).toMatchObject({
    ok: true,
    entriesCount: 2,
  });
  expect(await door.send("scanEntry", pass)).toMatchObject({
    reason: "already_entered",
    entriesCount: 2,
    partySize: 2,
  });
  expect(await stored()).toMatchObject({
    status: "checked_in",
    entriesCount: 2,
    checkedInAt: expect.any(Number),
  });
  expect(JSON.stringify(await club.all("entries"))).not.toMatch(
    new RegExp(`${booking.entryCode}|Zoé|39 98`),
  );
});

test("the code decides, never the booking id sent beside it", async () => {
  const { club, booking, door, pass } = await doorOf();
  const other = await club.book({ tableId: club.tables.T2.id });
  expect(
    await door.send("scanEntry", { ...pass, code: "A".repeat(22), bookingId: booking.id }),
  ).toMatchObject({ reason: "unknown_code" });
  expect(await door.send("scanEntry", { ...pass, bookingId: other.booking.id })).toMatchObject({
    ok: true,
    bookingId: booking.id,
  });
});

test("another night's pass, another venue's and a cancelled one are refused", async () => {
  const { club, guest, booking, door, pass } = await doorOf({
    event: { startsAt: Date.now() + DAY },
  });
  const elsewhere = await (await newClub()).book();
  expect(await door.send("scanEntry", { ...pass, eventId: (await club.addEvent()).id })).toEqual({
    ok: false,
    reason: "wrong_event",
  });
  expect(await door.send("scanEntry", { ...pass, code: elsewhere.booking.entryCode })).toEqual({
    ok: false,
    reason: "unknown_code",
  });
  await guest.does("cancelBooking", { bookingId: booking.id });
  expect(await door.send("scanEntry", pass)).toMatchObject({ reason: "cancelled" });
});

test("undoing an entry gives its place back, once", async () => {
  const { door, pass, stored } = await doorOf();
  const [first, second] = [await door.does("scanEntry", pass), await door.does("scanEntry", pass)];
  const third = await door.does("scanEntry", { ...pass, happened: true });

  await door.does("undoEntry", { entryId: first });
  expect(await stored()).toMatchObject({ entriesCount: 2 });
  await door.does("undoEntry", { entryId: second });
  await door.does("undoEntry", { entryId: second });
  expect(await stored()).toMatchObject({ entriesCount: 1, status: "checked_in" });
  await door.does("undoEntry", { entryId: third });
  expect(await stored()).toMatchObject({ entriesCount: 0, status: "confirmed", checkedInAt: null });
});

test("a re-entry is logged and uses no place", async () => {
  const { club, booking, door, pass, stored } = await doorOf();
  expect(await door.send("recordReentry", { bookingId: booking.id })).toMatchObject({
    reason: "not_checked_in",
  });
  await door.does("scanEntry", pass);
  const id = await door.does("recordReentry", { bookingId: booking.id });
  expect(await club.get("entries", id)).toMatchObject({ reentry: true });
  expect(await stored()).toMatchObject({ entriesCount: 1 });
});

test("a shift starts in a role that the account holds, until 12 hours after the event", async () => {
  const { club, door } = await doorOf();
  const shift = { eventId: club.event.id, role: "door", nickname: "Lou" };
  expect(await door.send("startShift", { ...shift, role: "manager" })).toMatchObject({
    reason: "not_allowed",
  });
  expect(await door.send("startShift", { ...shift, nickname: "x".repeat(21) })).toMatchObject({
    reason: "invalid_input",
  });
  club.setTime(club.event.endsAt + 12 * HOUR - 1);
  expect(await door.send("startShift", shift)).toMatchObject({ ok: true, shift });
  club.setTime(club.event.endsAt + 12 * HOUR);
  expect(await door.send("startShift", shift)).toMatchObject({ reason: "event_closed" });
});
