import { startBackend } from "@banquette/dev/stack/backend";
import { runScript, SetupError, type OnExit } from "@banquette/dev/stack/lifecycle";
import { once } from "es-toolkit";
import { execa } from "execa";
import { serveApp } from "./serveApp";

async function run(program: string, ...args: string[]) {
  const { failed } = await execa(program, args, {
    preferLocal: true,
    stdio: "inherit",
    reject: false,
  });
  if (failed) throw new SetupError(`Tests failed under ${program}.`);
}

/** `npm test` runs every suite. `npm test -- SUITE ARGS…` runs one, and passes the rest on. */
async function test(onExit: OnExit) {
  const [only, ...args] = process.argv.slice(2);
  const backend = once(() => startBackend({}, onExit));
  const suites: Record<string, () => Promise<void>> = {
    domain: () => run("vitest", "run", "--project=domain", ...args),
    app: () => run("jest", "--config=apps/mobile/jest.config.js", ...args),
    async server() {
      await backend();
      await run("vitest", "run", "--project=server", ...args);
    },
    async e2e() {
      await Promise.all([backend(), serveApp(onExit)]);
      await run("playwright", "test", ...args);
    },
  };

  for (const name of only ? [only] : Object.keys(suites)) {
    const suite = suites[name];
    if (!suite) throw new SetupError(`The suites are ${Object.keys(suites).join(", ")}.`);
    await suite();
  }
}

await runScript(test);
