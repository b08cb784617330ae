import { lineOf } from "../tests/support/club";
import { WaiterPhone } from "./devices/WaiterPhone";
import { expect, newClub, test } from "./fixtures";

/** A manager in the panel of a table with a €500 minimum and one €120 bottle. */
async function atVipTable(device) {
  const club = await newClub();
  const { guest, booking } = await club.seat({ tableId: club.tables.V1.id });
  await guest.does("placeOrder", { bookingId: booking.id, lines: [lineOf(club.menu.champagne)] });
  const phone = await device(WaiterPhone);
  await phone.clockIn(await club.staff("manager"));
  await phone.openTable("V1");
  return { club, phone };
}

test("Checkout starts over after a shortfall, shows a tip, and asks before dropping a split", async ({
  device,
}) => {
  const { phone } = await atVipTable(device);
  await phone.tap("Checkout");
  await phone.choose("All card");
  await phone.tap("Add shortfall");
  await phone.submit("Add €380.00");
  await expect(phone.amount("Due")).toContainText("€500.00");
  await expect(phone.button("Confirm payment")).toBeDisabled();
  await phone.choose("All card");
  await expect(phone.button("Confirm €500.00 by card")).toBeVisible();

  for (let people = 2; people <= 4; people++) await phone.tap("Split evenly: one more");
  await phone.pay("Card", { "Tip (optional)": "10" });
  await expect(phone.amount("Payment · Card")).toContainText("Tip €10.00");
  await phone.tap("Back");
  await phone.submit("Keep editing");
  await expect(phone.text("3 × €125.00")).toBeVisible();
  await phone.inspect("checkout-split");

  for (const method of ["Card", "Card", "All card"]) await phone.pay(method);
  await expect(phone.button("Add order")).toBeVisible();
});

test("a mistyped comp is taken back, and the rest is refunded the way it was paid", async ({
  device,
}) => {
  const { club, phone } = await atVipTable(device);
  await phone.tap("Checkout");
  await phone.pay("All cash");
  await phone.more("Comp part of the bill");
  await phone.submit("Comp", { Amount: "100", Reason: "Corked" });
  await expect(phone.amount("Owed back")).toContainText("€100.00");

  await phone.more("Take back a comp");
  await phone.inspect("reverse-comp");
  await phone.submit("Take it back", { Amount: "90", Reason: "Meant 10" });
  // The list places its rows itself, so the page's order is not the screen's.
  const fromTheTop = (cards) =>
    cards
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((card) => card.textContent);
  await expect
    .poll(() => phone.page.getByRole("article").evaluateAll(fromTheTop))
    .toEqual(
      ["Back on the bill€90.00", "On the house-€100.00", "Champagne"].map((text) =>
        expect.stringContaining(text),
      ),
    );
  await phone.inspect("table-panel-comps");
  await phone.more("Record a refund");
  await phone.submit("Record refund", { Reason: "Corked" });

  expect(await club.all("payments")).toContainEqual(
    expect.objectContaining({ kind: "refund", method: "cash", amountCents: -1_000 }),
  );
  await phone.tap("Back");
  await phone.openTab("Report");
  await expect(phone.amount("Comp taken back · V1")).toContainText("Meant 10€90.00");
});
