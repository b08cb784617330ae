import { functionUrl } from "@banquette/dev/stack/emulated";
import { DAY } from "@banquette/domain/time";
import { ManagerDevice } from "./devices/ManagerDevice";
import { StaffPhone } from "./devices/StaffPhone";
import { expect, newClub, test } from "./fixtures";

async function managing(device, club, options = {}) {
  const manager = await device(ManagerDevice, options);
  await manager.startManaging(await club.staff("manager", { displayName: "Maud Patron" }));
  return manager;
}

test("an event typed as Friday 23:00 to 05:00 ends on Saturday, and its copy follows summer time", async ({
  device,
}) => {
  const club = await newClub();
  const manager = await managing(device, club, { timezoneId: "America/New_York" });
  await manager.inspectBothSizes("manage-live");
  await manager.open("Events");
  await manager.tap("New event");
  await manager.field("Date").fill("");
  await manager.tap("Save as draft");
  await expect(manager.text("Fill this in.")).toHaveCount(2);

  await manager.field("Title").fill("Disco Friday");
  await manager.field("Date").fill("2038-03-26");
  await expect(
    manager.text(/Friday,? 26 March at 23:00, until Saturday,? 27 March at 05:00, Paris time/),
  ).toBeVisible();
  await manager.inspectBothSizes("manage-event-form");
  await manager.tap("Save as draft");

  await manager.tap(/^Disco Friday.*Draft/);
  await manager.inspectBothSizes("manage-event");
  await manager.tap("Publish");
  await expect(manager.button("Cancel event")).toBeVisible();
  await manager.open("Copy to later weeks");
  await manager.tap("Weeks: one more");
  await manager.inspect("manage-event-copy");
  await manager.tap("Make 2 copies");
  await expect(manager.sheet()).toBeHidden();
  await manager.tap("Back");
  await manager.inspectBothSizes("manage-events");

  await manager.tap(/^Disco Friday.*9 Apr.*Draft/);
  await manager.open("Delete draft");
  await manager.sheet().getByRole("button", { name: "Delete draft" }).click();
  await expect(manager.button(/^Disco Friday.*23:00 –\u2060 05:00/)).toHaveCount(2);
  const stored = (await club.all("events")).filter(({ title }) => title === "Disco Friday");
  expect(stored.map(({ startsAt }) => new Date(startsAt).toISOString()).sort()).toEqual([
    "2038-03-26T22:00:00.000Z",
    "2038-04-02T21:00:00.000Z",
  ]);
});

test("a manager holds a table, sets minimums, and sees how many guests a cancellation tells", async ({
  device,
}) => {
  const club = await newClub({ event: { startsAt: Date.now() + 3 * DAY } });
  const { T1, T2, V1 } = club.tables;
  await Promise.all([club.book(), club.book({ tableId: V1.id })]);
  await club.addEvent({ title: "Last Week", startsAt: Date.now() - 7 * DAY });
  const manager = await managing(device, club);
  await manager.open("Nuit Blanche");
  await expect(manager.button("Night report")).toBeHidden();
  await manager.open("Tables for this night");

  await manager.open("Table T2");
  await manager.page.getByRole("switch", { name: /Hold back/ }).click();
  await manager.tap("Save");
  await expect(manager.sheet()).toBeHidden();
  await manager.open("Table T1");
  await manager.field(/^Minimum spend/).fill("2 000 000");
  await manager.tap("Save");
  await expect(manager.text("€1,000,000 at most")).toBeVisible();
  await manager.field(/^Minimum spend/).fill("150,50 €");
  await manager.tick(/all 2 Standard tables/);
  await manager.inspect("manage-table-terms");
  await manager.tap("Save");
  await expect(manager.sheet()).toBeHidden();
  expect(await club.get("events", club.event.id)).toMatchObject({
    heldTableIds: [T2.id],
    minSpendOverrides: { [T1.id]: 15_050, [T2.id]: 15_050 },
  });
  await manager.inspectBothSizes("manage-event-tables");

  await manager.tap("Back");
  const held = manager.text(/^Held/).locator("..");
  await expect(held).toHaveText(/\D1$/);
  await club.put("tables", { ...T2, archived: true });
  await expect(held).toHaveText(/\D0$/);
  await manager.open("Cancel event");
  await expect(manager.sheet()).toContainText("2 guests will be told");
  await manager.inspect("manage-event-cancel");
  await manager.tap("Cancel event");
  await expect(manager.sheet()).toBeHidden();
  expect(await club.all("bookings")).toMatchObject([
    { status: "cancelled" },
    { status: "cancelled" },
  ]);
  await manager.open("Night report");
  await expect(manager.page).toHaveURL(new RegExp(`/manage/report/${club.event.id}$`));
  await manager.inspect("manage-cancelled-report");
  await manager.tap("Back");

  await manager.tap("Back");
  await manager.open("Events");
  await manager.openTab("Past");
  await expect(manager.page).toHaveURL(/period=past$/);
  await manager.page.reload();
  await manager.open("Last Week");
  await expect(manager.button("Night report")).toBeVisible();
  await expect(manager.button("Edit details")).toBeHidden();
});

test("two managers lose no edit silently, and leaving a form with changes asks first", async ({
  device,
}) => {
  const club = await newClub();
  const colleague = await club.staff("manager");
  const manager = await managing(device, club);
  await manager.open("Branding");
  await manager.field("Name").fill("La Cave");
  await manager.field("Main colour").fill("000");
  await manager.page.getByRole("radio", { name: "Gold" }).last().click();
  const preview = manager.page.getByRole("img", { name: "What guests see" });
  await expect(preview).toContainText("La Cave");
  await expect(preview.locator("path").first()).toHaveAttribute("fill", "#e5b94e");
  await manager.inspectBothSizes("manage-branding");

  const before = club.venue;
  await colleague.does("editVenue", {
    before,
    after: { ...before, name: "Le Toit", city: "Lyon" },
  });
  await manager.tap("Save");
  await expect(manager.text("Someone else has just changed this too")).toBeVisible();

  for (const leave of [
    () => manager.tap("Back"),
    () => manager.page.evaluate(() => history.back()),
  ]) {
    await leave();
    await manager.tap("Keep editing");
    await expect(manager.field("Name")).toHaveValue("La Cave");
    await expect(manager.page).toHaveURL(/\/manage\/branding$/);
  }

  await manager.field("Name").fill(before.name);
  await manager.tap("Save");
  await expect(manager.heading("Open for booking")).toBeVisible();
  expect(await club.get("venues", before.id)).toMatchObject({
    name: "Le Toit",
    city: "Lyon",
    accentColor: "#E5B94E",
  });

  await manager.open("Branding");
  await manager.open("Time zone");
  await manager.field("Search by city").fill("lisb");
  await manager.choose(/^Lisbon/);
  await manager.page.evaluate(() => history.back());
  await manager.tap("Discard");
  await expect(manager.heading("Open for booking")).toBeVisible();
  await expect(manager.page).toHaveURL(/\/manage$/);

  await manager.tap("Hide from guests");
  await manager.sheet().getByRole("button", { name: "Hide from guests" }).click();
  await expect(manager.button("Go live")).toBeVisible();
  expect(await club.get("venues", before.id)).toMatchObject({
    timezone: "Europe/Paris",
    active: false,
  });
});

test("publishing after a draft whose answer was lost makes one event", async ({ device }) => {
  const club = await newClub();
  const manager = await managing(device, club);
  await manager.open("Events");
  await manager.tap("New event");
  await manager.fill({ Title: "Disco Friday", Date: "2038-03-26" });
  await manager.loseNextReplyTo("createEvent");
  await manager.tap("Save as draft");
  await expect(manager.button("Try again")).toBeVisible();
  await manager.inspect("manage-event-unanswered");
  await manager.tap("Publish");

  await expect(manager.button(/^Disco Friday/)).toBeVisible();
  const stored = (await club.all("events")).filter(({ title }) => title === "Disco Friday");
  expect(stored).toMatchObject([{ status: "published" }]);
});

test("a sheet with changes holds Back and a reload, and asks once over a form with its own", async ({
  device,
}) => {
  const manager = await managing(device, await newClub());
  const { page } = manager;
  const back = () => page.evaluate(() => history.back());
  const mayReload = () =>
    page.evaluate(() => dispatchEvent(new Event("beforeunload", { cancelable: true })));
  await manager.open("Staff");
  await manager.open("Maud Patron");
  await manager.open("Change name or roles");
  const name = manager.sheet().getByRole("textbox");
  await name.fill("Maud Nouvelle");
  await expect.poll(mayReload).toBe(false);
  await back();
  await manager.tap("Keep editing");
  await expect(name).toHaveValue("Maud Nouvelle");
  await back();
  await manager.tap("Discard");
  await expect(page).toHaveURL(/\/manage$/);

  await manager.open("Branding");
  await manager.field("Name").fill("La Cave");
  await manager.tap("Paste a link");
  await manager.field("Link to a picture").fill("https://");
  await back();
  await manager.tap("Discard");
  await expect(page).toHaveURL(/\/manage$/);
  await expect(manager.sheet()).toHaveCount(0);
  await expect.poll(mayReload).toBe(true);
});

test("a heavy photo is shrunk under 500 kB and served, and a file that is no photo is refused", async ({
  device,
}) => {
  const club = await newClub();
  const manager = await managing(device, club);
  const photo = await manager.takeNoisyPhoto();
  expect(photo.length).toBeGreaterThan(2_000_000);

  await manager.open("Branding");
  await manager.choosePhoto(Buffer.from("name;price"));
  await expect(manager.text("can’t be read as a picture")).toBeVisible();
  await manager.tap("Paste a link");
  await manager.field("Link to a picture").fill("logo.png");
  await manager.tap("Use this link");
  await expect(manager.text("starts with https://")).toBeVisible();
  await manager.tap("Close");
  await manager.tap("Discard");

  await manager.choosePhoto(photo);
  await manager.tap("Save");
  await manager.open("Nuit Blanche");
  await manager.open("Edit details");
  await manager.choosePhoto(photo);
  await manager.tap("Save");
  await expect(manager.button("Edit details")).toBeVisible();

  const { logoUrl } = await club.get("venues", club.venue.id);
  const { coverUrl } = await club.get("events", club.event.id);
  for (const [url, type] of [
    [logoUrl, "image/png"],
    [coverUrl, "image/jpeg"],
  ]) {
    const served = await (await fetch(functionUrl(url.slice(1)))).blob();
    expect(served.type).toBe(type);
    expect(served.size).toBeLessThan(500_000);
  }
  await expect(
    manager.page.locator(`img[src="${functionUrl(coverUrl.slice(1))}"]`).last(),
  ).toBeVisible();
});

test("a waiter is signed out live by a reset and by deactivation, and the last manager stays", async ({
  device,
}) => {
  const club = await newClub();
  await club.staff("bar", { displayName: "Crew Member", staffLogin: null });
  const waiter = await device(StaffPhone);
  await waiter.clockIn(await club.staff("waiter", { displayName: "Lou Serveur" }));
  const manager = await managing(device, club);
  await manager.open("Staff");

  await manager.open("Lou Serveur");
  await manager.inspect("manage-member");
  const modal = await manager.sheet().elementHandle();
  await manager.open("Reset password");
  await expect(manager.field("New password")).not.toBeEmpty();
  await manager.tap("Reset password");
  await expect(waiter.text("Your password was changed")).toBeVisible();
  await manager.inspect("manage-handover");
  await manager.page.mouse.click(5, 5);
  await manager.page.keyboard.press("Escape");
  expect(await modal.isVisible()).toBe(true);
  const login = await manager.takeHandover();
  await waiter.signIn(login);
  await waiter.startShift("Lou");

  await manager.open("Lou Serveur");
  await manager.open("Deactivate");
  await manager.tap("Deactivate");
  await expect(waiter.text("This account was deactivated")).toBeVisible();
  await waiter.signIn(login);
  await expect(waiter.text("don’t match an account")).toBeVisible();
  await manager.inspectBothSizes("manage-team");

  await manager.open("Lou Serveur");
  await manager.open("Reactivate");
  await manager.tap("Reactivate");
  await manager.open("Lou Serveur");
  await manager.open("Change name or roles");
  await manager.tick(/^Bar/);
  await manager.tap("Save");
  await waiter.signIn(login);
  await expect(waiter.page.getByRole("radio")).toHaveText([/Waiter/, /Bar/]);

  await manager.open("Crew Member");
  await expect(manager.sheet()).toContainText("No sign-in");
  await expect(manager.button("Reset password")).toBeHidden();
  await manager.tap("Close");
  await manager.open("Maud Patron");
  await manager.open("Deactivate");
  await manager.tap("Deactivate");
  await expect(manager.sheet()).toContainText("the venue’s last manager");
});
