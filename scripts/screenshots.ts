import { loadDemoData } from "@banquette/dev/demo/load";
import { startBackend } from "@banquette/dev/stack/backend";
import { emulatedDependencies } from "@banquette/dev/stack/emulated";
import { APP_URL } from "@banquette/dev/stack/expo";
import { runScript } from "@banquette/dev/stack/lifecycle";
import { fromRoot } from "@banquette/dev/stack/paths";
import { chromium } from "@playwright/test";
import logins from "../dev/logins.json" with { type: "json" };
import type { Device } from "../e2e/devices/Device";
import { GuestPhone } from "../e2e/devices/GuestPhone";
import { WaiterPhone } from "../e2e/devices/WaiterPhone";
import { chromiumLaunchOptions } from "./chromium";
import { serveApp } from "./serveApp";

/** Long enough for pictures to fade in, and for a toast to leave. */
const SETTLE = 7_000;

async function capture({ page }: Device, name: string) {
  await page.waitForTimeout(SETTLE);
  await page.screenshot({
    path: fromRoot("docs/screenshots", `${name}.jpg`),
    quality: 85,
    style: "[aria-label='Dev panel'] { display: none }",
  });
}

await runScript(async (onExit) => {
  await Promise.all([startBackend({}, onExit), serveApp(onExit)]);
  await loadDemoData(emulatedDependencies());
  const browser = await chromium.launch(chromiumLaunchOptions());
  onExit(() => browser.close());
  const newPage = () =>
    browser.newPage({
      baseURL: APP_URL,
      locale: "en-GB",
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 1.5,
    });
  const [guestLogin] = logins.guests;
  const waiterLogin = logins.staff.find(({ role }) => role === "waiter");
  if (!guestLogin || !waiterLogin) throw new Error("dev/logins.json lacks a guest or a waiter.");

  const guest = new GuestPhone(await newPage());
  await guest.launchAt({ name: "Minuit Passé" });
  await capture(guest, "events");
  await guest.tap(/On now/);
  await guest.tap("Book a table");
  await capture(guest, "floor-plan");
  await guest.page.goto("/sign-in");
  await guest.enterPassword(guestLogin);
  await guest.openPass("Halle Neun");
  await capture(guest, "pass");

  const waiter = new WaiterPhone(await newPage());
  await waiter.clockIn({ createLogin: () => Promise.resolve(waiterLogin) });
  await capture(waiter, "recap");
  await waiter.tap(/is calling/);
  await waiter.tap("Checkout");
  await waiter.choose("All cash");
  const due = Number(await waiter.field("Amount").inputValue());
  await waiter.fill({ "Cash received": String(due + 50), "Tip (optional)": "20" });
  await waiter.setAirplaneMode(true);
  await capture(waiter, "checkout");
});
