import { LOOPBACK, PORTS } from "@banquette/dev/addresses";
import { NO_CLOUD } from "@banquette/dev/stack/emulated";
import { execa } from "execa";

/** Runs `npm run venue:create` against the emulator, and reads the login that it prints. */
export async function venueCreate(options: Record<string, string>) {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const { exitCode, stdout, stderr } = await execa(
    "npm",
    ["run", "--silent", "venue:create", "--", ...flags],
    {
      reject: false,
      env: { ...NO_CLOUD, FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${PORTS.firestore}` },
    },
  );
  const [, login = "", password = ""] = /Identifier: (\S+)\s+Password: +(\S+)/.exec(stdout) ?? [];
  return { exitCode, stderr, login, password };
}
