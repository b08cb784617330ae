import { DAY } from "@banquette/domain/time";
import { range } from "es-toolkit";
import { GuestPhone } from "./devices/GuestPhone";
import { expect, newClub, test } from "./fixtures";

test("a scrolled list keeps its place after opening a row and going back", async ({ device }) => {
  const club = await newClub();
  await Promise.all(
    range(1, 40).map((n) =>
      club.addEvent({ title: `Night ${n}.`, startsAt: Date.now() + n * DAY }),
    ),
  );
  const phone = await device(GuestPhone);
  await phone.launchAt(club.venue);
  const row = phone.button(/Night 30\./);
  await phone.button(/Nuit Blanche/).hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 400);
    await expect(row).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await row.evaluate((element) => element.scrollIntoView({ block: "center" }));
  const top = async () => Math.round((await row.boundingBox()).y);
  const place = await top();

  for (const goBack of [() => phone.tap("Back"), () => phone.page.goBack()]) {
    await row.click();
    await expect(phone.button("Book a table")).toBeVisible();
    await goBack();
    await expect.poll(top).toBe(place);
  }
});

// A plain page, since the `device` fixture fails on the error that this test causes.
test("a screen that crashes says so, and leads back to the start", async ({ page }) => {
  const phone = new GuestPhone(page);
  await phone.launchAt((await newClub()).venue);
  await page.evaluate(() =>
    Object.defineProperty(document, "title", {
      get: () => document.querySelector("title").text,
      set(title) {
        if (title.startsWith("Nuit Blanche")) throw new Error("This screen always crashes.");
      },
    }),
  );

  await phone.tap(/Nuit Blanche/);
  await expect(phone.heading("This screen stopped working")).toBeVisible();
  // Expo's development build covers the screen with its own report of the error.
  await page.addStyleTag({ content: "#error-overlay, #error-toast { display: none !important }" });
  await phone.inspect("crash");
  await phone.tap("Back to the start");

  await expect(phone.heading("Events")).toBeVisible();
  await expect(page).toHaveURL("/");
});
