import { DAY } from "@banquette/domain/time";
import { DoorPhone } from "./devices/DoorPhone";
import { GuestPhone } from "./devices/GuestPhone";
import { StaffPhone } from "./devices/StaffPhone";
import { expect, newClub, test } from "./fixtures";

async function guestAtTheDoor(device, partySize) {
  const club = await newClub();
  const { guest } = await club.book({ partySize });
  const [phone, door] = [await device(GuestPhone), await device(DoorPhone)];
  await phone.signInAt(club.venue, guest);
  await phone.openPass();
  const pass = await phone.qr().screenshot();
  await door.clockIn(await club.staff("door"));
  await expect(door.counter()).toHaveText(`0 / ${partySize}`);
  return { club, phone, door, pass };
}

test("acceptance 6: a pass for 2 scans valid, valid, then “already entered (2/2)”", async ({
  device,
}) => {
  const { phone, door, pass } = await guestAtTheDoor(device, 2);
  await door.inspect("scanner");

  for (const verdict of ["Valid 1/2", "Valid 2/2", "Already entered (2/2)"]) {
    await door.holdUp(pass);
    await expect(door.verdict()).toContainText(verdict);
    await door.takeAway();
  }

  await expect(door.counter()).toHaveText("2 / 2");
  await expect(door.verdict()).toContainText(/Last in at \d\d:\d\d, by Lou/);
  await expect(phone.text("Checked in")).toBeVisible();
  await door.inspect("scanner-refused");
});

test("a pass held in view for 5 seconds counts once, and again once shown anew", async ({
  device,
}) => {
  const { door, pass } = await guestAtTheDoor(device, 4);

  await door.holdUp(pass);
  await expect(door.verdict()).toContainText("Valid 1/4");
  await door.page.waitForTimeout(5_000);
  await expect(door.counter()).toHaveText("1 / 4");

  await door.takeAway();
  await door.holdUp(pass);
  await expect(door.counter()).toHaveText("2 / 4");
  await door.takeAway();
  await door.inspect("scanner-valid");
});

test("acceptance 10: in airplane mode a scan shows “pending sync”, and syncs afterwards", async ({
  device,
}) => {
  const { club, door, pass } = await guestAtTheDoor(device, 2);

  await door.setAirplaneMode(true);
  await expect(door.text("You’re offline")).toBeVisible({ timeout: 1_000 });
  await door.holdUp(pass);
  await expect(door.verdict()).toContainText(/Valid 1\/2.*Pending sync/);
  await door.takeAway();
  await expect(door.counter()).toHaveText("1 / 2");
  await expect(door.text(/List last updated at \d\d:\d\d/)).toBeVisible();
  expect(await club.all("entries")).toEqual([]);
  await door.inspect("scanner-offline");

  await door.setAirplaneMode(false);
  await expect(door.text("You’re offline")).toBeHidden();
  await expect(door.verdict()).not.toContainText("Pending sync");
  await expect(door.text("List is up to date")).toBeVisible();
  await expect(door.counter()).toHaveText("1 / 2");
  expect(await club.all("bookings")).toMatchObject([{ status: "checked_in", entriesCount: 1 }]);
});

test("on a small phone, an offline verdict leaves room to aim at the next pass", async ({
  device,
}) => {
  const club = await newClub();
  const { booking } = await club.book({ partySize: 1 });
  const door = await device(DoorPhone, { viewport: { width: 360, height: 640 } });
  await door.clockIn(await club.staff("door"));
  await expect(door.page.locator("video")).toBeVisible();
  await expect(door.counter()).toHaveText("0 / 1");
  await door.setAirplaneMode(true);

  for (const verdict of ["Valid 1/1", "Already entered"]) {
    await door.typeCode(booking.entryCode);
    await expect(door.verdict()).toContainText(verdict);
    const header = await door.syncState().boundingBox();
    const card = await door.verdict().boundingBox();
    expect(card.y - (header.y + header.height)).toBeGreaterThan(180);
    await expect(door.button("Re-entry")).toBeInViewport({ ratio: 1 });
  }
});

test("a walk-in's confirmation is still there after a reload", async ({ device }) => {
  const club = await newClub();
  const door = await device(DoorPhone);
  await door.clockIn(await club.staff("door"));
  await door.tap("Guest list");
  await door.tap("Book a table");
  await door.choose("T1 · 4 seats");
  await door.fill({ "Guest’s name": "Wally Passant" });
  await door.tap("Confirm booking");
  await expect(door.page).toHaveURL(/bookingId=/);

  await door.page.reload();

  await expect(door.text("Wally Passant")).toBeVisible();
  await door.tap("Done");
  await expect(door.counter()).toHaveText("0 / 2");
});

test("with the camera denied, typed codes give every verdict", async ({ device }) => {
  const club = await newClub({ event: { startsAt: Date.now() + 2 * DAY } });
  const later = await club.addEvent({ title: "Next Week", startsAt: Date.now() + 7 * DAY });
  const valid = await club.book();
  const early = await club.book({ eventId: later.id });
  const cancelled = await club.book({ tableId: club.tables.T2.id });
  await cancelled.guest.does("cancelBooking", { bookingId: cancelled.booking.id });
  const door = await device(StaffPhone, { permissions: [] });
  const login = await (await club.staff("door")).createLogin();

  await door.page.goto("/staff-sign-in");
  await door.signIn({ ...login, password: "not the password" });
  await expect(door.text("Those details don’t match an account.")).toBeVisible();
  await door.inspect("staff-sign-in");
  await door.signIn({ ...login, login: login.login.toUpperCase() });
  await expect(door.page.getByRole("radio")).toHaveCount(1);
  await door.inspect("start-shift");
  await door.startShift("Lou");
  await expect(door.text("The camera is turned off")).toBeVisible();
  await expect(door.text("This isn’t tonight’s event.")).toBeVisible();

  const asTyped = valid.booking.entryCode.toLowerCase().replace(/.{4}/g, "$& ");
  for (const [code, verdict] of [
    [early.booking.entryCode, "Wrong event"],
    [cancelled.booking.entryCode, "Cancelled"],
    ["A".repeat(22), "Not a pass for this venue"],
    [asTyped, "Valid 1/2"],
  ]) {
    await door.field("Entry code").fill(code);
    await door.tap("Check code");
    await expect(door.page.getByRole("alert", { name: "Last scan" })).toContainText(verdict);
  }
  await door.page.waitForTimeout(500);
  await door.inspect("scanner-no-camera");
});

test("a slow server's answer replaces an amber verdict", async ({ device }) => {
  const club = await newClub();
  const door = await device(DoorPhone);
  await door.clockIn(await club.staff("door"));
  const held = [];
  await door.page.route("**/command", (route, request) =>
    request.postData()?.includes("scanEntry") ? held.push(route) : route.fallback(),
  );

  await door.typeCode("A".repeat(22));
  await expect(door.button("Let in")).toBeVisible();
  await held[0].continue();
  await expect(door.verdict()).toContainText("Not a pass for this venue");
  await expect(door.syncState()).toHaveAccessibleName("Sync: everything is sent");
});
