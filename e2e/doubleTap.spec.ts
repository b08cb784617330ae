import { lineOf } from "../tests/support/club";
import { DoorPhone } from "./devices/DoorPhone";
import { WaiterPhone } from "./devices/WaiterPhone";
import { expect, newClub, test } from "./fixtures";

/** The second half lands on the same spot, once the screen shows what the first one did. */
async function doubleTap(control, outcome) {
  const { mouse } = control.page();
  await control.click();
  await expect(outcome).toBeVisible();
  await mouse.down({ clickCount: 2 });
  await mouse.up({ clickCount: 2 });
}

test("a double tap at the door admits one party, and undoes one entry", async ({ device }) => {
  const club = await newClub();
  await club.book({ partySize: 1 }, { displayName: "Ada" });
  await club.book({ tableId: club.tables.T2.id, partySize: 4 }, { displayName: "Bob" });
  const door = await device(DoorPhone);
  await door.clockIn(await club.staff("door"));
  await door.tap("Guest list");
  await door.openTab("Expected 2");

  await doubleTap(door.button("Admit: Ada"), door.text("Expected 1"));
  await expect(door.verdict()).toContainText("Ada");
  await door.tap("Admit: Bob");
  await expect(door.verdict()).toContainText("Valid 1/4");
  await door.inspect("door-admitted");
  await door.tap("+1");
  await expect(door.verdict()).toContainText("Valid 2/4");
  await door.tap("All in");
  await expect(door.verdict()).toContainText("Valid 4/4");

  await door.tap("Undo");
  await expect(door.verdict()).toContainText("2/4 still counted in");
  await doubleTap(door.button("Undo"), door.text("1/4 still counted in"));
  await door.inspect("door-undone");
  await door.tap("Undo");
  await expect(door.button("Undo")).toBeHidden();
  await expect
    .poll(async () =>
      (await club.all("bookings"))
        .map(({ guestName, entriesCount, status }) => `${guestName} ${entriesCount} ${status}`)
        .sort(),
    )
    .toEqual(["Ada 1 checked_in", "Bob 0 confirmed"]);
});

test("a double tap at the bar leaves the next ticket alone", async ({ device }) => {
  const club = await newClub();
  for (const { id: tableId } of [club.tables.T1, club.tables.T2]) {
    const { guest, booking } = await club.seat({ tableId });
    await guest.does("placeOrder", { bookingId: booking.id, lines: [lineOf(club.menu.lager)] });
  }
  const bar = await device(WaiterPhone);
  await bar.clockIn(await club.staff("bar"));
  await bar.tile("T1").click();
  await expect(bar.tile("T1")).toContainText("Preparing");

  await doubleTap(bar.tile("T1"), bar.text("Ready 1"));
  await bar.inspect("bar-next-ticket");
  await expect(bar.tile("T2")).toContainText("New");

  await doubleTap(bar.tile("T2"), bar.text("Preparing"));
  await expect(bar.text("Ready 2")).toBeVisible();
});

test("a double tap orders two drinks, but does not skip the warning on an overpayment", async ({
  device,
}) => {
  const club = await newClub();
  await club.seat();
  const waiter = await device(WaiterPhone);
  await waiter.clockIn(await club.staff("waiter"));
  await waiter.openTable("T1");
  await waiter.tap("Add order");
  await waiter.field("Search the menu").fill("Lager");
  await doubleTap(waiter.button("Lager: one more"), waiter.button("Lager: one fewer"));
  await waiter.tap(/^Review order/);
  await waiter.tap("Send order");
  await waiter.tap("Checkout");
  await expect(waiter.amount("Due")).toContainText("€16.00");

  await waiter.setAirplaneMode(true);
  await waiter.choose("All cash");
  await waiter.fill({ Amount: "160" });
  await doubleTap(waiter.button("Confirm €160.00 in cash"), waiter.button("Record €160.00 anyway"));
  await waiter.inspect("checkout-overpayment");
  await waiter.fill({ Amount: "16" });
  await waiter.tap("Confirm €16.00 in cash");

  await waiter.setAirplaneMode(false);
  await expect.poll(() => club.all("payments")).toMatchObject([{ amountCents: 1600 }]);
});
