import { loadDemoData } from "@banquette/dev/demo/load";
import logins from "../dev/logins.json" with { type: "json" };
import { Device } from "./devices/Device";
import { dependencies, expect, test } from "./fixtures";

// Alone, since the triggers that the demo data sets off would hold up another test's calls.
test("with one browser and no webcam, a newcomer books and is admitted side by side @alone", async ({
  device,
}) => {
  await loadDemoData(dependencies);
  const { page } = await device(Device, { viewport: { width: 1500, height: 900 } });
  await page.goto("/side-by-side.html");
  const [guest, door, waiter] = ["guest", "door", "waiter"].map((name) =>
    page.frameLocator(`[name=${name}]`),
  );
  const tap = (frame, name) => frame.getByRole("button", { name }).last().click();

  await guest.getByRole("searchbox").fill("minuit passe");
  for (const name of [
    "Minuit Passé",
    "Dev panel",
    logins.guests[1].email,
    "On now",
    "Book a table",
    /^Table T1,/,
    "Confirm booking",
  ])
    await tap(guest, name);
  await expect(guest.getByRole("heading", { name: "Booking confirmed" })).toBeVisible();
  await tap(guest, "Show my pass");
  const [code] = /\w{22}/.exec(
    await guest.getByRole("button", { name: "Copy the entry code" }).innerText(),
  );

  for (const frame of [door, waiter]) {
    await frame.getByRole("textbox", { name: "Nickname" }).fill("Lou");
    await tap(frame, "Start shift");
  }
  await door.getByRole("textbox", { name: "Entry code" }).fill(code);
  await tap(door, "Check code");
  await expect(door.getByRole("alert", { name: "Last scan" })).toContainText("Valid 1/2");
  await expect(waiter.getByRole("button", { name: /^T1 / })).toContainText("1/2");
});
