import { DOORS_OPEN } from "@banquette/domain/test/builders";
import { HOUR } from "@banquette/domain/time";
import { expect, test } from "vitest";
import { newClub } from "../support/server";

const CUTOFF = DOORS_OPEN - 2 * HOUR;
const before = { partySize: 2, request: "" };

async function bookedForTwo() {
  const club = await newClub({ event: { startsAt: DOORS_OPEN } });
  club.setTime(CUTOFF);
  const { guest, booking } = await club.book();
  const change = (party, sender = guest) =>
    sender.send("changeParty", { bookingId: booking.id, before, after: { ...before, ...party } });
  return { club, guest, booking, change, stored: () => club.get("bookings", booking.id) };
}

test("a guest changes the size and the request up to the cutoff, and keeps their code", async () => {
  const { booking, change, stored } = await bookedForTwo();

  expect(await change({ partySize: 4, request: "cake" })).toMatchObject({ ok: true });
  expect(await stored()).toMatchObject({
    partySize: 4,
    request: "cake",
    entryCode: booking.entryCode,
  });
});

test.each([{ partySize: 0 }, { partySize: 5 }, { partySize: 2.5 }, { request: "x".repeat(301) }])(
  "a party that does not fit a table of four, or the limits, is refused (%#)",
  async (party) => {
    const { booking, change, stored } = await bookedForTwo();

    expect(await change(party)).toMatchObject({ reason: "invalid_input" });
    expect(await stored()).toEqual(booking);
  },
);

test("after the cutoff it is too late", async () => {
  const { club, change } = await bookedForTwo();
  club.setTime(CUTOFF + 1);

  expect(await change({ partySize: 3 })).toMatchObject({ reason: "too_late" });
});

test("a cancelled booking stays as it was", async () => {
  const { guest, booking, change } = await bookedForTwo();
  await guest.does("cancelBooking", { bookingId: booking.id });

  expect(await change({ partySize: 3 })).toMatchObject({ reason: "cancelled" });
});

test("another guest cannot change it", async () => {
  const { club, change } = await bookedForTwo();

  expect(await change({ partySize: 3 }, await club.guest())).toMatchObject({
    reason: "not_allowed",
  });
});

test("a form that was open during another change does not undo it", async () => {
  const { change, stored } = await bookedForTwo();
  await change({ partySize: 4 });

  await change({ request: "cake" });

  expect(await change({ partySize: 3 })).toMatchObject({ reason: "edited_elsewhere" });
  expect(await stored()).toMatchObject({ partySize: 4, request: "cake" });
});
