import { randomUUID } from "node:crypto";
import { DAY, HOUR } from "@banquette/domain/time";
import { GuestPhone } from "./devices/GuestPhone";
import { expect, newClub, test } from "./fixtures";

test("acceptance 2: a new guest books T1 for 3 with a request, and it turns grey for others", async ({
  device,
}) => {
  const club = await newClub();
  const [phone, onlooker] = [await device(GuestPhone), await device(GuestPhone)];
  const email = `${randomUUID()}@guests.example`;
  await onlooker.page.goto(`/event/${club.event.id}/tables`);
  await expect(onlooker.table("T1")).toHaveAccessibleName(/4 seats.*Free$/);

  await phone.launchAt(club.venue);
  await phone.tap(/Nuit Blanche/);
  await phone.tap("Book a table");
  await phone.table("T1").click();
  await phone.tap("Party size: one more");
  await phone.field("Special request (optional)").fill("cake at 1 am");
  await phone.inspect("table-sheet");
  await phone.tap("Confirm booking");

  await phone.inspect("sign-in");
  await phone.tap("Create an account");
  await phone.field("Full name").fill("Inès Modèle");
  await phone.field("Phone").fill("0033 6.39.98.00.02");
  await phone.field("Email").fill(` ${email.toUpperCase()}`);
  await phone.inspect("create-account");
  await phone.tap("Send the code");
  await phone.inspect("enter-code");
  await phone.enterCodeSentTo(email);

  await expect(phone.heading("Booking confirmed")).toBeVisible();
  await expect(onlooker.table("T1")).toHaveAccessibleName(/Booked$/, { timeout: 3_000 });
  await expect(onlooker.table("T1").locator("path").last()).toHaveAttribute("fill", "#3D3D3D");
  expect(await club.all("bookings")).toMatchObject([
    {
      tableLabel: "T1",
      partySize: 3,
      request: "cake at 1 am",
      guestName: "Inès Modèle",
      guestPhone: "+33 6 39 98 00 02",
    },
  ]);
  await phone.inspect("booking-confirmed");
  await onlooker.inspect("floor-plan");
  await onlooker.table("T1").click();
  await expect(onlooker.sheet()).toContainText("This table is booked");
  await expect(onlooker.page.locator("body")).not.toContainText("Inès");
});

test("acceptance 3: of two guests who confirm at once, one is told “Table just taken”", async ({
  device,
}) => {
  const club = await newClub();
  const phones = [await device(GuestPhone), await device(GuestPhone)];
  for (const phone of phones) {
    await phone.signInAt(club.venue, await club.guest());
    await phone.page.goto(`/event/${club.event.id}/tables`);
    await phone.table("T1").click();
    await phone.field("Special request (optional)").fill("near the DJ");
  }

  await Promise.all(phones.map((phone) => phone.tap("Confirm booking")));

  for (const phone of phones) await expect(phone.sheet()).toBeHidden();
  const [winner, loser] = phones[0].page.url().endsWith("/confirmed") ? phones : phones.reverse();
  await expect(winner.heading("Booking confirmed")).toBeVisible();
  await expect(loser.text("Table just taken")).toBeVisible();
  await expect(loser.table("T1")).toHaveAccessibleName(/Booked$/);
  expect(await club.all("bookings")).toHaveLength(1);
  await loser.table("T2").click();
  await expect(loser.field("Special request (optional)")).toHaveValue("near the DJ");
  await loser.tap("Close");
  await loser.tap("Back");
  await loser.tap("Discard");
  await expect(loser.button("Book a table")).toBeVisible();
});

test("a guest cancels before the cutoff, and cannot after it", async ({ device }) => {
  const club = await newClub({ event: { startsAt: Date.now() + DAY } });
  const soon = await club.addEvent({ title: "Very Soon", startsAt: Date.now() + HOUR });
  const { guest, booking } = await club.book();
  await guest.does("bookTable", { eventId: soon.id, tableId: club.tables.T2.id, partySize: 2 });
  const phone = await device(GuestPhone);
  await phone.signInAt(club.venue, guest);

  await phone.openPass("Very Soon");
  await expect(phone.button("Cancel booking")).toBeDisabled();
  await expect(phone.button(`Call ${club.venue.phone}`)).toBeVisible();
  await phone.tap("Back");

  await phone.openPass();
  await phone.inspect("booking-detail");
  await phone.tap("Cancel booking");
  await phone.inspect("cancel-booking");
  await phone.tap("Cancel booking");
  await expect(phone.text("its code no longer works")).toBeVisible();
  await expect(phone.qr()).toBeHidden();
  expect(await club.get("bookings", booking.id)).toMatchObject({ status: "cancelled" });
  await phone.tap("Back");
  await phone.openTab("Past");
  await expect(phone.button(/Nuit Blanche/)).toContainText("Cancelled");
});

test("the list of tables shows amounts in the device's locale", async ({ device }) => {
  const club = await newClub();
  await club.addTable({ label: "C1", category: "carre", seats: 12, minSpendCents: 150_050, y: 12 });
  const phone = await device(GuestPhone, { locale: "de-DE" });
  await phone.page.goto(`/event/${club.event.id}/tables`);
  await phone.tap("Show as a list");
  await expect(phone.table("C1")).toContainText("Carré · 12 seats · 1.500,50 € minimum");
  await phone.inspect("table-list");
});

test("free cancellation is promised only while it is possible", async ({ device }) => {
  const club = await newClub({ event: { startsAt: Date.now() + DAY } });
  const phone = await device(GuestPhone);
  await phone.page.goto(`/event/${club.event.id}/tables`);
  await phone.table("T1").click();
  await expect(phone.sheet()).toContainText("Cancel for free");

  await club.put("events", { ...club.event, startsAt: Date.now() + HOUR });
  await expect(phone.sheet()).toContainText("can’t be changed or cancelled in the app");
});

test("a link to the tables of a cancelled night offers none", async ({ device }) => {
  const club = await newClub({ event: { status: "cancelled" } });
  const phone = await device(GuestPhone);
  await phone.page.goto(`/event/${club.event.id}/tables`);
  await expect(phone.text("This event was cancelled.")).toBeVisible();
  await expect(phone.table("T1")).toBeHidden();
});

test("a fully booked night says so, until a table frees up", async ({ device }) => {
  const club = await newClub({ event: { startsAt: Date.now() + 7 * DAY } });
  const [{ guest, booking }] = await Promise.all(
    Object.values(club.tables).map(({ id }) => club.book({ tableId: id })),
  );
  const phone = await device(GuestPhone);
  await phone.page.goto(`/event/${club.event.id}`);
  await expect(phone.text("Fully booked")).toBeVisible();
  await phone.tap("See the plan");
  await expect(phone.text("Every table is booked.")).toBeVisible();

  await guest.does("cancelBooking", { bookingId: booking.id });
  await expect(phone.text("Every table is booked.")).toBeHidden();
  await phone.tap("Back");
  await expect(phone.button("Book a table")).toBeVisible();
});

test("on a new device, a link to a booking leads back into its venue", async ({ device }) => {
  const club = await newClub();
  const { guest, booking } = await club.book();
  const phone = await device(GuestPhone);
  await phone.page.goto(`/booking/${booking.id}`);
  await phone.tap("Sign in");
  await phone.enterPassword(await guest.createLogin());
  await expect(phone.qr()).toBeVisible();

  await phone.tap("Back");
  await expect(phone.heading("My bookings")).toBeVisible();
  await expect(phone.button(`${club.venue.name}: change venue`)).toBeVisible();
});

test("on a new device, a hidden venue's pass keeps its code and its hours", async ({ device }) => {
  const club = await newClub();
  const { guest, booking } = await club.book();
  await club.put("venues", { ...club.venue, active: false });
  const phone = await device(GuestPhone, { timezoneId: "UTC" });
  await phone.page.goto(`/booking/${booking.id}`);
  await phone.tap("Sign in");
  await phone.enterPassword(await guest.createLogin());

  await expect(phone.qr()).toBeVisible();
  await expect(phone.text("Your time")).toBeVisible();
  await expect(phone.text(new Date(club.event.startsAt).toISOString().slice(11, 16))).toBeVisible();
});
