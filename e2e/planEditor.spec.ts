import { range } from "es-toolkit";
import { test } from "./crowdedClub";
import { EditorDevice, LAPTOP } from "./devices/EditorDevice";
import { GuestPhone } from "./devices/GuestPhone";
import { expect, newClub } from "./fixtures";

/** A standard table is 2.2 m wide. */
const metreOn = async (device) => (await device.boxOf(device.piece("T1"))).width / 2.2;

const stored = (club, { id }) => expect.poll(() => club.get("tables", id));

test("a manager draws a room from nothing on a phone", async ({ device }) => {
  const club = await newClub();
  for (const table of Object.values(club.tables))
    await club.put("tables", { ...table, archived: true });
  const phone = await device(EditorDevice);
  await phone.open(club, "floor");
  await expect(phone.heading("An empty room")).toBeVisible();
  await phone.inspect("plan-editor-empty");

  await phone.tap("Add table");
  await phone.field("Label").fill("V1");
  await phone.choose("VIP");
  await phone.tap("Seats: one more");
  await phone.field("Minimum spend (€)").fill("450,50");
  await phone.inspect("plan-editor-table");
  await phone.save();
  for (const label of ["V2", "V3", "V4", "V5"]) {
    await phone.tap("Duplicate");
    await expect(phone.heading(`Table ${label}`)).toBeVisible();
    await expect(phone.text(/Overlaps/)).toHaveCount(0);
  }
  await expect(phone.piece("V5")).toHaveAccessibleName("Table V5, VIP · 5 seats · €450.50");

  await phone.tap("Done");
  await phone.tap("Add area");
  await phone.choose("Dance floor");
  await phone.field("Width (m)").fill("7,5");
  await phone.field("Depth (m)").fill("0");
  await phone.tap("Save");
  await expect(phone.text("Enter from 1 to 100 metres.")).toBeVisible();
  await phone.inspect("plan-editor-area");
  await phone.field("Depth (m)").fill("6");
  await phone.save();
  const [area] = await club.all("areas");
  expect(area).toMatchObject({ label: "Dance floor", width: 7.5, height: 6 });

  await phone.drag(phone.piece("Dance floor"), 0, 100);
  await expect.poll(async () => (await club.get("areas", area.id)).y).toBeGreaterThan(area.y + 3);
  await phone.inspect("plan-editor");
  await phone.tap("Edit");
  await phone.remove("area");
  await expect(phone.piece("Dance floor")).toBeHidden();
  await expect(phone.text("5 tables · 25 seats")).toBeVisible();
});

test("a dragged table snaps to the grid and to its neighbours, zoomed in or not", async ({
  device,
}) => {
  const club = await newClub();
  await club.addTable({ label: "T3", x: 9.2, y: 12.2 });
  const laptop = await device(EditorDevice, LAPTOP);
  await laptop.open(club, "floor");

  let metre = await metreOn(laptop);
  await laptop.drag(laptop.piece("T2"), 3.1 * metre, 6.9 * metre);
  await stored(club, club.tables.T2).toMatchObject({ x: 9.2, y: 9 });
  await laptop.inspect("plan-editor-laptop");

  await laptop.tap("Zoom in");
  metre *= 1.6;
  await expect.poll(() => metreOn(laptop)).toBeCloseTo(metre, 1);
  await laptop.drag(laptop.piece("T2"), 0, 2.1 * metre);
  await stored(club, club.tables.T2).toMatchObject({ x: 9.2, y: 11 });
  await expect(laptop.text(/^Overlaps table T3/)).toBeVisible();
});

test("a table moves by keyboard, and by buttons from the list", async ({ device }) => {
  const club = await newClub();
  const phone = await device(EditorDevice);
  await phone.open(club, "floor");

  await phone.piece("T2").press("Enter");
  for (const key of ["Right", "Right", "Right", "Down", "Left", "Down"]) {
    await phone.page.keyboard.press(`Arrow${key}`);
  }
  await expect(phone.page.getByRole("status")).toContainText("Table T2, 7 m across, 3 m down");
  await stored(club, club.tables.T2).toMatchObject({ x: 7, y: 3 });

  await phone.tap("Show as a list");
  await phone.choose(/^Table V1/);
  await phone.tap("Move down");
  await stored(club, club.tables.V1).toMatchObject({ x: 4, y: 7.5 });
  await phone.inspect("plan-editor-list");
});

test("a booked table keeps its place and its seats, and an unused one goes", async ({ device }) => {
  const club = await newClub();
  const T9 = await club.addTable({ label: "T9", x: 10 });
  await club.book({ partySize: 4 });
  const phone = await device(EditorDevice);
  await phone.open(club, "floor");

  await phone.piece("T1").click();
  await phone.tap("Edit");
  await phone.remove("table");
  await expect(phone.text(/This table is booked for \w+day/)).toBeVisible();
  await phone.tap("Not now");
  await phone.tap("Seats: one fewer");
  await phone.tap("Save");
  await expect(phone.text(/A party of 4 has this table/)).toBeVisible();
  await phone.tap("Close");
  await expect(phone.heading("Discard your changes?")).toBeVisible();
  await phone.tap("Discard");

  await phone.piece("T9").click();
  await phone.tap("Edit");
  await phone.remove("table");
  await stored(club, T9).toMatchObject({ archived: true });
  await expect(phone.piece("T9")).toBeHidden();
  await stored(club, club.tables.T1).toEqual(club.tables.T1);
});

test("a move that another manager overtook, or that was not saved, says so", async ({ device }) => {
  const club = await newClub();
  const { T2 } = club.tables;
  const colleague = await club.staff("manager");
  const phone = await device(EditorDevice);
  await phone.open(club, "floor");

  await phone.carry(phone.piece("T2"), 60, 0);
  await colleague.does("moveOnPlan", { pieceId: T2.id, before: T2, after: { x: 12, y: 2 } });
  await phone.page.mouse.up();
  await expect(phone.text(/Someone else has just moved T2/)).toBeVisible();
  await expect(phone.text(/12 m across, 2 m down/)).toBeAttached();

  await phone.setAirplaneMode(true);
  await phone.tap("Move down");
  await expect(phone.text(/T2 is back where it was/)).toBeVisible();
  await expect(phone.text(/12 m across, 2 m down/)).toBeAttached();
});

test("a finger drags a table too, but a guest's drag only pans", async ({ device }) => {
  const club = await newClub();
  const [phone, guest] = [await device(EditorDevice, { hasTouch: true }), await device(GuestPhone)];
  await phone.open(club, "floor");
  const { x, y } = await phone.boxOf(phone.piece("T2"));
  const metre = await metreOn(phone);
  const screen = await phone.page.context().newCDPSession(phone.page);
  const touch = (type, touchPoints) =>
    screen.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", [{ x, y }]);
  for (const step of range(1, 5)) await touch("touchMove", [{ x: x + step * metre, y }]);
  await touch("touchEnd", []);
  await stored(club, club.tables.T2).toMatchObject({ x: 10, y: 2 });

  await guest.page.goto(`/event/${club.event.id}/tables`);
  await guest.table("T2").hover({ position: { x: 5, y: 5 } });
  await guest.page.mouse.down();
  for (const at of [25, 45]) await guest.table("T2").hover({ position: { x: at, y: at } });
  await guest.page.mouse.up();
  await guest.page.waitForTimeout(500);
  await expect(guest.sheet()).toBeHidden();
  await guest.table("T2").press("Enter");
  await expect(guest.heading("Table T2")).toBeVisible();
});

test("a full room of 500 tables can be rearranged, and refuses one more", async ({
  crowdedClub,
}) => {
  const { club, device } = crowdedClub;
  const spot = (index) => ({ x: 2 + (index % 25) * 3, y: 11 + Math.floor(index / 25) * 3 });
  const tables = range(497).map((index) => ({
    ...club.tables.T1,
    ...spot(index),
    id: crypto.randomUUID(),
    label: `S${index}`,
  }));
  const { db } = club.dependencies;
  await tables
    .reduce((batch, table) => batch.set(db.doc(`tables/${table.id}`), table), db.batch())
    .commit();
  const laptop = await device(EditorDevice, LAPTOP);
  await laptop.open(club, "floor");
  await expect(laptop.text(/^500 tables/)).toBeVisible();

  await laptop.drag(laptop.piece("S12"), 0, -60);
  await expect.poll(async () => (await club.get("tables", tables[12].id)).y).toBeLessThan(8);
  await laptop.tap("Duplicate");
  await expect(laptop.text("A venue can have 500 tables at most.")).toBeVisible();
});
