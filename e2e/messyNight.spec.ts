import { readFile } from "node:fs/promises";
import { HOUR } from "@banquette/domain/time";
import { DoorPhone } from "./devices/DoorPhone";
import { GuestPhone } from "./devices/GuestPhone";
import { StaffPhone } from "./devices/StaffPhone";
import { WaiterPhone } from "./devices/WaiterPhone";
import { expect, newClub, test } from "./fixtures";

test("journey: messy night", async ({ device }) => {
  test.slow();
  const club = await newClub({ event: { startsAt: Date.now() + HOUR } });
  const [T3, T4, T5] = await Promise.all(
    ["T3", "T4", "T5"].map((label) =>
      club.addTable({ label, minSpendCents: label === "T3" ? 10_000 : 0 }),
    ),
  );
  const zoe = await club.book({ partySize: 4 });
  await club.book({ tableId: club.tables.V1.id }, { displayName: "=1+1" });
  const absent = await club.book({ tableId: T4.id, partySize: 3 }, { displayName: "Ada Absente" });
  await club.book({ tableId: T5.id }, { displayName: "Cal Annulé" });
  const [phone, door, waiter, bar, manager] = await Promise.all(
    [GuestPhone, DoorPhone, WaiterPhone, StaffPhone, WaiterPhone].map((kind) => device(kind)),
  );
  await phone.signInAt(club.venue, zoe.guest);
  await door.clockIn(await club.staff("door"), "Lou");
  await waiter.clockIn(await club.staff("waiter"), "Max");
  await bar.clockIn(await club.staff("bar"), "Bo");
  await manager.clockIn(await club.staff("manager"), "Boss");

  await test.step("deposits before the night", async () => {
    for (const [table, amount] of [
      ["V1", "200"],
      ["T4", "50"],
      ["T5", "30"],
    ]) {
      await waiter.openTable(table);
      await waiter.more("Record a deposit");
      await waiter.submit("Record deposit", { Amount: amount });
      await waiter.tap("Back");
    }
    await club.put("events", { ...club.event, startsAt: Date.now() - HOUR, heldTableIds: [T3.id] });
  });

  await test.step("the door: +1, all in, a re-entry, a dead phone and a walk-in", async () => {
    await door.typeCode(zoe.booking.entryCode);
    await door.tap("+1");
    await expect(door.verdict()).toContainText("Valid 2/4");
    await door.tap("All in");
    await expect(door.verdict()).toContainText("Valid 4/4");
    await door.typeCode(zoe.booking.entryCode);
    await expect(door.verdict()).toContainText(/Already entered \(4\/4\).*by Lou/);
    await door.tap("Re-entry");
    await expect(door.verdict()).toContainText("Back in");

    await door.tap("Guest list");
    await door.openTab("Expected 3");
    await door.tap("Admit: =1+1");
    await expect(door.verdict()).toContainText("Valid 1/2");
    await door.inspect("guest-list");
    await door.tap("New booking");
    await door.choose("T3 · 4 seats · held back");
    await door.field("Guest’s name").fill("Wally Passant");
    await door.page.getByRole("switch", { name: "Seat them now" }).click();
    await door.inspect("walk-in");
    await door.tap("Book and seat");
    await expect(door.button(/^Share/)).toBeVisible();
    await door.inspect("walk-in-booked");
    await door.tap("Done");
    await door.tap("Back");
    await expect(door.counter()).toHaveText("7 / 13");
  });

  await test.step("a move takes its ticket along, and a line is voided", async () => {
    await waiter.openTable("T1");
    await waiter.order("Champagne", "Lager", "Lager");
    await waiter.more("Move to another table");
    await waiter.choose("T2 · 4 seats");
    await waiter.submit("Move");
    await waiter.more("Add a staff note");
    await waiter.submit("Save", { Note: "Watch the glasses" });
    await waiter.more("Void an order or a line");
    await waiter.choose(/Lager/);
    await waiter.tap("Champagne: one fewer");
    await waiter.tap("Lager: one fewer");
    await waiter.inspect("void");
    await waiter.submit("Void €8.00", { Reason: "Rang twice" });

    await expect(bar.button(/^T2 /)).toContainText("1 × Lager");
    await bar.tap(/^T2 /);
    await phone.openPass();
    await phone.tap("Table service");
    await expect(phone.heading("Table T2")).toBeVisible();
    await expect(phone.amount("Spend")).toContainText("€128.00");
    expect(await phone.storage()).not.toMatch(/Watch the glasses|Rang twice/);
  });

  await test.step("a mistaken payment is reversed, then a comp and cash with a tip", async () => {
    await waiter.tap("Checkout");
    await waiter.pay("All card");
    await manager.openTable("T2");
    await expect(manager.text("Watch the glasses")).toBeVisible();
    await manager.tap("More");
    await manager.inspect("table-more");
    await manager.tap("Reverse a payment");
    await manager.choose(/^€128.00/);
    await manager.submit("Reverse", { Reason: "Card declined" });
    await manager.more("Comp part of the bill");
    await manager.submit("Comp", { Amount: "28", Reason: "Birthday" });
    await waiter.tap("Checkout");
    await expect(waiter.amount("Due")).toContainText("€100.00");
    await waiter.pay("All cash", { "Tip (optional)": "10", "Cash received": "120" });
    await waiter.tap("Back");
  });

  await test.step("one shortfall is added, and another waived", async () => {
    await waiter.openTable("V1");
    await waiter.more("Change the party size");
    await waiter.tap("Party size: one more");
    await waiter.submit("Save");
    await waiter.order("Champagne", "Champagne", "Champagne");
    await waiter.tap("Checkout");
    await expect(waiter.text("€140.00 under the minimum spend")).toBeVisible();
    await waiter.inspect("shortfall");
    await waiter.tap("Add shortfall");
    await waiter.submit("Add €140.00");
    await expect(waiter.amount("Due")).toContainText("€300.00");
    await waiter.pay("All card", { "Tip (optional)": "15" });
    await waiter.tap("Back");

    await waiter.openTable("T3");
    await waiter.order("Rosé");
    await waiter.tap("Back");
    await manager.tap("Back");
    await manager.openTable("T3");
    await manager.tap("Checkout");
    await manager.tap("Waive it");
    await manager.submit("Waive €15.00", { Reason: "Came late" });
    await manager.tap("Back");
    await manager.tap("Back");
  });

  await test.step("a no-show's deposit is kept, and a late cancellation's refunded", async () => {
    await manager.openTable("T4");
    await manager.more("Release or cancel");
    await manager.choose("They didn’t show up");
    await manager.submit("Free the table");
    await manager.more("Keep the deposit");
    await manager.submit("Keep €50.00", { Reason: "No word" });
    await manager.tap("Back");
    await manager.openTable("T5");
    await manager.more("Release or cancel");
    await manager.choose("Cancel for the guest");
    await manager.submit("Free the table");
    await manager.more("Record a refund");
    await manager.submit("Record refund", { Reason: "Ill" });
    await manager.tap("Back");
    expect(await club.find("notices", ["guestId", "==", absent.guest.id])).toContainEqual(
      expect.objectContaining({ kind: "no_show" }),
    );
  });

  await test.step("the cash-ups", async () => {
    await manager.openTab("Report");
    await expect(manager.text(/^Provisional/)).toBeVisible();
    for (const [staff, counts] of [
      [door, {}],
      [bar, {}],
      [waiter, { Float: "50", "Cash counted": "155", "Card terminal total": "315" }],
    ]) {
      await staff.openTab("My shift");
      await staff.tap("End shift");
      await expect(staff.heading("Cash-up")).toBeVisible();
      await staff.fill(counts);
      await staff.tap("End shift");
      await expect(staff.heading("Shift ended")).toBeVisible();
    }
    await expect(waiter.amount("Cash difference")).toContainText(/expected €160.00.*-€5.00/);
    await expect(waiter.amount("Card difference")).toContainText(/Expected €315.00.*€0.00/);
    await waiter.inspect("cash-up");
    await waiter.tap("Done");
    await expect(waiter.heading("Start your shift")).toBeVisible();
    await manager.tap("Cash up for Boss");
    await manager.fill({ "Card terminal total": "30" });
    await manager.tap("End shift");
    await manager.submit("Done");
    await expect(manager.text(/^Provisional/)).toBeHidden();
  });

  await test.step("the report and its export", async () => {
    const sales = 120 + 2 * 8 + 3 * 120 + 85;
    const figures = {
      Sales: sales,
      Voids: -8,
      Comps: -28,
      Shortfalls: 500 - 3 * 120,
      "Deposits kept": 50,
      "Net revenue": sales - 8 - 28 + 140 + 50,
      Deposits: 200 + 50 + 30,
      "Card payments": 500 - 200,
      "Cash payments": 100,
      Refunds: -30,
      "Still due": 85,
      "Tips by card": 15,
      "Tips in cash": 10,
    };
    const download = manager.page.waitForEvent("download");
    await manager.tap("Export as CSV");
    const rows = (await readFile(await (await download).path(), "utf8")).split("\r\n");

    for (const [label, euros] of Object.entries(figures)) {
      await expect(manager.amount(label)).toHaveText(
        label + euros.toLocaleString("en-GB", { style: "currency", currency: "EUR" }),
      );
      expect(rows).toContain(`${label},${euros.toFixed(2)}`);
    }
    await expect(manager.amount("Entered / booked")).toContainText(
      `${4 + 1 + 2} / ${4 + 3 + 2 + 3}`,
    );
    await expect(manager.amount("No-shows")).toContainText("1");
    expect(rows[0]).toMatch(/^\uFEFFNight report/);
    expect(rows).toContain("V1,'=1+1,Checked in,3,1,500.00,500.00,500.00,0.00");
    await manager.page.goto(`/manage/report/${club.event.id}`);
    await expect(manager.amount("Sales")).toBeVisible();
    await manager.inspect("report");
    await manager.page.setViewportSize({ width: 1280, height: 800 });
    await manager.inspect("report-laptop");
  });
});
