import { randomUUID } from "node:crypto";
import { countBy, range } from "es-toolkit";
import { expect, test } from "vitest";
import { lineOf } from "./support/club";
import { newClub } from "./support/server";

// The Functions emulator runs a few requests at a time, so these call the handlers directly.

const many = (count, make) => Promise.all(range(count).map(() => make()));
const outcomes = async (replies) =>
  countBy(await Promise.all(replies), (reply) => reply.reason ?? "ok");

test("200 guests race for one table: one booking, and 199 are told it is taken", async () => {
  const club = await newClub();
  const table = { eventId: club.event.id, tableId: club.tables.T1.id, partySize: 2 };
  const guests = await many(200, club.guest);
  expect(await outcomes(guests.map((guest) => guest.send("bookTable", table)))).toEqual({
    ok: 1,
    table_taken: 199,
  });
  expect(await club.all("bookings")).toHaveLength(1);
});

test("one guest races for two tables and gets one", async () => {
  const club = await newClub();
  const guest = await club.guest();
  const book = ({ id }) =>
    guest.send("bookTable", { eventId: club.event.id, tableId: id, partySize: 2 });
  expect(await outcomes([club.tables.T1, club.tables.T2].map(book))).toEqual({
    ok: 1,
    already_booked: 1,
  });
  expect(await club.find("tableLocks", ["eventId", "==", club.event.id])).toHaveLength(1);
});

test("one guest books 25 nights at once and gets the 20 allowed", async () => {
  const club = await newClub();
  const [guest, events] = await Promise.all([club.guest(), many(25, club.addEvent)]);
  const book = ({ id }) =>
    guest.send("bookTable", { eventId: id, tableId: club.tables.T1.id, partySize: 2 });
  expect(await outcomes(events.map(book))).toEqual({ ok: 20, too_many_bookings: 5 });
});

test.each([
  [4, "book", { ok: 2, already_entered: 2 }],
  [2, "seat", { ok: 1, already_entered: 1 }],
])("%i doors scan a party of 2 together, and exactly 2 are in", async (count, arrive, expected) => {
  const club = await newClub();
  const [{ booking }, doors] = await Promise.all([
    club[arrive](),
    many(count, () => club.staff("door")),
  ]);
  const pass = { eventId: club.event.id, code: booking.entryCode, bookingId: booking.id };
  expect(await outcomes(doors.map((door) => door.send("scanEntry", pass)))).toEqual(expected);
  expect(await club.get("bookings", booking.id)).toMatchObject({ entriesCount: 2 });
  expect(await club.all("entries")).toHaveLength(2);
});

test("ten orders with one id arrive together, and all get the one answer that was recorded", async () => {
  const club = await newClub();
  const { guest, booking } = await club.seat();
  const order = { id: randomUUID(), bookingId: booking.id };
  const replies = await Promise.all(
    range(1, 11).map((qty) =>
      guest.send("placeOrder", { ...order, lines: [lineOf(club.menu.lager, qty)] }),
    ),
  );
  const { spendCents } = await club.get("bookings", booking.id);
  expect(replies.map(({ totalCents }) => totalCents)).toEqual(Array(10).fill(spendCents));
});

test("ten simultaneous calls leave one open", async () => {
  const club = await newClub();
  const { guest, booking } = await club.seat();
  expect(
    await outcomes(range(10).map(() => guest.send("callWaiter", { bookingId: booking.id }))),
  ).toEqual({ ok: 1, call_open: 9 });
  expect(await club.all("waiterCalls")).toHaveLength(1);
});

test("one waiter adds 2 × €8 while another adds €120, and the spend is €136", async () => {
  const club = await newClub();
  const [{ booking }, waiters] = await Promise.all([
    club.seat(),
    many(2, () => club.staff("waiter")),
  ]);
  const lines = [lineOf(club.menu.lager, 2), lineOf(club.menu.champagne)];
  await Promise.all(
    waiters.map((waiter, index) =>
      waiter.does("placeOrder", { bookingId: booking.id, lines: [lines[index]] }),
    ),
  );
  expect(await club.get("bookings", booking.id)).toMatchObject({ spendCents: 13_600 });
  expect(await club.all("orders")).toHaveLength(2);

  const payment = { bookingId: booking.id, method: "card", amountCents: 13_600 };
  expect(await outcomes(waiters.map((waiter) => waiter.send("recordPayment", payment)))).toEqual({
    ok: 1,
    already_paid: 1,
  });
});

test("two bartenders tap the same new order, and it is preparing", async () => {
  const club = await newClub();
  const [{ guest, booking }, bartenders] = await Promise.all([
    club.seat(),
    many(2, () => club.staff("bar")),
  ]);
  const orderId = await guest.does("placeOrder", {
    bookingId: booking.id,
    lines: [lineOf(club.menu.lager)],
  });
  const tap = (bartender) =>
    bartender.send("setOrderStatus", { orderId, from: "new", to: "preparing" });
  expect(await outcomes(bartenders.map(tap))).toEqual({ ok: 1, status_changed: 1 });
  expect(await club.get("orders", orderId)).toMatchObject({ status: "preparing" });
});

test(
  "a move racing a booking for the same table leaves one holder and no orphan lock",
  { repeats: 4 },
  async () => {
    const club = await newClub();
    const [{ booking }, waiter, rival] = await Promise.all([
      club.book(),
      club.staff("waiter"),
      club.guest(),
    ]);
    const target = { eventId: club.event.id, tableId: club.tables.T2.id };
    const race = [
      waiter.send("moveBooking", { ...target, bookingId: booking.id }),
      rival.send("bookTable", { ...target, partySize: 2 }),
    ];
    expect(await outcomes(race)).toEqual({ ok: 1, table_taken: 1 });

    const tablesOf = (docs) => docs.map(({ tableId }) => tableId).sort();
    expect(tablesOf(await club.find("tableLocks", ["eventId", "==", club.event.id]))).toEqual(
      tablesOf(await club.all("bookings")),
    );
  },
);
