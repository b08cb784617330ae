import { randomUUID } from "node:crypto";
import { PROJECT_ID } from "@banquette/dev/addresses";
import { venueCreate } from "../tests/support/operator";
import { DoorPhone } from "./devices/DoorPhone";
import { GuestPhone } from "./devices/GuestPhone";
import { ManagerDevice } from "./devices/ManagerDevice";
import { expect, test } from "./fixtures";

test("journey: new venue", async ({ device }) => {
  const tag = randomUUID().slice(0, 6);
  const name = `Cave ${tag}`;
  const manager = await device(ManagerDevice);
  const guest = await device(GuestPhone);
  const door = await device(DoorPhone);

  await test.step("an operator creates it, and its manager lands on set-up", async () => {
    const login = await venueCreate({
      project: PROJECT_ID,
      name,
      city: "Lyon",
      timezone: "Europe/Paris",
      manager: "Maud Patron",
    });
    await manager.page.goto("/");
    await manager.tap("Staff sign-in");
    await manager.signIn(login);
    await expect(manager.heading("Set up your venue")).toBeVisible();
  });

  await test.step("the manager is led through branding, tables and an event", async () => {
    await manager.tap("Next: Branding");
    await manager.field("Address").fill("2 quai de l’Exemple, Lyon");
    await manager.field("Main colour").fill("#0B5D4B");
    await manager.field("Accent colour").fill("#E5B94E");
    await manager.tap("Save");

    await manager.tap("Next: Floor plan");
    await manager.tap("Add table");
    await manager.field("Label").fill("A1");
    await manager.tap("Save");
    await expect(manager.sheet()).toBeHidden();
    await manager.tap("Back");
    await manager.inspectBothSizes("manage-set-up");

    await manager.tap("Next: Events");
    await manager.tap("New event");
    await manager.field("Title").fill("Opening Night");
    await manager.tap("Publish");
    await expect(manager.button(/^Opening Night.*Published/)).toBeVisible();
    await manager.tap("Back");
  });

  const doorLogin = await test.step("and adds a drink and a door account", async () => {
    await manager.open("Menu");
    await manager.tap("Add item");
    await manager.field("Name").fill("Crémant");
    await manager.field("Price (€)").fill("60");
    await manager.field("Section").fill("Bottles");
    await manager.tap("Save");
    await expect(manager.sheet()).toBeHidden();
    await manager.tap("Back");

    await manager.open("Staff");
    await manager.tap("Add an account");
    await manager.field("Name").fill("Noé Portier");
    await manager.tick(/^Door/);
    await expect(manager.field("Identifier")).toHaveValue(`cave${tag}.noe`);
    await manager.inspectBothSizes("manage-new-account");
    await manager.tap("Create account");
    const login = await manager.takeHandover();
    await manager.tap("Back");
    return login;
  });

  await test.step("guests find it only once it is live", async () => {
    await guest.page.goto("/");
    await guest.field("Search by venue or city").fill(name);
    await expect(guest.heading(/^No venue/)).toBeVisible();
    await manager.inspect("manage-ready");
    await manager.tap("Go live");
    await guest.pickVenue({ name });
  });

  await test.step("a new guest books its table", async () => {
    const email = `${randomUUID()}@guests.example`;
    await guest.tap(/Opening Night/);
    await guest.tap("Book a table");
    await guest.table("A1").click();
    await guest.tap("Confirm booking");
    await guest.tap("Create an account");
    await guest.field("Full name").fill("Inès Modèle");
    await guest.field("Phone").fill("+33 6 39 98 00 02");
    await guest.field("Email").fill(email);
    await guest.tap("Send the code");
    await guest.enterCodeSentTo(email);
    await expect(guest.heading("Booking confirmed")).toBeVisible();
    await guest.page.goto("/");
    await guest.openPass("Opening Night");
  });

  await test.step("the new door account scans the pass", async () => {
    await door.page.goto("/staff-sign-in");
    await door.signIn(doorLogin);
    await door.startShift("Noé");
    await door.holdUp(await guest.qr().screenshot());
    await expect(door.verdict()).toContainText("Valid 1/2");
    await expect(guest.text("Checked in")).toBeVisible();
  });

  await manager.open("Shift and account");
  await expect(manager.button("Start shift")).toBeVisible();
});
