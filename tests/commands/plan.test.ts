import { HOUR } from "@banquette/domain/time";
import { handlers } from "@banquette/functions/commands/index";
import { createCommandRunner } from "@banquette/functions/runner/runCommand";
import { delay, range } from "es-toolkit";
import { expect, test } from "vitest";
import { lineOf } from "../support/club";
import { fingerprint, newClub } from "../support/server";

const NEW_TABLE = { label: "T9", seats: 6, category: "vip", minSpendCents: 30_000, x: 9, y: 9 };
const NEW_AREA = { label: "Bar", kind: "bar", width: 6, height: 2, x: 8, y: 14 };

async function setUp() {
  const club = await newClub();
  return { club, manager: await club.staff("manager"), ...club.tables };
}

const edit = (table, changes) => ({
  tableId: table.id,
  before: table,
  after: { ...table, ...changes },
});

test("a booked table is not removed, and an unused one is archived", async () => {
  const { club, manager, T1 } = await setUp();
  const tableId = await manager.does("addTable", NEW_TABLE);
  await club.book();

  expect(await manager.send("removeTable", { tableId: T1.id })).toEqual({
    ok: false,
    reason: "table_booked",
    startsAt: club.event.startsAt,
  });
  await manager.does("removeTable", { tableId });
  expect(await club.get("tables", T1.id)).toEqual(T1);
  expect(await club.get("tables", tableId)).toMatchObject({ ...NEW_TABLE, archived: true });
});

test("a no-show holds its table until the night ends, and a seated party while bills are settled", async () => {
  const { club, manager, T1, T2 } = await setUp();
  await club.book();
  await club.seat({ tableId: T2.id });

  club.setTime(club.event.endsAt + HOUR);
  expect(await manager.send("removeTable", { tableId: T1.id })).toEqual({ ok: true });
  expect(await manager.send("removeTable", { tableId: T2.id })).toMatchObject({ ok: false });
  club.setTime(club.event.endsAt + 13 * HOUR);
  expect(await manager.send("removeTable", { tableId: T2.id })).toEqual({ ok: true });
});

test("a booking keeps its seats and its minimum spend, and follows its table's label", async () => {
  const { club, manager, V1 } = await setUp();
  const { booking } = await club.book({ tableId: V1.id, partySize: 6 });

  expect(await manager.send("editTable", edit(V1, { seats: 5 }))).toMatchObject({
    reason: "seats_booked",
    partySize: 6,
  });
  await manager.does("editTable", edit(V1, { seats: 6, label: "V7", minSpendCents: 90_000 }));
  expect(await club.get("bookings", booking.id)).toMatchObject({
    status: "confirmed",
    tableLabel: "V7",
    minSpendCents: 50_000,
  });
});

test.each([
  ["removeTable", (table) => ({ tableId: table.id })],
  ["editTable", (table) => edit(table, { seats: 2 })],
])(
  "of %s and a booking made between its read and its commit, one wins",
  async (type, fieldsFor) => {
    const { club, manager, T1 } = await setUp();
    const guest = await club.guest();
    const handler = handlers.find((candidate) => candidate.type === type);
    let booking;
    async function read(...args) {
      const state = await handler.read(...args);
      booking ??= guest.send("bookTable", { eventId: club.event.id, tableId: T1.id, partySize: 4 });
      await Promise.race([booking, delay(1_000)]);
      return state;
    }

    const run = createCommandRunner(club.dependencies, [{ ...handler, read }]);
    const envelope = { type, id: crypto.randomUUID(), madeAt: Date.now() };
    const change = await run(manager.caller, { ...envelope, ...fieldsFor(T1) });
    expect([change.ok, (await booking).ok].sort()).toEqual([false, true]);
  },
);

test("a label is unique in its venue, even when two managers take it at once", async () => {
  const { club, manager, T1, T2 } = await setUp();
  const colleague = await club.staff("manager");
  const replies = await Promise.all([
    manager.send("addTable", NEW_TABLE),
    colleague.send("editTable", edit(T2, { label: " t9 " })),
  ]);
  expect(replies.filter(({ ok }) => !ok)).toEqual([{ ok: false, reason: "label_taken" }]);

  await manager.does("removeTable", { tableId: T1.id });
  expect(await manager.send("addTable", { ...NEW_TABLE, label: "T1" })).toMatchObject({ ok: true });
});

test("two managers' edits merge, unless they changed the same thing", async () => {
  const { club, manager, T1 } = await setUp();
  const colleague = await club.staff("manager");
  const moveTo = (x) => ({ pieceId: T1.id, before: T1, after: { x, y: T1.y } });
  await Promise.all([
    manager.does("editTable", edit(T1, { seats: 6 })),
    colleague.does("moveOnPlan", moveTo(11)),
  ]);

  const overtaken = { ok: false, reason: "edited_elsewhere" };
  expect(await colleague.send("editTable", edit(T1, { seats: 8 }))).toEqual(overtaken);
  expect(await manager.send("moveOnPlan", moveTo(5))).toEqual(overtaken);
  expect(await club.get("tables", T1.id)).toEqual({ ...T1, seats: 6, x: 11 });
});

test("two drags along different axes do not merge into a third spot", async () => {
  const { club, manager, T1 } = await setUp();
  const dragTo = (x, y) =>
    manager.send("moveOnPlan", { pieceId: T1.id, before: T1, after: { x, y } });
  await dragTo(11, T1.y);

  expect(await dragTo(T1.x, 9)).toEqual({ ok: false, reason: "edited_elsewhere" });
  expect(await club.get("tables", T1.id)).toEqual({ ...T1, x: 11 });
});

test("a table's new label reaches its open bar tickets, and not those already served", async () => {
  const { club, manager, T1 } = await setUp();
  const { guest, booking } = await club.seat();
  const order = () =>
    guest.does("placeOrder", { bookingId: booking.id, lines: [lineOf(club.menu.lager)] });
  const [open, served] = [await order(), await order()];
  await club.put("orders", { ...(await club.get("orders", served)), status: "served" });

  await manager.does("editTable", edit(T1, { label: "T7" }));

  expect(await club.get("orders", open)).toMatchObject({ tableLabel: "T7" });
  expect(await club.get("orders", served)).toMatchObject({ tableLabel: "T1" });
});

test("an area is added, edited, moved and removed", async () => {
  const { club, manager } = await setUp();
  const areaId = await manager.does("addArea", NEW_AREA);
  await manager.does("moveOnPlan", { pieceId: areaId, before: NEW_AREA, after: { x: -2, y: 3 } });
  await manager.does("editArea", { areaId, before: NEW_AREA, after: { ...NEW_AREA, width: 9 } });
  expect(await club.all("areas")).toMatchObject([{ ...NEW_AREA, width: 9, x: -2, y: 3 }]);

  await manager.does("removeArea", { areaId });
  expect(await club.all("areas")).toEqual([]);
});

test("only the venue's own manager changes its plan", async () => {
  const { club, manager, T1 } = await setUp();
  const areaId = await manager.does("addArea", NEW_AREA);
  const [rival, waiter] = [(await setUp()).manager, await club.staff("waiter")];
  const untouched = await fingerprint();

  for (const [type, fields] of [
    ["editTable", edit(T1, { label: "Mine" })],
    ["removeTable", { tableId: T1.id }],
    ["moveOnPlan", { pieceId: T1.id, before: T1, after: { x: 0, y: 0 } }],
    ["moveOnPlan", { pieceId: areaId, before: NEW_AREA, after: { x: 0, y: 0 } }],
    ["editArea", { areaId, before: NEW_AREA, after: { ...NEW_AREA, label: "Mine" } }],
    ["removeArea", { areaId }],
  ]) {
    for (const sender of [rival, waiter]) {
      expect(await sender.send(type, fields), type).toEqual({ ok: false, reason: "not_allowed" });
    }
  }
  expect(await rival.send("addTable", { ...NEW_TABLE, id: T1.id })).toMatchObject({ ok: false });
  expect(await fingerprint()).toEqual(untouched);

  await rival.does("addTable", { ...NEW_TABLE, venueId: club.venue.id });
  expect(await club.all("tables")).toHaveLength(3);
});

test.each([{ label: " " }, { seats: 0 }, { seats: 31 }, { minSpendCents: -1 }, { x: 1e9 }])(
  "a table with %o is refused",
  async (fields) => {
    const { manager } = await setUp();
    expect(await manager.send("addTable", { ...NEW_TABLE, ...fields })).toMatchObject({
      reason: "invalid_input",
    });
  },
);

test("the 501st table is refused, until one is removed", async () => {
  const { club, manager, T1 } = await setUp();
  await Promise.all(range(497).map((index) => club.addTable({ label: `S${index}` })));
  expect(await manager.send("addTable", NEW_TABLE)).toMatchObject({ reason: "too_many_tables" });

  await manager.does("removeTable", { tableId: T1.id });
  expect(await manager.send("addTable", NEW_TABLE)).toMatchObject({ ok: true });
});
