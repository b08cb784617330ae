import { readFile } from "node:fs/promises";
import { menuSections } from "@banquette/domain/menu/sections";
import { range } from "es-toolkit";
import { test } from "./crowdedClub";
import { EditorDevice, LAPTOP } from "./devices/EditorDevice";
import { expect, newClub } from "./fixtures";

const centralBar = (club) =>
  expect.poll(async () =>
    menuSections(await club.all("menuItems"), "central").map(
      ({ section, items }) => `${section}: ${items.map(({ name }) => name).join(", ")}`,
    ),
  );

test("a manager adds, edits, orders and removes items and sections", async ({ device }) => {
  const club = await newClub();
  const phone = await device(EditorDevice);
  await phone.open(club, "menu");
  await phone.openTab(/^Central bar/);

  await phone.tap("Add item");
  await phone.field("Name").fill("Pale ale");
  await phone.field("Price (€)").fill("9,50");
  await phone.choose("Beer");
  await phone.inspect("menu-editor-item");
  await phone.save();
  await expect(phone.button("Edit Pale ale, €9.50")).toBeVisible();

  await phone.page.getByRole("switch", { name: "Lager is available" }).click();
  await expect(phone.text("€8.00 · Sold out")).toBeVisible();
  await phone.inspect("menu-editor");

  await phone.tap("Reorder");
  await phone.tap("Move Pale ale up");
  await centralBar(club).toEqual(["Beer: Pale ale, Lager", "Wine: Rosé"]);
  await phone.tap("Move section Wine up");
  await centralBar(club).toEqual(["Wine: Rosé", "Beer: Pale ale, Lager"]);
  await phone.inspect("menu-editor-reorder");
  await phone.tap("Done");

  await phone.tap("Edit section Beer");
  await phone.field("Name").fill("On tap");
  await phone.save();
  await phone.item("Lager").click();
  await phone.remove("item");
  await phone.tap("Edit section Wine");
  await phone.remove("section");
  await centralBar(club).toEqual(["On tap: Pale ale"]);
  expect(await club.get("menuItems", club.menu.lager.id)).toMatchObject({ archived: true });
});

test("a price that another manager changed is not overwritten, and the form asks before closing", async ({
  device,
}) => {
  const club = await newClub();
  const { id } = club.menu.champagne;
  const phone = await device(EditorDevice);
  await phone.open(club, "menu");

  await phone.item("Champagne").click();
  await phone.field("Price (€)").fill("130");
  await club.reprice(id, 15_000);
  await expect(phone.text("€150.00")).toBeVisible();
  await phone.tap("Save");
  await expect(phone.text(/Someone else has just changed this too/)).toBeVisible();

  await phone.tap("Close");
  await phone.tap("Keep editing");
  await expect(phone.field("Price (€)")).toHaveValue("130");
  expect(await club.get("menuItems", id)).toMatchObject({ priceCents: 15_000 });
});

test("a French Excel file is imported, and the export imports back unchanged", async ({
  device,
}) => {
  const club = await newClub();
  await club.addItem({ name: "=1+1", position: 3 });
  const laptop = await device(EditorDevice, { ...LAPTOP, locale: "en-DE" });
  await laptop.open(club, "menu");
  await laptop.openTab(/^Central bar/);

  await laptop.tap("Import");
  await laptop.chooseFile("\uFEFFname;price\r\nRosé;12,50\r\nCidre;7\r\nLager;8\r\n");
  await expect(laptop.text("1 updated")).toBeVisible();
  await laptop.inspect("menu-import-laptop");
  await laptop.tap("Import 2 items");
  await expect(laptop.item("Cidre")).toBeVisible();
  expect(await club.get("menuItems", club.menu.rose.id)).toMatchObject({ priceCents: 1_250 });
  await laptop.inspect("menu-editor-laptop");

  const download = laptop.page.waitForEvent("download");
  await laptop.tap("Export");
  const exported = await readFile(await (await download).path());
  expect(exported.toString()).toMatch(/^\uFEFFTab;Section;Name;Price;Available\r\n/);
  expect(exported.toString()).toContain("Central bar;Beer;'=1+1;8,00;Yes");
  await laptop.tap("Import");
  await laptop.chooseFile(exported);
  await expect(laptop.text("5 unchanged")).toBeVisible();
  await expect(laptop.text("The menu already matches these rows.")).toBeVisible();
});

test("pasted rows are imported only once every problem is fixed", async ({ device }) => {
  const club = await newClub();
  const rows = (price) => `Rubrique\tNom\tPrix\nSpiritueux\tGin\t210 €\n\tRhum\t${price}`;
  const phone = await device(EditorDevice);
  await phone.open(club, "menu");

  await phone.tap("Import");
  await phone.field("Or paste rows from a spreadsheet").fill(rows("sur demande"));
  await phone.inspect("menu-import");
  await phone.tap("Preview");
  await expect(phone.text("Row 3")).toBeVisible();
  await expect(phone.text(/“sur demande” isn’t a price/)).toBeVisible();
  await expect(phone.button(/^Import \d/)).toBeHidden();
  await phone.inspect("menu-import-problems");

  await phone.tap("Back");
  await phone.tap("Preview");
  await expect(phone.text("Row 3")).toBeVisible();
  await phone.page.evaluate(() => history.back());
  await expect(phone.button("Preview")).toBeVisible();
  await phone.tap("Back");
  await phone.tap("Keep editing");
  await expect(phone.field("Or paste rows from a spreadsheet")).toHaveValue(rows("sur demande"));
  await phone.field("Or paste rows from a spreadsheet").fill(rows("240"));
  await phone.tap("Preview");
  await phone.inspect("menu-import-preview");
  await phone.tap("Import 2 items");
  await expect(phone.button("Edit Rhum, €240.00")).toBeVisible();
});

test("the editor shows what was imported or added, and keeps its tab on a reload", async ({
  device,
}) => {
  const phone = await device(EditorDevice);
  await phone.open(await newClub(), "menu");
  await expect(phone.item("Champagne")).toBeVisible();

  await phone.tap("Import");
  await phone.field("Or paste rows from a spreadsheet").fill("Tab;Name;Price\nCentral bar;Kir;6");
  await phone.tap("Preview");
  await phone.tap("Import 1 item");
  await expect(phone.item("Kir")).toBeVisible();
  await expect(phone.page).toHaveURL(/\/menu\?tab=central$/);
  await phone.page.reload();
  await expect(phone.item("Kir")).toBeVisible();

  await phone.field("Search items and sections").fill("Kir");
  await phone.tap("Add item");
  await phone.tap("Save");
  await expect(phone.field("Name")).toBeFocused();
  await phone.fill({ Name: "Stout", "Price (€)": "9" });
  await phone.choose("Beer");
  await phone.save();
  await expect(phone.item("Stout")).toBeVisible();
});

test("files past the limits or not in UTF-8 name the cause, and a full menu stays usable", async ({
  crowdedClub,
}) => {
  const { club, device } = crowdedClub;
  const fileOf = (count) =>
    ["section,name,price", ...range(count).map((n) => `Shelf ${n % 40},Bottle ${n},90`)].join("\n");
  const phone = await device(EditorDevice);
  await phone.open(club, "menu");
  await phone.tap("Import");

  for (const [content, cause] of [
    ["x".repeat(1_000_001), /1 MB at most/],
    [Buffer.from("name;price\nRosé;12,50", "latin1"), /isn’t UTF-8/],
    [fileOf(1_998), /2,000 items at most/],
  ]) {
    await phone.chooseFile(content);
    await expect(phone.text(cause)).toBeVisible();
    await phone.tap("Change");
  }

  await phone.chooseFile(fileOf(1_997));
  await phone.tap("Import 1997 items");
  await expect(phone.text("VIP menu · 1998")).toBeVisible();
  expect(await phone.page.getByRole("switch").count()).toBeLessThan(60);
  await phone.field("Search items and sections").fill("bottle 1996");
  await expect(phone.item("Bottle 1996")).toBeVisible();
});
