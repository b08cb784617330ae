import { HOUR } from "@banquette/domain/time";
import { expect, test } from "vitest";
import { lineOf } from "../support/club";
import { newClub } from "../support/server";

test("a walk-in takes the same lock as a guest, held-back tables included", async () => {
  const club = await newClub();
  const { T1, T2 } = club.tables;
  await club.put("events", { ...club.event, heldTableIds: [T2.id] });
  const door = await club.staff("door");
  const walkIn = {
    eventId: club.event.id,
    guestName: "Wally",
    guestPhone: "",
    request: "",
    partySize: 3,
  };

  const seated = await door.does("bookForGuest", { ...walkIn, tableId: T2.id, seatNow: true });
  await door.does("bookForGuest", { ...walkIn, tableId: T1.id });
  expect(await club.get("bookings", seated)).toMatchObject({
    guestId: null,
    status: "checked_in",
    entriesCount: 3,
  });
  expect(await door.send("bookForGuest", { ...walkIn, tableId: T2.id })).toMatchObject({
    reason: "table_taken",
  });
  await expect(club.book()).rejects.toThrow("table_taken");
});

test("a move keeps the code and the bill, relabels open tickets and frees the old table", async () => {
  const club = await newClub();
  const [{ booking }, waiter] = await Promise.all([
    club.seat({ partySize: 4 }),
    club.staff("waiter"),
  ]);
  const { id: bookingId, entryCode } = booking;
  await waiter.does("placeOrder", { bookingId, lines: [lineOf(club.menu.lager)] });
  const small = await club.addTable({ label: "T9", seats: 2 });
  expect(await waiter.send("moveBooking", { bookingId, tableId: small.id })).toMatchObject({
    reason: "too_few_seats",
  });

  await waiter.does("moveBooking", { bookingId, tableId: club.tables.V1.id });
  expect(await club.get("bookings", bookingId)).toMatchObject({
    tableLabel: "V1",
    entryCode,
    spendCents: 800,
    minSpendCents: 0,
  });
  expect(await club.all("orders")).toMatchObject([{ tableLabel: "V1" }]);
  await club.book();
  expect(await waiter.send("moveBooking", { bookingId, tableId: club.tables.T1.id })).toMatchObject(
    { reason: "table_taken" },
  );
});

test("a party grows to the table's seats, and shrinks to those inside", async () => {
  const club = await newClub();
  const [{ booking }, manager] = await Promise.all([club.seat(), club.staff("manager")]);
  const pass = { eventId: club.event.id, code: booking.entryCode };
  await manager.does("scanEntry", pass);
  const resize = (partySize) => manager.send("resizeParty", { bookingId: booking.id, partySize });

  expect(await resize(1)).toMatchObject({ reason: "more_inside" });
  expect(await resize(5)).toMatchObject({ reason: "too_few_seats" });
  await resize(3);
  expect(await manager.send("scanEntry", pass)).toMatchObject({ ok: true, entriesCount: 3 });
});

test("releasing a booking frees its table and tells the guest, unless the party is inside", async () => {
  const club = await newClub({ event: { startsAt: Date.now() + HOUR } });
  const [absent, inside, waiter] = await Promise.all([
    club.book(),
    club.seat({ tableId: club.tables.T2.id }),
    club.staff("waiter"),
  ]);
  const release = ({ booking }, cause) =>
    waiter.send("releaseBooking", { bookingId: booking.id, cause });

  expect(await release(absent, "no_show")).toMatchObject({ reason: "not_started" });
  expect(await release(inside, "cancelled_by_venue")).toMatchObject({ reason: "party_inside" });
  await release(absent, "cancelled_by_venue");
  expect(await release(absent, "cancelled_by_venue")).toMatchObject({ reason: "booking_closed" });
  expect(await club.all("notices")).toMatchObject([
    { guestId: absent.guest.id, kind: "cancelled_by_venue" },
  ]);
  expect((await club.book()).booking).toMatchObject({ tableLabel: "T1" });
});
