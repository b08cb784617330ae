import { once } from "es-toolkit";

/** A problem that one sentence explains, so it is printed without a stack trace. */
export class SetupError extends Error {}

export type OnExit = (stop: () => unknown) => void;

/** Runs a script, then stops what it started, newest first, however it ends. */
export async function runScript(script: (onExit: OnExit) => Promise<void>) {
  const stops: (() => unknown)[] = [];
  const exit = once(async (code: number, error?: unknown) => {
    if (error) console.error(error instanceof SetupError ? error.message : error);
    for (let stop = stops.pop(); stop; stop = stops.pop()) await stop();
    process.exit(code);
  });
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => void exit(130));

  await script((stop) => stops.push(stop)).then(
    () => exit(0),
    (error: unknown) => exit(1, error),
  );
}
