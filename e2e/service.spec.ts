import { HOUR, MINUTE } from "@banquette/domain/time";
import { lineOf } from "../tests/support/club";
import { GuestPhone } from "./devices/GuestPhone";
import { StaffPhone } from "./devices/StaffPhone";
import { WaiterPhone } from "./devices/WaiterPhone";
import { expect, newClub, test } from "./fixtures";

async function waiterAt(device, club, options = {}) {
  const waiter = await device(WaiterPhone, options);
  await waiter.clockIn(await club.staff("waiter"), "Max");
  return waiter;
}

async function guestAtTable(device, club, guest) {
  const phone = await device(GuestPhone);
  await phone.signInAt(club.venue, guest);
  await phone.openPass();
  await phone.tap("Table service");
  return phone;
}

async function owing(club, ...lines) {
  const { guest, booking } = await club.seat();
  await guest.does("placeOrder", { bookingId: booking.id, lines });
  return booking;
}

test("acceptance 2: the Table panel shows the guest's request", async ({ device }) => {
  const club = await newClub();
  await club.book(
    { tableId: club.tables.V1.id },
    { displayName: "Noé Fictif", phone: "+33 6 39 98 77 77" },
  );
  const waiter = await waiterAt(device, club);
  await club.book({ partySize: 3, request: "cake at 1 am" });

  await expect(waiter.tile("T1")).toContainText(/0\/3.*Note/);
  for (const typed of ["EXEMPLE zo", "0639980001"]) {
    await waiter.field("Search by name, phone or table").fill(typed);
    await expect(waiter.tile("V1")).toBeHidden();
    await expect(waiter.tile("T1")).toBeVisible();
  }
  await waiter.openTable("T1");
  await expect(waiter.text("cake at 1 am")).toBeVisible();
});

test("acceptance 7: a call shows on the Recap, and cools down for 2 minutes once taken", async ({
  device,
}) => {
  const club = await newClub();
  const { guest } = await club.seat({ tableId: club.tables.V1.id });
  const [phone, waiter] = await Promise.all([
    guestAtTable(device, club, guest),
    waiterAt(device, club),
  ]);

  await phone.tap(/^Call waiter/);
  await expect(phone.button(/^Calling a waiter/)).toBeDisabled();
  await expect(waiter.tile("V1")).toContainText("Calling");
  await waiter.inspect("recap");
  await waiter.tap(/^V1 is calling/);
  await waiter.inspect("table-calling");
  await waiter.tap("I’ll take it");

  await expect(waiter.text("Max took the call")).toBeVisible();
  await expect(
    phone.button(/^Max is on the way You can call again in (2:00|1:[45]\d)/),
  ).toBeDisabled();
  await phone.inspect("call-cooling-down");
  await phone.page.clock.setFixedTime(Date.now() + 2 * MINUTE);
  await expect(phone.button(/^Call waiter/)).toBeEnabled();
});

test("acceptance 8: an order reaches the bar, and two taps make it ready for the guest", async ({
  device,
}) => {
  const club = await newClub();
  const { guest } = await club.seat({ tableId: club.tables.V1.id });
  const bar = await device(StaffPhone);
  const [phone, waiter] = await Promise.all([
    guestAtTable(device, club, guest),
    waiterAt(device, club),
    bar.clockIn(await club.staff("bar")),
  ]);
  const ticket = bar.button(/^V1 /);
  await waiter.openTable("V1");

  await waiter.order("Champagne", "Lager", "Lager");
  await expect(ticket).toContainText(/2 × Lager.*New.*Max/, { timeout: 3_000 });
  await ticket.click();
  await expect(ticket).toContainText("Preparing");
  await bar.inspect("bar-queue");
  await ticket.click();

  await expect(bar.heading("All caught up")).toBeVisible();
  await expect(phone.page.getByRole("article")).toContainText("Ready");
  await expect(phone.text("€364 left to reach the €500 minimum")).toBeVisible();
  await phone.inspect("table-service");
  await waiter.inspect("table-panel");

  await bar.openTab("Ready 1");
  await bar.tap("Recall V1");
  await expect(phone.page.getByRole("article")).toContainText("Preparing");
  await waiter.tap("Mark served");
  await expect(phone.page.getByRole("article")).toContainText("Served");
});

test("acceptance 9: €100 in cash on €85.00 shows €15.00 change, and marks the orders paid", async ({
  device,
}) => {
  const club = await newClub();
  await owing(club, lineOf(club.menu.rose));
  const waiter = await waiterAt(device, club);
  await waiter.openTable("T1");
  await waiter.tap("Checkout");

  await waiter.choose("All cash");
  await expect(waiter.field("Amount")).toHaveValue("85.00");
  await waiter.field("Cash received").fill("80");
  await expect(waiter.button("Confirm €85.00 in cash")).toBeDisabled();
  await waiter.field("Cash received").fill("100");
  await expect(waiter.page.getByRole("status", { name: "Change, €15.00" })).toBeVisible();
  await waiter.inspect("checkout");
  await waiter.tap("Confirm €85.00 in cash");

  await expect(waiter.page.getByRole("article")).toContainText("Paid");
  await expect
    .poll(() => club.all("payments"))
    .toMatchObject([{ amountCents: 8500, receivedCents: 10000, changeCents: 1500 }]);
  expect(await club.all("orders")).toMatchObject([{ paid: true }]);
  await waiter.tap("Close table");
  await expect(waiter.sheet()).toContainText("1 of the party hasn’t arrived");
  await waiter.submit("Close table");
  await waiter.tap("Back");
  await expect(waiter.button("T1, free: book it")).toBeVisible();
});

test("a repeat round takes 2 taps and a full card payment 3", async ({ device }) => {
  const club = await newClub();
  const { id } = await owing(club, lineOf(club.menu.lager, 3));
  const waiter = await waiterAt(device, club);
  await waiter.openTable("T1");

  await waiter.tap("Repeat");
  await waiter.inspect("order-review");
  await waiter.tap("Send order");

  await waiter.tap("Checkout");
  await waiter.choose("All card");
  await waiter.tap("Confirm €48.00 by card");
  await expect
    .poll(() => club.get("bookings", id))
    .toMatchObject({ spendCents: 4800, paidCents: 4800 });
});

test("a German till splits evenly to the cent, and reads amounts however they are typed", async ({
  device,
}) => {
  const club = await newClub();
  await owing(club, lineOf(await club.addItem({ name: "Magnum", priceCents: 8550 })));
  const waiter = await waiterAt(device, club, { locale: "de-DE" });
  await waiter.openTable("T1");
  await waiter.tap("Checkout");

  await waiter.choose("All cash");
  for (const [typed, change] of [
    ["100,5", "15,00"],
    ["1.000,00", "914,50"],
    ["100.50", "15,00"],
  ]) {
    await waiter.field("Cash received").fill(typed);
    await expect(waiter.page.getByRole("status", { name: `Change, ${change} €` })).toBeVisible();
  }
  await waiter.field("Cash received").fill("1.000");
  await waiter.tap(/^Confirm/);
  await expect(waiter.text("This could be thousands or cents.")).toBeVisible();

  for (let people = 2; people <= 4; people++) await waiter.tap("Split evenly: one more");
  await expect(waiter.text("2 × 21,38 € + 2 × 21,37 €")).toBeVisible();
  for (const method of ["Card", "Cash", "Card", "All cash"]) await waiter.pay(method);
  await expect
    .poll(async () => (await club.all("payments")).map(({ amountCents }) => amountCents).sort())
    .toEqual([2137, 2137, 2138, 2138]);
});

test("a guest reads the menu and orders from the table, but not what the bar has sold out", async ({
  device,
}) => {
  const club = await newClub();
  const { guest } = await club.seat();
  const [phone, bar] = [await device(GuestPhone), await device(StaffPhone)];
  await Promise.all([phone.signInAt(club.venue, guest), bar.clockIn(await club.staff("bar"))]);
  const item = (name) => phone.page.getByRole("group", { name, exact: true }).first();
  await phone.openTab("Menu");
  await expect(item("Champagne")).toContainText("€120");
  await phone.openTab("Central bar");
  await expect(item("Lager")).toContainText("€8");
  await phone.inspect("menu");

  await phone.openPass();
  await phone.tap("Table service");
  await phone.tap("Order from the menu");
  await phone.pickFromMenu("Champagne", "Lager");
  await phone.field("A line for the bar (optional)").fill("no glass");
  await bar.tap("What’s available");
  await bar.page.getByRole("switch", { name: "Champagne" }).click();
  await bar.inspect("bar-stock");
  await expect(phone.sheet()).toContainText("Sold out");
  await phone.tap("Send order");
  await expect(phone.sheet()).toContainText("has just sold out");
  await phone.tap("Champagne: one fewer");
  await phone.tap("Send order");

  await expect(phone.page.getByRole("article")).toContainText(/New.*€8.00/);
  await bar.tap("Back");
  await expect(bar.button(/^T1 /)).toContainText(/1 × Lager“no glass”.*From the table/);
});

test("a waiter who picks their tables is alerted only for those", async ({ device }) => {
  const club = await newClub();
  const [mine, other] = [await club.seat(), await club.seat({ tableId: club.tables.T2.id })];
  const waiter = await waiterAt(device, club);
  const summons = [];
  await waiter.page.exposeFunction(
    "vibrated",
    (pattern) => pattern[0] > 100 && summons.push(pattern),
  );
  await waiter.page.evaluate(() => (navigator.vibrate = window.vibrated));
  await waiter.tap("Pick my tables");
  await waiter.page.getByRole("checkbox", { name: "T1" }).click();
  await waiter.inspect("own-tables");
  await waiter.tap("Done");

  await other.guest.does("callWaiter", { bookingId: other.booking.id });
  await expect(waiter.tile("T2")).toContainText("Calling");
  await mine.guest.does("callWaiter", { bookingId: mine.booking.id });
  await expect(waiter.button(/^T1 is calling/)).toBeVisible();
  await expect.poll(() => summons.length).toBe(1);

  const orderId = await mine.guest.does("placeOrder", {
    bookingId: mine.booking.id,
    lines: [lineOf(club.menu.lager)],
  });
  const bar = await club.staff("bar");
  await bar.does("setOrderStatus", { orderId, from: "new", to: "preparing" });
  await bar.does("setOrderStatus", { orderId, from: "preparing", to: "ready" });
  await expect(waiter.tile("T1")).toContainText("1 ready");
  await expect.poll(() => summons.length).toBe(2);
});

test("closing a table that still owes says how much, and leads to Checkout", async ({ device }) => {
  const club = await newClub();
  const { guest, booking } = await club.seat();
  await guest.does("placeOrder", { bookingId: booking.id, lines: [lineOf(club.menu.rose)] });
  const waiter = await device(WaiterPhone);
  await waiter.clockIn(await club.staff("waiter"));
  await waiter.openTable("T1");

  await waiter.more("Close table");

  await expect(waiter.sheet()).toContainText("€85.00 is still due.");
  await waiter.submit("Checkout");
  await expect(waiter.heading("T1 · Checkout")).toBeVisible();
});

test("a refund says whether it comes out of the cash-up", async ({ device }) => {
  const club = await newClub({ event: { startsAt: Date.now() + HOUR } });
  const [{ booking }, manager] = [await club.book(), await club.staff("manager")];
  await manager.does("recordDeposit", { bookingId: booking.id, method: "card", amountCents: 5000 });
  const phone = await device(WaiterPhone);
  await phone.clockIn(manager);
  await phone.openTable("T1");
  await expect(phone.amount("Deposit left")).toContainText("€50.00");

  await phone.more("Record a refund");

  await expect(phone.sheet()).toContainText("it stays out of the night’s cash-up");
  await club.put("events", { ...club.event, startsAt: Date.now() - HOUR });
  await expect(phone.sheet()).toContainText("It comes out of your own cash-up.");
});
