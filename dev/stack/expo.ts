import { createRequire } from "node:module";
import { LOOPBACK, PORTS } from "../addresses";
import type { OnExit } from "./lifecycle";
import { fromRoot } from "./paths";
import { startService } from "./service";

export const APP_URL = `http://${LOOPBACK}:${PORTS.app}`;

/** Expo needs no account here, and sends nothing anywhere. */
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

/** Builds the page's bundle, so that "ready" means that the first visit is quick. */
async function servesTheApp() {
  const page = await (await fetch(APP_URL)).text();
  const [, script] = /<script src="([^"]+)"/.exec(page) ?? [];
  if (script) await (await fetch(new URL(script, APP_URL))).arrayBuffer();
  return script !== undefined;
}

export const startExpo = (lanAddress: string | undefined, onExit: OnExit) =>
  startService(
    {
      name: "app",
      command: [
        process.execPath,
        "--dns-result-order=ipv4first",
        createRequire(import.meta.url).resolve("expo/bin/cli"),
        "start",
        `--port=${PORTS.app}`,
        lanAddress ? "--lan" : "--localhost",
      ],
      cwd: fromRoot("dev"),
      env: { ...EXPO_ENV, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress ?? LOOPBACK },
      isReady: servesTheApp,
    },
    onExit,
  );
