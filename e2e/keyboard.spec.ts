import { GuestPhone } from "./devices/GuestPhone";
import { StaffPhone } from "./devices/StaffPhone";
import { WaiterPhone } from "./devices/WaiterPhone";
import { expect, newClub, test } from "./fixtures";

async function tabTo(control) {
  await expect(control).toBeVisible();
  const isFocused = () => control.evaluate((element) => element === document.activeElement);
  for (let stop = 0; stop < 40 && !(await isFocused()); stop++)
    await control.page().keyboard.press("Tab");
  await expect(control).toBeFocused();
  return control.page().keyboard;
}

const press = async (key, control) => (await tabTo(control)).press(key);
const type = async (text, field) => (await tabTo(field)).type(text);

test("a guest picks a venue, signs in and books a table by keyboard alone", async ({ device }) => {
  const club = await newClub();
  const { email, password } = await (await club.guest()).createLogin();
  const laptop = await device(GuestPhone, { viewport: { width: 1280, height: 800 } });
  await laptop.page.goto("/");

  await type(club.venue.name, laptop.field("Search by venue or city"));
  await press("Enter", laptop.button(new RegExp(club.venue.name)));
  await press("Space", laptop.button(/Nuit Blanche/));
  await press("Enter", laptop.button("Book a table"));
  await press("Space", laptop.table("T2"));
  await press("Enter", laptop.button("Party size: one more"));
  await type("near the DJ", laptop.field("Special request (optional)"));
  await press("Space", laptop.button("Confirm booking"));
  await type(email, laptop.field("Email"));
  await type(`${password}\n`, laptop.field("Password"));

  await expect(laptop.heading("Booking confirmed")).toBeVisible();
  expect(await club.all("bookings")).toMatchObject([
    { tableLabel: "T2", partySize: 3, request: "near the DJ" },
  ]);
});

for (const key of ["Space", "Enter"]) {
  test(`${key} opens a tab, flips a switch and chooses a radio button`, async ({ device }) => {
    const phone = await device(GuestPhone);
    await phone.launchAt((await newClub()).venue);

    await press(key, phone.page.getByRole("tab", { name: "Profile" }));
    await press(key, phone.button(/^Privacy/));
    await press(key, phone.page.getByRole("switch"));
    await expect(phone.page.getByRole("switch")).not.toBeChecked();

    await press(key, phone.button("Back"));
    await press(key, phone.button(/^Language/));
    await press(key, phone.page.getByRole("radio", { name: "Français" }));
    await expect(phone.page.locator("html")).toHaveAttribute("lang", "fr");
  });
}

test("Space ticks a checkbox, and Enter clears it", async ({ device }) => {
  const waiter = await device(StaffPhone);
  await waiter.clockIn(await (await newClub()).staff("waiter"));
  await waiter.tap("Pick my tables");
  const checkbox = waiter.page.getByRole("checkbox", { name: "T1" });

  await press("Space", checkbox);
  await expect(checkbox).toBeChecked();
  await press("Enter", checkbox);
  await expect(checkbox).not.toBeChecked();
});

test("the focus follows when one sheet takes another's place, and when it gives it back", async ({
  device,
}) => {
  const club = await newClub();
  await club.seat();
  const waiter = await device(WaiterPhone);
  await waiter.clockIn(await club.staff("waiter"));
  await waiter.openTable("T1");

  await press("Enter", waiter.button("More"));
  await press("Enter", waiter.button("Add a staff note"));
  await expect(waiter.button("Close")).toBeFocused();
  await type("Birthday", waiter.field("Note"));
  await press("Enter", waiter.button("Close"));
  await press("Enter", waiter.button("Keep editing"));
  await expect(waiter.field("Note")).toHaveValue("Birthday");
  await expect(waiter.button("Close")).toBeFocused();

  await press("Enter", waiter.button("Close"));
  await press("Enter", waiter.button("Discard"));
  await expect(waiter.button("More")).toBeFocused();
});
