import { readFile } from "node:fs/promises";
import { DAY } from "@banquette/domain/time";
import { lineOf } from "../tests/support/club";
import { GuestPhone } from "./devices/GuestPhone";
import { StaffPhone } from "./devices/StaffPhone";
import { expect, newClub, test } from "./fixtures";

const usageSwitch = ({ page }) => page.getByRole("switch", { name: /Share usage/ });

async function exportData(phone) {
  const download = phone.page.waitForEvent("download");
  await phone.tap(/^Export my data/);
  await phone.tap("Export");
  return JSON.parse(await readFile(await (await download).path(), "utf8"));
}

const leaveAndReturn = ({ page }) =>
  page.evaluate(() => {
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });

test("a guest changes their name and phone, and the door finds them under the new ones", async ({
  device,
}) => {
  const club = await newClub();
  const { guest, booking } = await club.book();
  const [phone, door] = [await device(GuestPhone), await device(StaffPhone)];
  await Promise.all([phone.signInAt(club.venue, guest), door.clockIn(await club.staff("door"))]);
  await door.page.goto("/staff/guests");
  await expect(door.text("Zoé Exemplé")).toBeVisible();

  await phone.tap(/^Name and phone/);
  await phone.field("Full name").fill("Zoé Nouvelle");
  await phone.field("Phone").fill("12");
  await phone.tap("Save");
  await expect(phone.text("Enter a phone number")).toBeVisible();
  await phone.inspect("edit-contact");
  await phone.tap("Close");
  await phone.tap("Keep editing");
  await phone.field("Phone").fill("+33639980042");
  await phone.tap("Save");

  await expect(phone.button(/^Name and phone/)).toContainText("+33 6 39 98 00 42");
  await expect(door.text("Zoé Nouvelle")).toBeVisible();
  expect(await club.get("bookings", booking.id)).toMatchObject({ guestPhone: "+33 6 39 98 00 42" });
  await phone.inspect("profile-account");
});

test("usage names screens and actions, stops with its switch, and is in the export", async ({
  device,
}) => {
  const club = await newClub({ event: { startsAt: Date.now() + DAY } });
  const { guest } = await club.book({ request: "cake at 1 am" });
  const batches = club.dependencies.db.collection(`profiles/${guest.id}/usage`);
  const phone = await device(GuestPhone);
  const { email } = await phone.signInAt(club.venue, guest);
  await phone.openPass();
  await phone.tap("Cancel booking");
  await phone.sheet().getByRole("button", { name: "Cancel booking" }).click();
  await expect(phone.sheet()).toBeHidden();
  await phone.tap("Back");
  await phone.openTab("Profile");
  await leaveAndReturn(phone);
  await expect.poll(async () => (await batches.get()).size).toBeGreaterThan(0);

  await phone.tap(/^Privacy/);
  await usageSwitch(phone).click();
  await phone.page.reload();
  await expect(usageSwitch(phone)).not.toBeChecked();
  await leaveAndReturn(phone);

  const data = await exportData(phone);
  expect(data).toMatchObject({ profile: { email }, bookings: [{ request: "cake at 1 am" }] });
  const events = data.usage.flatMap((batch) => batch.events);
  expect(events).toEqual(expect.arrayContaining(["screen:/booking/:id", "action:cancelBooking"]));
  expect(events).not.toContain("screen:/privacy");
  expect(events).not.toContain("action:ping");
});

test("deleting an account waits for the bill, then signs the guest out for good", async ({
  device,
}) => {
  const club = await newClub();
  const { guest, booking } = await club.seat();
  await guest.does("placeOrder", { bookingId: booking.id, lines: [lineOf(club.menu.lager)] });
  const phone = await device(GuestPhone);
  const login = await phone.signInAt(club.venue, guest);
  await phone.tap(/^Privacy/);
  await phone.inspect("privacy");
  await phone.tap(/^Delete my account/);
  await phone.tap("Delete my account");
  await expect(phone.text("You still have an open table")).toBeVisible();
  await phone.inspect("delete-account");

  const waiter = await club.staff("waiter");
  await waiter.does("recordPayment", { bookingId: booking.id, method: "card", amountCents: 800 });
  await waiter.does("closeBooking", { bookingId: booking.id });
  await phone.tap("Delete my account");

  await expect(phone.text("Your account was deleted")).toBeVisible();
  await expect(phone.text("Sign in to export your data")).toBeVisible();
  expect(await club.get("bookings", booking.id)).toMatchObject({ guestId: null, paidCents: 800 });
  expect((await club.dependencies.auth.getUsers([{ email: login.email }])).users).toEqual([]);
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(guest.id);
});

test("the privacy screen serves a visitor, and staff", async ({ device }) => {
  const club = await newClub();
  const phone = await device(StaffPhone, { viewport: { width: 320, height: 640 } });
  await phone.page.goto("/privacy");
  await expect(phone.text("Kept for 90 days")).toBeVisible();
  await expect(usageSwitch(phone)).toBeChecked();
  await expect(phone.button(/^Export my data/)).toBeHidden();
  await phone.inspect("privacy-signed-out");

  await phone.clockIn(await club.staff("door"));
  await phone.page.goto("/privacy");
  await expect(phone.text("Ask your manager to close it")).toBeVisible();
  await expect(phone.button(/^Delete my account/)).toBeHidden();
  await phone.inspect("privacy-staff");
  expect(await exportData(phone)).toMatchObject({ shifts: [{ nickname: "Lou" }] });
});
