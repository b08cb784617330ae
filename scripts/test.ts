import { startBackend } from "@banquette/dev/stack/backend";
import { createTeardown, runScript, SetupError, type OnExit } from "@banquette/dev/stack/lifecycle";
import { range } from "es-toolkit";
import { execa } from "execa";
import { serveApp } from "./serveApp";

/**
 * The Firestore emulator never drops a closed browser's listeners, and each one slows every later
 * write. So the browser tests run in parts, each on fresh emulators.
 */
const E2E_SHARDS = 3;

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
  const backend = createTeardown();
  onExit(backend.run);
  async function freshBackend() {
    await backend.run();
    await startBackend({}, backend.add);
  }

  const suites: Record<string, () => Promise<void>> = {
    domain: () => run("vitest", "run", "--project=domain", ...args),
    app: () => run("jest", "--config=apps/mobile/jest.config.js", ...args),
    async server() {
      await freshBackend();
      await run("vitest", "run", "--project=server", ...args);
    },
    async e2e() {
      await Promise.all([freshBackend(), serveApp(onExit)]);
      if (args.length > 0) return run("playwright", "test", ...args);
      await run("playwright", "test", "--grep=@alone");
      for (const shard of range(1, E2E_SHARDS + 1)) {
        if (shard > 1) await freshBackend();
        await run("playwright", "test", "--grep-invert=@alone", `--shard=${shard}/${E2E_SHARDS}`);
      }
    },
  };

  for (const name of only ? [only] : Object.keys(suites)) {
    const suite = suites[name];
    if (!suite) throw new SetupError(`The suites are ${Object.keys(suites).join(", ")}.`);
    await suite();
  }
}

await runScript(test);
