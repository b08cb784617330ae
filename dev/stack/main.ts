import { rm } from "node:fs/promises";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { LOOPBACK, PORTS } from "../addresses";
import { loadDemoData } from "../demo/load";
import logins from "../logins.json" with { type: "json" };
import { startBackend } from "./backend";
import { emulatedDependencies } from "./emulated";
import { APP_URL, startExpo } from "./expo";
import { runScript, SetupError } from "./lifecycle";
import { local } from "./paths";
import { requireFreePorts } from "./prerequisites";

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find((address) => address?.family === "IPv4" && !address.internal);
  if (!found) throw new SetupError("This computer is on no network that a phone could join.");
  return found.address;
}

function printWelcome(addresses: Record<string, string | false | undefined>) {
  const row = (...cells: string[]) =>
    `  ${cells
      .map((cell) => cell.padEnd(26))
      .join("")
      .trimEnd()}`;
  const lines = [
    "",
    "Test logins",
    ...logins.guests.map(({ email, password }) => row("guest", email, password)),
    ...logins.staff.map(({ role, login, password }) => row(role, login, password)),
    "",
    "Banquette is ready",
    ...Object.entries(addresses).flatMap(([name, address]) => (address ? row(name, address) : [])),
    "",
    "Ctrl-C stops it and keeps the data.",
  ];
  console.log(lines.join("\n"));
}

await runScript(async (onExit) => {
  const flag = { type: "boolean" } as const;
  const { values: flags } = parseArgs({
    options: { "backend-only": flag, lan: flag, reset: flag },
  });
  const withApp = !flags["backend-only"];
  const lanAddress = flags.lan ? findLanAddress() : undefined;
  const host = lanAddress ? "0.0.0.0" : LOOPBACK;
  const dataFolder = local("data");

  await requireFreePorts(host, withApp ? PORTS : { firestore: PORTS.firestore });
  if (flags.reset) await rm(dataFolder, { recursive: true, force: true });
  console.log("Starting Banquette. The first start takes about a minute.");
  const services = await Promise.all([
    startBackend({ host, dataFolder, watch: true }, onExit).then(async (backend) => {
      await loadDemoData(emulatedDependencies());
      return backend;
    }),
    ...(withApp ? [startExpo(lanAddress, onExit)] : []),
  ]);

  printWelcome({
    "The app": withApp && APP_URL,
    "Every role side by side": withApp && `${APP_URL}/side-by-side.html`,
    "On a phone, in Expo Go": withApp && lanAddress && `exp://${lanAddress}:${PORTS.app}`,
    "Mail received": `http://${LOOPBACK}:${PORTS.inbox}`,
  });
  throw await Promise.race(services.map(({ stopped }) => stopped));
});
