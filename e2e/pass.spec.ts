import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { local } from "@banquette/dev/stack/paths";
import { HOUR, MINUTE } from "@banquette/domain/time";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { GuestPhone } from "./devices/GuestPhone";
import { expect, newClub, test } from "./fixtures";

const decoder = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: await readFile(decoder) } });

/** Only dark on light counts, as for a door's camera. */
const codesIn = (picture) => readBarcodes(picture, { formats: ["QRCode"], tryInvert: false });

async function bookedTonight(phone, options = {}) {
  const club = await newClub({ event: { startsAt: Date.now() + 4 * HOUR }, ...options });
  const { guest, booking } = await club.book({ tableId: club.tables.V1.id, partySize: 7 });
  await phone.signInAt(club.venue, guest);
  return { club, guest, booking };
}

test("acceptance 4: a swipe up fills the screen with a code that a black and gold venue leaves readable", async ({
  device,
}) => {
  const phone = await device(GuestPhone);
  await phone.page.addInitScript(() => {
    window.wakeLocks = 0;
    navigator.wakeLock.request = async () => {
      window.wakeLocks++;
      return { release: () => window.wakeLocks-- };
    };
  });
  const wakeLocks = () => phone.page.evaluate(() => window.wakeLocks);
  const venue = { primaryColor: "#000000", accentColor: "#D4AF37" };
  const { booking } = await bookedTonight(phone, { venue });
  await phone.openPass();
  await phone.inspect("pass-black-and-gold");
  expect(await codesIn(await phone.page.screenshot())).toMatchObject([{ text: booking.entryCode }]);

  const plate = await phone.qr().boundingBox();
  await phone.page.mouse.move(plate.x + 100, plate.y + 200);
  await phone.page.mouse.down();
  await phone.page.mouse.move(plate.x + 100, plate.y + 60, { steps: 8 });
  await phone.page.mouse.up();

  await expect(phone.button("Close")).toBeVisible();
  await phone.inspect("pass-full-screen");
  const [{ text, position }] = await codesIn(await phone.page.screenshot());
  const width = position.topRight.x - position.topLeft.x;
  expect(text).toBe(booking.entryCode);
  expect(width).toBeGreaterThan(plate.width);
  expect(position.topLeft.x, "a margin of four modules").toBeGreaterThanOrEqual((4 * width) / 25);
  await expect.poll(wakeLocks).toBe(1);

  await phone.tap("Close");
  await expect(phone.heading("Your pass")).toBeVisible();
  await expect.poll(wakeLocks).toBe(0);
});

test("on the night the code is one tap from launch, with the server out of reach", async ({
  device,
}) => {
  const phone = await device(GuestPhone);
  const { booking } = await bookedTonight(phone);
  await phone.openTab("Events");
  await expect(phone.button(/Tonight’s pass/)).toBeVisible();
  await phone.inspect("events-with-pass");

  await phone.silenceServer();
  await phone.page.reload();
  await phone.tap(/Tonight’s pass/);

  await expect(phone.qr()).toBeVisible();
  await expect(phone.text(booking.entryCode)).toBeVisible();
});

test("a guest shares the pass as a picture, grows the party to 8 and sees 5 arrive", async ({
  device,
}) => {
  const phone = await device(GuestPhone);
  const event = { startsAt: Date.now() + 4 * HOUR, title: 'R&B <3 "100%" #1' };
  const { club, booking } = await bookedTonight(phone, { event });
  await phone.openPass(event.title);

  await phone.tap("Share pass");
  await phone.inspect("pass-share");
  const download = phone.page.waitForEvent("download");
  await phone.tap("Share the picture");
  const picture = local("screens", "pass-picture.png");
  await (await download).saveAs(picture);
  expect(await codesIn(await readFile(picture))).toMatchObject([{ text: booking.entryCode }]);
  await phone.tap("Close");

  await phone.tap("Edit party");
  await phone.tap("Party size: one more");
  await expect(phone.button("Party size: one more")).toBeDisabled();
  await phone.field("Special request (optional)").fill("cake at 1 am");
  await phone.inspect("pass-edit-party");
  await phone.tap("Save");
  await expect(phone.text("V1 · 8 people")).toBeVisible();
  expect(await club.get("bookings", booking.id)).toMatchObject({ request: "cake at 1 am" });

  const door = await club.staff("door");
  for (let person = 0; person < 5; person++) {
    await door.does("scanEntry", { eventId: club.event.id, code: booking.entryCode });
  }
  await expect(phone.text("5 of 8 arrived")).toBeVisible();
  await expect(phone.button("Edit party")).toBeHidden();
  await phone.inspect("pass-arrivals");
});

test("acceptance 11: an open browser notifies an hour into a four-hour wait, and a click opens the pass", async ({
  device,
}) => {
  const phone = await device(GuestPhone, { timezoneId: "America/New_York" });
  await phone.page.addInitScript(() => {
    window.shown = [];
    window.Notification = class extends EventTarget {
      static permission = "granted";
      constructor(title, { body }) {
        super();
        window.shown.push(Object.assign(this, { title, body, close() {} }));
      }
    };
  });
  const bodies = () => phone.page.evaluate(() => window.shown.map(({ body }) => body));
  await phone.page.clock.install();
  const { club } = await bookedTonight(phone);
  await phone.openTab("Events");
  await expect(phone.button(/Tonight’s pass.*Club/)).toBeVisible();
  await phone.setAirplaneMode(true);

  await phone.page.clock.fastForward(55 * MINUTE);
  expect(await bodies()).toEqual([]);
  await phone.page.clock.fastForward(6 * MINUTE);

  const inParis = new Date(club.event.startsAt).toLocaleTimeString("en-GB", {
    timeZone: "Europe/Paris",
    timeStyle: "short",
  });
  await expect.poll(bodies).toEqual([expect.stringContaining(`Doors open at ${inParis}.`)]);
  await phone.page.evaluate(() => window.shown[0].dispatchEvent(new Event("click")));
  await expect(phone.heading("Your pass")).toBeVisible();
});

test("a push token is filed under its guest until they sign out, and a message shows", async ({
  device,
}) => {
  const phone = await device(GuestPhone);
  const { club, guest } = await bookedTonight(phone);
  const devices = club.dependencies.db.collection(`profiles/${guest.id}/devices`);
  const tokens = async () => (await devices.get()).docs.map((doc) => doc.get("token"));
  await expect.poll(tokens).toEqual(["fake-token-device"]);

  await phone.tap("Dev panel");
  await phone.text(/^Push$/).click();
  await phone.tap("Send a test push");
  await expect(phone.text("Sent from the dev panel.")).toBeVisible();

  await phone.tap("Sign out");
  await phone.sheet().getByRole("button", { name: "Sign out" }).click();
  await expect.poll(tokens).toEqual([]);
});
