import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, openSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { attempt } from "es-toolkit";
import pidtree from "pidtree";
import { SetupError, type OnExit } from "./lifecycle";
import { local } from "./paths";

const START_TIMEOUT = 240_000;
const STOP_TIMEOUT = 45_000;

interface Service extends Pick<SpawnOptions, "cwd" | "env"> {
  name: string;
  command: [string, ...string[]];
  /** Polled until it resolves to true. */
  isReady: () => Promise<boolean>;
}

/** Starts a long-running program with its output in a log file, and waits until it serves. */
export async function startService({ name, command, cwd, env, isReady }: Service, onExit: OnExit) {
  const logFile = local("logs", `${name}.log`);
  mkdirSync(local("logs"), { recursive: true });
  const log = openSync(logFile, "w");
  const [program, ...args] = command;
  // In its own process group, so that Ctrl-C reaches it once: twice would skip saving the data.
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ["ignore", log, log],
  });
  const exited = once(child, "exit");
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  onExit(async () => {
    const { pid } = child;
    if (!isRunning() || !pid) return;
    // The Firebase CLI gives up on an emulator that is slow to stop, which would keep its port.
    const descendants = await pidtree(pid).catch(() => []);
    child.kill("SIGINT");
    await Promise.race([exited, sleep(STOP_TIMEOUT)]);
    for (const id of [-pid, ...descendants]) attempt(() => process.kill(id, "SIGKILL"));
  });

  const deadline = Date.now() + START_TIMEOUT;
  while (!(await isReady().catch(() => false))) {
    if (!isRunning() || Date.now() > deadline) {
      throw new SetupError(`The ${name} did not start: ${logFile} says why.`);
    }
    await sleep(250);
  }
  return {
    stopped: exited.then(() => new SetupError(`The ${name} stopped: ${logFile} says why.`)),
  };
}
