import { randomUUID } from "node:crypto";
import { guestLockId, tableLockId } from "@banquette/domain/model/locks";
import { aBooking } from "@banquette/domain/test/builders";
import { DAY } from "@banquette/domain/time";
import { followEvent } from "@banquette/functions/notices/followEvent";
import { chunk, range } from "es-toolkit";
import { expect, test } from "vitest";
import { lineOf } from "../support/club";
import { crashAfter } from "../support/crash";
import { dependencies, newClub } from "../support/server";

async function fill(club, count, fields = {}) {
  const { id: eventId, venueId, endsAt } = club.event;
  for (const some of chunk(range(count), 50)) {
    const writes = some.flatMap(() => {
      const [id, tableId, guestId] = [randomUUID(), randomUUID(), randomUUID()];
      return [
        club.put("bookings", aBooking({ id, venueId, eventId, tableId, guestId, ...fields })),
        club.put("tableLocks", { id: tableLockId(eventId, tableId), eventId, tableId }),
        club.put("guestLocks", { id: guestLockId(eventId, guestId), eventId, guestId, endsAt }),
      ];
    });
    await Promise.all(writes);
  }
}

const cancel = async (club, eventId = club.event.id) =>
  (await club.staff("manager")).send("cancelEvent", { eventId });

const fireTrigger = ({ event }) =>
  followEvent(dependencies, {
    before: event,
    after: { ...event, status: "cancelled" },
    changedAt: Date.now(),
  });

async function expectEveryGuestToldOnce(club, count) {
  const [bookings, notices] = await Promise.all([club.all("bookings"), club.all("notices")]);
  expect(bookings.map(({ status }) => status)).toEqual(Array(count).fill("cancelled"));
  expect(notices.map(({ guestId, kind }) => `${guestId} ${kind}`).sort()).toEqual(
    bookings.map(({ guestId }) => `${guestId} event_cancelled`).sort(),
  );
  for (const locks of ["tableLocks", "guestLocks"]) {
    expect(await club.find(locks, ["eventId", "==", club.event.id])).toEqual([]);
  }
}

test("500 bookings, interrupted halfway, are finished by the trigger, even if it fires twice", async () => {
  const club = await newClub();
  await fill(club, 500);
  const restart = crashAfter(dependencies.db, 3);

  await expect(cancel(club)).rejects.toThrow("Crashed");
  expect(await club.all("notices")).toHaveLength(200);
  restart();
  await Promise.all([fireTrigger(club), fireTrigger(club)]);

  await expectEveryGuestToldOnce(club, 500);
});

test("guests still booking while 500 are cancelled are each refused, or cancelled and told", async () => {
  const club = await newClub();
  await fill(club, 500);
  let booked = 0;
  async function bookUntilRefused() {
    for (;;) {
      const [guest, table] = await Promise.all([club.guest(), club.addTable({})]);
      const fields = { eventId: club.event.id, tableId: table.id, partySize: 2 };
      const reply = await guest.send("bookTable", fields);
      if (!reply.ok) return reply.reason;
      booked += 1;
    }
  }

  const rush = Promise.all(range(4).map(bookUntilRefused));
  await expect.poll(() => booked, { timeout: 30_000 }).toBeGreaterThan(8);
  expect(await cancel(club)).toEqual({ ok: true });

  expect(await rush).toEqual(Array(4).fill("event_closed"));
  await expectEveryGuestToldOnce(club, 500 + booked);
});

test("a party without an account is cancelled with no notice", async () => {
  const club = await newClub();
  await fill(club, 1, { guestId: null });
  await cancel(club);
  expect(await club.all("bookings")).toMatchObject([{ status: "cancelled", revision: 1 }]);
  expect(await club.all("notices")).toEqual([]);
});

test("a seated party is told once by two cancellations, and can still pay", async () => {
  const club = await newClub();
  const { guest, booking } = await club.seat();
  await guest.does("placeOrder", { bookingId: booking.id, lines: [lineOf(club.menu.lager)] });

  expect([await cancel(club), await cancel(club)]).toEqual([{ ok: true }, { ok: true }]);

  await expectEveryGuestToldOnce(club, 1);
  const waiter = await club.staff("waiter");
  const payment = { bookingId: booking.id, method: "card", amountCents: 800 };
  expect(await waiter.send("recordPayment", payment)).toMatchObject({ ok: true });
});

test("only the venue's own manager can cancel, and only a published night that is not over", async () => {
  const [club, rival] = [await newClub(), await newClub()];
  const past = await club.addEvent({ startsAt: Date.now() - DAY });
  const draft = await club.addEvent({ status: "draft" });
  const { guest } = await club.book();

  for (const sender of [guest, await club.staff("waiter"), await rival.staff("manager")]) {
    const reply = await sender.send("cancelEvent", { eventId: club.event.id });
    expect(reply).toEqual({ ok: false, reason: "not_allowed" });
  }
  expect(await cancel(club, past.id)).toEqual({ ok: false, reason: "event_closed" });
  expect(await cancel(club, draft.id)).toEqual({ ok: false, reason: "event_closed" });
  expect(await cancel(club, "missing")).toEqual({ ok: false, reason: "not_found" });
  expect(await club.all("bookings")).toMatchObject([{ status: "confirmed" }]);
});
