import { DAY } from "@banquette/domain/time";
import { WaiterPhone } from "./devices/WaiterPhone";
import { expect, newClub, test } from "./fixtures";

test("a cancelled event's deposit is refunded by working that night from its report", async ({
  device,
}) => {
  const club = await newClub({ event: { startsAt: Date.now() + 3 * DAY } });
  const [account, { booking }] = await Promise.all([club.staff("manager"), club.book()]);
  await account.does("recordDeposit", {
    bookingId: booking.id,
    method: "card",
    amountCents: 20_000,
  });

  const manager = await device(WaiterPhone);
  await manager.page.goto("/staff-sign-in");
  await manager.signIn(await account.createLogin());
  await manager.tap("Manage the venue");
  await manager.tap(/^Nuit Blanche/);
  await manager.tap("Cancel event");
  await expect(manager.sheet()).toContainText("€200 in deposits will be owed back");
  await manager.submit("Cancel event");
  await manager.tap("Night report");
  await expect(manager.amount("Still due")).toContainText("-€200.00");
  await expect(manager.text("Arrivals by hour")).toBeHidden();
  await manager.tap("Work this night to settle them");

  await expect(manager.tile("T1").filter({ hasText: "Owed back" })).toBeVisible();
  await manager.inspect("report-settling");
  await manager.tile("T1").filter({ hasText: "Owed back" }).click();
  await manager.more("Record a refund");
  await manager.submit("Record refund", { Reason: "Event cancelled" });
  await manager.tap("Back");

  await manager.openTab("Report");
  await expect(manager.amount("Refunds")).toHaveText("Refunds-€200.00");
  await expect(manager.amount("Still due")).toHaveText("Still due€0.00");
  await expect(manager.text("Owed back")).toBeHidden();
});
