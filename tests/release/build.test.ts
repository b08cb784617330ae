import { once } from "node:events";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { LOOPBACK } from "@banquette/dev/addresses";
import { NO_CLOUD } from "@banquette/dev/stack/emulated";
import { chromium } from "@playwright/test";
import { memoize } from "es-toolkit";
import { execa } from "execa";
import sirv from "sirv";
import { expect, onTestFinished, test } from "vitest";
import { bundleSizes, EXPORT_FOLDER } from "../../scripts/bundleSizes";
import { chromiumLaunchOptions } from "../../scripts/chromium";

// These check what `npm run build` made, with no apps/mobile/.env.

/** In bytes. Lower one when its bundle shrinks. */
const ACHIEVED = { webStart: 832_000, web: 1_359_000, ios: 7_154_000, android: 7_347_000 };

test.each(Object.entries(ACHIEVED))(
  "the %s bundle stays within 5% of its size",
  async (name, bytes) => {
    expect((await bundleSizes())[name]).toBeLessThanOrEqual(bytes * 1.05);
  },
);

test("the functions install from their own lockfile, and load outside the repository", async () => {
  const cwd = await mkdtemp(path.join(tmpdir(), "banquette-functions-"));
  onTestFinished(() => rm(cwd, { recursive: true }));
  await cp("functions/dist", cwd, { recursive: true });
  await execa("npm", ["ci", "--prefer-offline", "--ignore-scripts", `--prefix=${cwd}`], {
    cwd,
  });

  const input = `
    await Promise.all([import("nodemailer"), import("passkit-generator")]);
    console.log(Object.keys(await import("./index.js")).join());`;
  const { stdout } = await execa("node", ["--input-type=module"], { cwd, input, env: NO_CLOUD });
  expect(stdout.split(",")).toEqual(expect.arrayContaining(["command", "signIn", "walletPass"]));
});

test("the web export, unconfigured, says what is missing", async () => {
  const server = createServer(sirv(EXPORT_FOLDER)).listen(0, LOOPBACK);
  await once(server, "listening");
  const browser = await chromium.launch(chromiumLaunchOptions());
  onTestFinished(() => browser.close().finally(() => server.close()));
  const page = await browser.newPage();

  await page.goto(`http://${LOOPBACK}:${server.address().port}`);
  await page.getByRole("heading", { name: "Banquette isn’t connected yet" }).waitFor();
  expect(await page.getByRole("main").innerText()).toMatch(
    /EXPO_PUBLIC_FIREBASE_PROJECT_ID\sEXPO_PUBLIC_FIREBASE_API_KEY/,
  );
});

const nativeConfig = memoize(async () => {
  const { stdout } = await execa("expo", ["config", "--type=introspect", "--json"], {
    cwd: "apps/mobile",
    preferLocal: true,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  return JSON.parse(stdout)._internal.modResults;
});

test("the iPhone app has a scene, without which a build from Xcode 27 cannot launch", async () => {
  const { ios } = await nativeConfig();
  expect(ios.infoPlist).toHaveProperty("UIApplicationSceneManifest.UISceneConfigurations");
});

test("the phone apps ask only for the permissions that they use", async () => {
  const { ios, android } = await nativeConfig();
  const granted = android.manifest.manifest["uses-permission"].filter(
    ({ $ }) => $["tools:node"] !== "remove",
  );

  expect(granted.map(({ $ }) => $["android:name"].split(".").at(-1)).sort()).toEqual([
    "CAMERA",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
  ]);
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
  ).toEqual(["NSCameraUsageDescription", "NSPhotoLibraryUsageDescription"]);
});
