import { MINUTE } from "@banquette/domain/time";
import { lineOf } from "../tests/support/club";
import { DoorPhone } from "./devices/DoorPhone";
import { GuestPhone } from "./devices/GuestPhone";
import { StaffPhone } from "./devices/StaffPhone";
import { WaiterPhone } from "./devices/WaiterPhone";
import { expect, newClub, test } from "./fixtures";

test("a guest's cold start with no server shows venues, events, menu, bookings and the code", async ({
  device,
}) => {
  const club = await newClub();
  const { guest, booking } = await club.book();
  const phone = await device(GuestPhone);
  await phone.signInAt(club.venue, guest);
  await phone.untilStored(booking.entryCode, "Champagne", `event/${club.event.id}`);

  await phone.silenceServer();
  await phone.page.goto("/");

  await expect(phone.text("On now").locator("..")).toHaveCSS(
    "background-color",
    "rgb(179, 136, 255)",
  );
  await phone.openTab("Menu");
  await expect(phone.text("Champagne")).toBeVisible();
  await phone.tap(/change venue$/);
  await phone.pickVenue(club.venue);
  await phone.openPass();
  await expect(phone.qr()).toBeVisible();
  await expect(phone.text(booking.entryCode)).toBeVisible();
  await expect(phone.text("You’re offline")).toBeVisible();
  await phone.inspect("pass-offline");
});

test("a booking whose reply is lost keeps its form, and trying again books once", async ({
  device,
}) => {
  const club = await newClub();
  const phone = await device(GuestPhone);
  await phone.signInAt(club.venue, await club.guest());
  await phone.page.goto(`/event/${club.event.id}/tables`);
  await phone.table("T1").click();
  await phone.field("Special request (optional)").fill("by the window");

  await phone.setAirplaneMode(true);
  await expect(phone.sheet()).toContainText("You’re offline");
  await phone.tap("Confirm booking");
  await expect(phone.sheet()).toContainText("No answer from the server.");
  await phone.inspect("sheet-offline");
  await phone.setAirplaneMode(false);
  await phone.loseNextReplyTo("bookTable");
  await phone.tap("Try again");

  await phone.tap("Show my pass");
  await expect(phone.qr()).toBeVisible();
  expect(await club.all("bookings")).toMatchObject([{ request: "by the window" }]);
});

test("an order whose reply is lost is not made twice by trying again", async ({ device }) => {
  const club = await newClub();
  const { guest, booking } = await club.seat();
  const phone = await device(GuestPhone);
  await phone.signInAt(club.venue, guest);
  await phone.page.goto(`/booking/${booking.id}/order`);
  await phone.pickFromMenu("Champagne");

  await phone.loseNextReplyTo("placeOrder");
  await phone.tap("Send order");
  await phone.tap("Try again");

  await expect(phone.page.getByRole("article")).toContainText("1 × Champagne");
  expect(await club.all("orders")).toHaveLength(1);
});

test("a waiter's order and payment survive a silent server and a restart", async ({ device }) => {
  const club = await newClub();
  const { booking } = await club.seat();
  const [waiter, bar] = [await device(WaiterPhone), await device(StaffPhone)];
  await waiter.page.clock.setSystemTime(Date.now() - 5 * MINUTE);
  await Promise.all([
    waiter.clockIn(await club.staff("waiter")),
    bar.clockIn(await club.staff("bar")),
  ]);
  await waiter.untilStored(booking.entryCode, "Champagne", club.tables.V1.id);
  await waiter.silenceServer();
  await waiter.page.goto("/");

  await waiter.openTable("T1");
  await waiter.order("Rosé");
  await expect(waiter.text("this hasn’t reached the bar")).toBeVisible();
  await waiter.tap("Checkout");
  await waiter.pay("All cash", { "Cash received": "100" });
  await waiter.page.goto("/");
  await waiter.openTable("T1");
  await expect(waiter.page.getByRole("article")).toContainText("Paid");
  await waiter.inspect("table-pending");
  await waiter.tap("Back");
  await waiter.tap("Sync: 2 waiting");
  await expect(waiter.text("€85.00 in cash")).toBeVisible();
  await waiter.inspect("sync-waiting");
  expect(await club.all("orders")).toEqual([]);

  await waiter.restoreServer();
  await expect(waiter.heading("Everything is sent")).toBeVisible();
  await expect(bar.button(/^T1 /)).toContainText(/Sent late, taken at \d\d:\d\d/);
  expect(await club.all("orders")).toMatchObject([{ totalCents: 8500, paid: true }]);
  expect(await club.all("payments")).toMatchObject([{ amountCents: 8500, changeCents: 1500 }]);
});

test("offline, the door decides on an unknown code, and a bad one reaches the manager", async ({
  device,
}) => {
  const club = await newClub();
  const [door, manager] = [await device(DoorPhone), await device(StaffPhone)];
  await Promise.all([
    door.clockIn(await club.staff("door")),
    manager.clockIn(await club.staff("manager"), "Boss"),
  ]);
  await expect(door.text("List is up to date")).toBeVisible();
  await door.setAirplaneMode(true);
  await expect(door.text("You’re offline")).toBeVisible();

  await door.typeCode("B".repeat(22));
  await door.tap("Turn away");
  await door.typeCode("C".repeat(22));
  await door.tap("Let in");
  await door.tap("Undo");
  await door.typeCode("A".repeat(22));
  await expect(door.verdict()).toContainText("Not on this phone’s list");
  await door.page.waitForTimeout(500);
  await door.inspect("scanner-amber");
  await door.tap("Let in");
  await expect(door.syncState()).toHaveAccessibleName("Sync: 1 waiting");

  await door.setAirplaneMode(false);
  await door.tap("Sync: 1 to check");
  await expect(
    door.text("Not counted. This code belongs to no booking at this venue."),
  ).toBeVisible();
  await door.tap("Got it");
  await expect(door.heading("Everything is sent")).toBeVisible();
  await manager.tap("Sync: 1 to check");
  await manager.inspect("sync-conflicts");
  await manager.tap("Mark settled");
  await expect(manager.heading("Everything is sent")).toBeVisible();
});

test("signing out warns of unsent actions, keeps them for that account and hides the guests", async ({
  device,
}) => {
  const club = await newClub();
  const { guest, booking } = await club.seat();
  await guest.does("placeOrder", { bookingId: booking.id, lines: [lineOf(club.menu.rose)] });
  const phone = await device(WaiterPhone);
  const login = await phone.clockIn(await club.staff("waiter"));
  await phone.openTable("T1");
  await phone.tap("Checkout");
  await phone.setAirplaneMode(true);
  await phone.pay("All cash");
  await phone.tap("Back");

  await phone.openTab("My shift");
  await phone.tap("End shift");
  await expect(phone.sheet()).toContainText("Your cash-up would be incomplete.");
  await phone.tap("Not now");
  await phone.inspect("my-shift");
  await phone.tap("Sign out");
  await expect(phone.heading("1 action hasn’t been sent")).toBeVisible();
  await phone.tap("Sign out");
  await expect.poll(phone.storage).not.toMatch(new RegExp(`Exemplé|39 98|${booking.entryCode}`));

  await phone.setAirplaneMode(false);
  await phone.signIn(await (await club.staff("bar")).createLogin());
  await expect(phone.syncState()).toHaveAccessibleName("Sync: everything is sent");
  expect(await club.all("payments")).toEqual([]);
  await phone.tap("Sign out");
  await phone.submit("Sign out");
  await phone.signIn(login);
  await expect.poll(() => club.all("payments")).toMatchObject([{ amountCents: 8500 }]);
});

test("a damaged copy is fetched again, and a damaged action is shown", async ({ device }) => {
  const club = await newClub();
  const { booking } = await club.seat();
  const staff = await club.staff("waiter");
  const waiter = await device(WaiterPhone);
  await waiter.clockIn(staff);
  await waiter.untilStored(booking.entryCode);

  await waiter.page.addInitScript((userId) => {
    for (const key of Object.keys(localStorage))
      if (key.endsWith("/bookings")) localStorage[key] = "{";
    localStorage[`banquette/outbox/${userId}/torn`] = '{"amountCents":50';
  }, staff.id);
  await waiter.page.reload();

  await expect(waiter.tile("T1")).toContainText("Zoé Exemplé");
  await waiter.tap("Sync: 1 to check");
  await expect(waiter.text('{"amountCents":50')).toBeVisible();
  await waiter.inspect("sync-damaged");
});

test("cash beyond a stale bill is recorded, and a manager finds it if the waiter is dismissed", async ({
  device,
}) => {
  const club = await newClub();
  await club.seat();
  const [waiter, manager] = [await club.staff("waiter"), await club.staff("manager")];
  const phone = await device(WaiterPhone);
  await phone.clockIn(waiter);
  await phone.openTable("T1");
  await phone.setAirplaneMode(true);
  await phone.tap("Checkout");
  await phone.choose("All cash");
  await phone.fill({ Amount: "120" });
  await phone.tap("Confirm €120.00 in cash");
  await expect(phone.text("more than this phone’s copy of the bill")).toBeVisible();
  await phone.tap("Record €120.00 anyway");
  await expect(phone.text("Payment pending sync")).toBeVisible();
  await phone.tap("Back");
  await phone.openTab("My shift");
  await phone.tap("Sign out");
  await phone.submit("Sign out");

  await manager.does("setStaffActive", { userId: waiter.id, active: false });
  await phone.setAirplaneMode(false);
  await phone.signIn(await manager.createLogin());
  await phone.tap("Sync: 1 to check");
  await expect(phone.heading("Left on this phone")).toBeVisible();
  await expect(phone.page.getByRole("main")).toContainText("€120.00 in cash");
});
