import { once } from "es-toolkit";

/** A problem that one sentence explains, so it is printed without a stack trace. */
export class SetupError extends Error {}

export type OnExit = (stop: () => unknown) => void;

/** Collects ways to stop things, to run them newest first. */
export function createTeardown() {
  const stops: (() => unknown)[] = [];
  const add: OnExit = (stop) => void stops.push(stop);
  async function run() {
    for (let stop = stops.pop(); stop; stop = stops.pop()) await stop();
  }
  return { add, run };
}

/** Runs a script, then stops what it started, however it ends. */
export async function runScript(script: (onExit: OnExit) => Promise<void>) {
  const teardown = createTeardown();
  const exit = once(async (code: number, error?: unknown) => {
    if (error) console.error(error instanceof SetupError ? error.message : error);
    await teardown.run();
    process.exit(code);
  });
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => void exit(130));

  await script(teardown.add).then(
    () => exit(0),
    (error: unknown) => exit(1, error),
  );
}
