import { DAY, HOUR } from "@banquette/domain/time";
import { followEvent } from "@banquette/functions/notices/followEvent";
import { expect, test } from "vitest";
import { lineOf } from "../support/club";
import { dependencies, newClub } from "../support/server";

async function bookedClub() {
  const club = await newClub({ event: { startsAt: Date.now() + DAY } });
  await club.book();
  return club;
}

async function edit(club, fields) {
  const before = await club.get("events", club.event.id);
  const after = await club.put("events", { ...before, ...fields });
  return { before, after, changedAt: Date.now() };
}

const later = ({ event }, by) => ({ startsAt: event.startsAt + by, endsAt: event.endsAt + by });
const fire = (change) => followEvent(dependencies, change);
const locksOf = (club) => club.find("guestLocks", ["eventId", "==", club.event.id]);

test("a new start is told once, however often its trigger fires", async () => {
  const club = await bookedClub();
  const move = await edit(club, later(club, HOUR));
  await Promise.all([fire(move), fire(move)]);
  await fire(move);
  expect(await club.all("notices")).toMatchObject([
    { kind: "event_moved", startsAt: move.after.startsAt, readAt: null },
  ]);
});

test("moving back to the first time is news again", async () => {
  const club = await bookedClub();
  await fire(await edit(club, later(club, HOUR)));
  await fire(await edit(club, later(club, 0)));
  expect(await club.all("notices")).toHaveLength(2);
});

test("triggers that arrive out of order leave only the latest times", async () => {
  const club = await bookedClub();
  const first = await edit(club, later(club, HOUR));
  const second = await edit(club, later(club, DAY));
  await fire(second);
  await fire(first);
  expect(await club.all("notices")).toMatchObject([{ startsAt: second.after.startsAt }]);
  expect(await locksOf(club)).toMatchObject([{ endsAt: second.after.endsAt }]);
});

test("a new end or title moves the guest's lock and tells nobody", async () => {
  const club = await bookedClub();
  const endsAt = club.event.endsAt + HOUR;
  await fire(await edit(club, { endsAt, title: "Nuit Noire" }));
  expect(await locksOf(club)).toMatchObject([{ endsAt }]);
  expect(await club.all("notices")).toEqual([]);
});

test("a night cut short takes no more calls or orders from its guests", async () => {
  const club = await newClub();
  const { guest, booking } = await club.seat();
  const endsAt = club.event.endsAt - HOUR;
  await fire(await edit(club, { endsAt }));

  club.setTime(endsAt);
  const fields = { bookingId: booking.id, lines: [lineOf(club.menu.lager)] };
  expect((await guest.send("placeOrder", fields)).reason).toBe("booking_closed");
  expect((await guest.send("callWaiter", fields)).reason).toBe("booking_closed");
});

test("guests who had cancelled, or who booked after the move, are not told of it", async () => {
  const club = await newClub({ event: { startsAt: Date.now() + DAY } });
  const { guest, booking } = await club.book();
  await guest.does("cancelBooking", { bookingId: booking.id });
  const move = await edit(club, later(club, HOUR));
  await club.book();
  await fire(move);
  expect(await club.all("notices")).toEqual([]);
});
