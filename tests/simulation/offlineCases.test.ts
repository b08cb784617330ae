import { DAY, MINUTE } from "@banquette/domain/time";
import { expect, test } from "vitest";
import { disagreement, isSetAside } from "@/lib/outbox/entry";
import { lineOf } from "../support/club";
import { newClub } from "../support/server";
import { CONDITIONS } from "./network";
import { simulate } from "./world";

async function night({ owing = false, ...options } = {}) {
  const club = await newClub(options);
  const { guest, booking } = await club.book();
  const bookingId = booking.id;
  if (owing)
    await (
      await club.staff("waiter")
    ).does("placeOrder", { bookingId, lines: [lineOf(club.menu.rose)] });
  return {
    club,
    guest,
    bookingId,
    world: await simulate(club),
    scan: { eventId: club.event.id, code: booking.entryCode },
    stored: () => club.get("bookings", bookingId),
  };
}

test("with Wi-Fi up and the server silent, a scan is valid 1/2 and pending within the deadline", async () => {
  const { world, scan } = await night();
  const door = await world.phone("door");
  door.setCondition("silent");
  const startedAt = world.timeline.now;

  expect(await door.does("scanEntry", scan)).toMatchObject({
    sync: "pending",
    result: { ok: true, entriesCount: 1, partySize: 2 },
  });
  expect(await door.does("scanEntry", scan)).toMatchObject({ result: { entriesCount: 2 } });
  expect(await door.does("scanEntry", scan)).toMatchObject({
    result: { reason: "already_entered" },
  });
  // Only the first waited: the others were behind an overdue entry.
  expect(world.timeline.now - startedAt).toBeLessThan(600);
  await world.timeline.pass(7_000);
  expect(door.run.connection.isOnline()).toBe(false);
});

test("queued cash goes out though the phone never reports that its network is back", async () => {
  const { world, bookingId, stored } = await night({ owing: true });
  const waiter = await world.phone("waiter");
  waiter.setCondition("airplane");
  await waiter.does("recordPayment", { bookingId, method: "cash", amountCents: 8500 });
  await world.timeline.pass(MINUTE);
  expect(waiter.run.connection.isOnline()).toBe(false);

  waiter.condition = CONDITIONS.good;
  await world.timeline.pass(3_000);
  expect(await stored()).toMatchObject({ paidCents: 8500 });

  waiter.setCondition("airplane");
  expect(waiter.run.connection.isOnline()).toBe(false);
});

test("an online waiter can order for a party that an offline door admitted", async () => {
  const { club, world, scan, bookingId } = await night();
  const [door, waiter] = [await world.phone("door"), await world.phone("waiter")];
  door.setCondition("airplane");
  await door.does("scanEntry", scan);
  expect(
    await waiter.does("placeOrder", { bookingId, lines: [lineOf(club.menu.lager)] }),
  ).toMatchObject({ sync: "done", result: { ok: true } });
});

test("an accepted payment shows as paid, also after a restart, though no snapshot came", async () => {
  const { world, bookingId } = await night({ owing: true });
  const waiter = await world.phone("waiter");
  waiter.setCondition("blind");
  expect(
    await waiter.does("recordPayment", { bookingId, method: "card", amountCents: 8500 }),
  ).toMatchObject({ sync: "done" });

  waiter.setCondition("airplane");
  await waiter.restart();
  expect(waiter.night).toMatchObject({ bookings: [{ paidCents: 8500 }], orders: [{ paid: true }] });
  await world.recover();
  expect(waiter.entries).toEqual([]);
  expect(waiter.night.bookings).toMatchObject([{ paidCents: 8500 }]);
});

test("cash queued while the password is reset goes out after the next sign-in", async () => {
  const { club, world, bookingId, stored } = await night({ owing: true });
  const waiter = await world.phone("waiter");
  waiter.setCondition("airplane");
  await waiter.does("recordPayment", { bookingId, method: "cash", amountCents: 5000 });
  await club.put("profiles", { ...waiter.staff.profile, epoch: 1 });

  waiter.setCondition("good");
  await world.timeline.pass(MINUTE);
  expect(await stored()).toMatchObject({ paidCents: 0 });
  waiter.caller = { ...waiter.caller, epoch: 1 };
  await waiter.restart();
  await world.recover();
  expect(await stored()).toMatchObject({ paidCents: 5000 });
});

test("a made-up code that was let in is listed with its reason, and holds up nothing", async () => {
  const { club, world, scan, bookingId, stored } = await night();
  const phone = await world.phone("manager");
  phone.setCondition("airplane");
  await phone.does("scanEntry", scan);
  const madeUp = await phone.does("scanEntry", { ...scan, code: "A".repeat(22) });
  expect(madeUp.sync).toBe("undecided");
  await world.timeline.finish(phone.outbox.confirm(madeUp.id));
  await phone.does("placeOrder", { bookingId, lines: [lineOf(club.menu.lager, 5)] });
  await phone.does("recordPayment", { bookingId, method: "card", amountCents: 4000 });

  await world.recover();
  expect(await stored()).toMatchObject({ entriesCount: 1, spendCents: 4000, paidCents: 4000 });
  expect(phone.entries.map(disagreement)).toEqual(["unknown_code"]);
  expect(await club.all("conflicts")).toMatchObject([
    { id: madeUp.id, reason: "unknown_code", applied: false },
  ]);
});

test("an order and its cash commit, the replies are lost and the app restarts: one of each", async () => {
  const { club, world, bookingId } = await night();
  const waiter = await world.phone("waiter");
  waiter.setCondition("airplane");
  await waiter.does("placeOrder", { bookingId, lines: [lineOf(club.menu.rose)] });
  await waiter.does("recordPayment", {
    bookingId,
    method: "cash",
    amountCents: 8500,
    receivedCents: 10_000,
  });
  for (const { command } of waiter.entries) await world.server.handle(waiter.caller, command);

  await waiter.restart();
  await world.recover();
  expect(await club.all("orders")).toMatchObject([{ status: "new", totalCents: 8500, paid: true }]);
  expect(await club.all("payments")).toMatchObject([{ changeCents: 1500, conflict: null }]);
  expect(waiter.entries).toEqual([]);
});

test("an entry on a booking cancelled meanwhile is kept with its time and flagged", async () => {
  const { club, guest, world, scan, bookingId, stored } = await night({
    event: { startsAt: Date.now() + DAY },
  });
  const door = await world.phone("door");
  door.setCondition("airplane");
  await guest.does("cancelBooking", { bookingId });
  const admittedAt = world.timeline.now;
  await door.does("scanEntry", scan);

  await world.timeline.pass(10 * MINUTE);
  await world.recover();
  expect(await stored()).toMatchObject({ status: "cancelled" });
  expect(await club.all("entries")).toMatchObject([
    { conflict: "cancelled", createdAt: admittedAt },
  ]);
  expect(door.entries.map(disagreement)).toEqual(["cancelled"]);
});

test("an order queued at €120 stays €120 when the price becomes €140", async () => {
  const { club, world, bookingId, stored } = await night();
  const { champagne } = club.menu;
  const waiter = await world.phone("waiter");
  waiter.setCondition("airplane");
  await waiter.does("placeOrder", { bookingId, lines: [lineOf(champagne)] });
  await club.reprice(champagne.id, 14_000);
  await world.server.reload();

  await world.recover();
  await waiter.does("placeOrder", {
    bookingId,
    lines: [lineOf(waiter.night.menuItems.find(({ id }) => id === champagne.id))],
  });
  expect(await stored()).toMatchObject({ spendCents: 12_000 + 14_000 });
  expect(await club.all("conflicts")).toEqual([]);
});

test.each([
  ["blind", { ok: false, reason: "already_paid", dueCents: 0 }, 8500],
  ["airplane", { ok: true }, 17_000],
])(
  "two waiters take the same €85, the second on a %s phone",
  async (condition, secondResult, paidCents) => {
    const { world, bookingId, stored } = await night({ owing: true });
    const [first, second] = [await world.phone("waiter"), await world.phone("waiter")];
    const payment = { bookingId, method: "cash", amountCents: 8500 };
    second.setCondition(condition);

    await first.does("recordPayment", payment);
    expect((await second.does("recordPayment", payment)).result).toMatchObject(secondResult);
    await world.recover();
    expect(await stored()).toMatchObject({ spendCents: 8500, paidCents });
    expect(second.entries.map(disagreement)).toEqual(secondResult.ok ? ["already_paid"] : []);
  },
);

test("two offline doors can admit the same pass, which is flagged when they sync", async () => {
  const { club, world, scan, stored } = await night();
  for (const door of [await world.phone("door"), await world.phone("door")]) {
    door.setCondition("airplane");
    await door.does("scanEntry", scan);
    await door.does("scanEntry", scan);
  }
  await world.recover();
  expect(await stored()).toMatchObject({ entriesCount: 2, admissions: { length: 4 } });
  expect(await club.all("conflicts")).toMatchObject([
    { reason: "already_entered" },
    { reason: "already_entered" },
  ]);
});

test("an entry that the server fails on three times steps aside, and can be retried", async () => {
  const { club, world, scan, bookingId, stored } = await night();
  const phone = await world.phone("manager");
  phone.failsOn = ({ type }) => type === "placeOrder";
  const order = await phone.does("placeOrder", { bookingId, lines: [lineOf(club.menu.lager)] });
  await phone.does("scanEntry", scan);
  await world.recover();
  expect(await stored()).toMatchObject({ entriesCount: 1, spendCents: 0 });
  expect(phone.entries.map(isSetAside)).toEqual([true]);

  phone.failsOn = undefined;
  await world.timeline.finish(phone.outbox.retry(order.id));
  await world.recover();
  expect(await stored()).toMatchObject({ spendCents: 800 });
});

test("an action that cannot be saved says so, and is never sent", async () => {
  const { world, scan, stored } = await night();
  const door = await world.phone("door");
  door.diskFull = true;
  expect((await door.does("scanEntry", scan)).result).toEqual({ ok: false, reason: "not_saved" });
  await world.recover();
  expect(await stored()).toMatchObject({ entriesCount: 0 });
  expect(door.night.bookings).toMatchObject([{ entriesCount: 0 }]);
});
