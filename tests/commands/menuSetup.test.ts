import { menuSections } from "@banquette/domain/menu/sections";
import { previewImport } from "@banquette/domain/setup/menu/previewImport";
import { readMenuFile } from "@banquette/domain/setup/menu/readMenuFile";
import { changeOf } from "@banquette/domain/setup/menu/saveMenuItems";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { lineOf } from "../support/club";
import { fingerprint, newClub } from "../support/server";

async function setUp() {
  const club = await newClub();
  const [manager, colleague] = await Promise.all([club.staff("manager"), club.staff("manager")]);

  /** What the app would send for this file, going by the menu as it is now. */
  async function importOf(text) {
    const fallback = { tab: "central", section: "Other" };
    const { lines } = previewImport(readMenuFile(text), await club.all("menuItems"), fallback);
    return { changes: lines.map(({ item, after }) => changeOf(item, after)) };
  }
  const centralBar = async () =>
    menuSections(await club.all("menuItems"), "central").flatMap(({ items }) =>
      items.map(({ name, priceCents }) => `${name} ${priceCents / 100}`),
    );
  return { club, manager, colleague, importOf, centralBar, ...club.menu };
}

const edit = (item, fields) => ({ changes: [changeOf(item, { ...item, ...fields })] });
const add = (fields) => ({ changes: [changeOf(undefined, fields)] });
const fileOf = (count) => ["name,price", ...range(count).map((n) => `Bottle ${n},90`)].join("\n");

test("importing again updates rather than doubles, and the price that a waiter quoted holds", async () => {
  const { club, manager, importOf, centralBar, rose } = await setUp();
  await manager.does("saveMenuItems", await importOf("name;price\nRosé;12,50\nCola;7"));
  await manager.does("saveMenuItems", await importOf("name;price\nRosé;12,50\nCola;6"));
  expect(await centralBar()).toEqual(["Lager 8", "Rosé 12.5", "Cola 6"]);

  const [{ booking }, waiter] = await Promise.all([club.seat(), club.staff("waiter")]);
  await waiter.does("placeOrder", { bookingId: booking.id, lines: [lineOf(rose)] });
  expect(await club.get("bookings", booking.id)).toMatchObject({ spendCents: rose.priceCents });
});

test("two simultaneous imports of one file add its items once", async () => {
  const { manager, colleague, importOf, centralBar } = await setUp();
  const fields = await importOf("name;price\nCola;7\nTea;4");
  await Promise.all([manager, colleague].map((sender) => sender.does("saveMenuItems", fields)));
  expect(await centralBar()).toEqual(["Lager 8", "Rosé 85", "Cola 7", "Tea 4"]);
});

test.each([
  ["Lager", "edited_elsewhere"],
  ["Cola", "item_exists"],
])(
  "an import saves nothing when %s was priced differently since its preview",
  async (name, reason) => {
    const { manager, colleague, importOf } = await setUp();
    const previewed = await importOf(`name;price\nTea;4\n${name};9`);
    await colleague.does("saveMenuItems", await importOf(`name;price\n${name};10`));
    const untouched = await fingerprint();

    expect(await manager.send("saveMenuItems", previewed)).toEqual({ ok: false, reason });
    expect(await fingerprint()).toEqual(untouched);
  },
);

test("edits to different fields of an item are both kept", async () => {
  const { club, manager, colleague, lager } = await setUp();
  await Promise.all([
    manager.does("saveMenuItems", edit(lager, { priceCents: 900 })),
    colleague.does("saveMenuItems", edit(lager, { name: "Pils" })),
  ]);
  expect(await club.get("menuItems", lager.id)).toMatchObject({ name: "Pils", priceCents: 900 });
});

test("an item cannot take the name of another in its section", async () => {
  const { manager, lager } = await setUp();
  const reply = await manager.send("saveMenuItems", edit(lager, { section: "Wine", name: "rose" }));
  expect(reply).toEqual({ ok: false, reason: "item_exists" });
});

test("two managers add one name to a section at once, and it is listed once, last", async () => {
  const { manager, colleague, centralBar, lager } = await setUp();
  await Promise.all([
    manager.send("saveMenuItems", add({ ...lager, name: "Ale" })),
    colleague.send("saveMenuItems", add({ ...lager, name: "Ale" })),
  ]);
  expect(await centralBar()).toEqual(["Lager 8", "Ale 8", "Rosé 85"]);
});

test("an item joins a section that its sender spelt another way", async () => {
  const { manager, centralBar, lager } = await setUp();
  await manager.does("saveMenuItems", add({ ...lager, section: "BEER", name: "Ale" }));
  expect(await centralBar()).toEqual(["Lager 8", "Ale 8", "Rosé 85"]);
});

test("a removed item is archived, takes no edits, and returns under its own id", async () => {
  const { club, manager, importOf, lager } = await setUp();
  await manager.does("removeMenuItems", { menuItemIds: [lager.id, lager.id] });
  expect(await club.get("menuItems", lager.id)).toEqual({ ...lager, archived: true });
  expect(await manager.send("saveMenuItems", edit(lager, { priceCents: 1 }))).toMatchObject({
    reason: "not_found",
  });

  await manager.does("saveMenuItems", await importOf("section;name;price\nBeer;Lager;9"));
  expect(await club.get("menuItems", lager.id)).toMatchObject({
    archived: false,
    priceCents: 900,
    pastPrices: [{ priceCents: 800 }],
  });
});

test("items move within their section, and sections within their tab", async () => {
  const { club, manager, centralBar, rose } = await setUp();
  const stout = await club.addItem({ name: "Stout" });
  const move = ({ id }, scope, direction) =>
    manager.does("moveOnMenu", { menuItemId: id, scope, direction });

  await move(stout, "item", "up");
  await move(stout, "item", "up");
  expect(await centralBar()).toEqual(["Stout 8", "Lager 8", "Rosé 85"]);
  await move(stout, "section", "down");
  await move(rose, "item", "down");
  expect(await centralBar()).toEqual(["Rosé 85", "Stout 8", "Lager 8"]);
});

test("a section keeps its rank as items join it, leave it and rename it", async () => {
  const { manager, importOf, centralBar, lager, rose } = await setUp();
  await manager.does(
    "saveMenuItems",
    await importOf("section;name;price\nSofts;Cola;7\nBeer;Stout;9"),
  );
  await manager.does("saveMenuItems", edit(lager, { section: "Softs" }));
  await manager.does("saveMenuItems", edit(rose, { section: "By the glass" }));
  expect(await centralBar()).toEqual(["Stout 9", "Rosé 85", "Cola 7", "Lager 8"]);
});

test("only the venue's own manager changes its menu", async () => {
  const { club, lager } = await setUp();
  const [rival, bar] = [(await setUp()).manager, await club.staff("bar")];
  const untouched = await fingerprint();

  for (const [type, fields] of [
    ["saveMenuItems", edit(lager, { priceCents: 1 })],
    ["saveMenuItems", edit(lager, { name: "Mine" })],
    ["removeMenuItems", { menuItemIds: [lager.id] }],
    ["moveOnMenu", { menuItemId: lager.id, scope: "section", direction: "down" }],
  ]) {
    for (const sender of [rival, bar]) {
      expect(await sender.send(type, fields), type).toEqual({ ok: false, reason: "not_allowed" });
    }
  }
  expect(await fingerprint()).toEqual(untouched);
});

test("a menu takes 2,000 items in one import, and no more", async () => {
  const { club, manager, importOf, lager } = await setUp();

  const tooMany = await manager.send("saveMenuItems", await importOf(fileOf(1_998)));
  expect(tooMany).toEqual({ ok: false, reason: "too_many_items" });
  await manager.does("saveMenuItems", await importOf(fileOf(1_997)));
  expect(await club.all("menuItems")).toHaveLength(2_000);
  expect(await manager.send("saveMenuItems", add({ ...lager, name: "Ale" }))).toEqual(tooMany);
});

test("of two managers who add the menu's last item at once, one is refused", async () => {
  const { manager, colleague, importOf, lager, champagne } = await setUp();
  await manager.does("saveMenuItems", await importOf(fileOf(1_996)));

  const replies = await Promise.all([
    manager.send("saveMenuItems", add({ ...lager, name: "Ale" })),
    colleague.send("saveMenuItems", add({ ...champagne, name: "Magnum" })),
  ]);
  expect(replies.filter(({ ok }) => !ok)).toEqual([{ ok: false, reason: "too_many_items" }]);
});
