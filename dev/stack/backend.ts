import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import firebaseConfig from "../../firebase.json" with { type: "json" };
import { LOOPBACK, PORTS, PROJECT_ID } from "../addresses";
import { NO_CLOUD } from "./emulated";
import { prepareFunctions } from "./functionsFolder";
import type { OnExit } from "./lifecycle";
import { startMailSink } from "./mailSink";
import { fromRoot, local } from "./paths";
import { openFirstChannel, ping } from "./ping";
import { requireFreePorts, requireProgram } from "./prerequisites";
import { startService } from "./service";

/** The emulator runs one request per process, and each process takes a second to start. */
const WORKERS = 4;
const EMULATORS = ["auth", "firestore", "functions"] as const;

interface BackendOptions {
  host?: string;
  /** Where data is loaded from and saved to. Without it, the emulators start and end empty. */
  dataFolder?: string;
  /** Another functions entry than the product's. */
  entry?: string;
  watch?: boolean;
}

async function writeConfig(host: string, functionsFolder: string) {
  const file = fromRoot("firebase.local.json");
  const listening = Object.fromEntries(
    EMULATORS.map((name) => [name, { host, port: PORTS[name] }]),
  );
  const config = {
    firestore: firebaseConfig.firestore,
    functions: { source: path.relative(fromRoot(), functionsFolder) },
    emulators: { ...firebaseConfig.emulators, ...listening },
  };
  await writeFile(file, JSON.stringify(config));
  return file;
}

/** Starts the Firebase emulators and the mail sink, and resolves once they are warm. */
export async function startBackend(options: BackendOptions, onExit: OnExit) {
  const { host = LOOPBACK, dataFolder } = options;
  const { app: _app, ...ports } = PORTS;
  await requireProgram("java", ["-version"], "the Firestore emulator needs Java 17 or later");
  await requireProgram("firebase", ["--version"], "run `npm install --global firebase-tools@14`");
  await requireFreePorts(host, ports);

  await startMailSink(host, onExit);
  const config = await writeConfig(host, await prepareFunctions(options, onExit));
  const flags = [`--project=${PROJECT_ID}`, `--config=${config}`, `--only=${EMULATORS.join()}`];
  if (dataFolder) flags.push(`--export-on-exit=${dataFolder}`);
  if (dataFolder && existsSync(dataFolder)) flags.push(`--import=${dataFolder}`);

  const emulators = await startService(
    {
      name: "emulators",
      command: ["firebase", "emulators:start", ...flags],
      cwd: local("logs"),
      // Offline, or the CLI asks the npm registry about updates before it loads the functions.
      env: {
        ...NO_CLOUD,
        FUNCTIONS_EMULATOR_PARALLEL: String(WORKERS),
        npm_config_offline: "true",
      },
      // The functions answer before saved accounts are loaded, so only this line will do.
      isReady: async () =>
        (await readFile(local("logs/emulators.log"), "utf8")).includes("All emulators ready"),
    },
    onExit,
  );
  await openFirstChannel();
  await Promise.all(Array.from({ length: WORKERS }, () => ping("command")));
  await ping("signIn");
  return emulators;
}
