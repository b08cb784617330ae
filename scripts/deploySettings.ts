import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { parseEnv } from "node:util";
import { z } from "zod";

const APP_FILE = "apps/mobile/.env";
export const FUNCTIONS_FILE = "functions/.env";

const setting = (pattern: RegExp, advice: string) => z.string(advice).regex(pattern, advice);

const settingsSchema = z.object({
  [APP_FILE]: z.object({
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: setting(
      /^(?!demo-)[a-z][a-z0-9-]{5,29}$/,
      "your Firebase project's id",
    ),
    EXPO_PUBLIC_FIREBASE_API_KEY: setting(/^\S+$/, "the API key of the project's web app"),
  }),
  [FUNCTIONS_FILE]: z.object({
    MAIL_FROM: setting(/@(?!.*\.example>?$)[^\s@]+\.[^\s@]+$/, "the address that mail comes from"),
    WARM_INSTANCES: setting(/^\d+$/, "a whole number, usually 1"),
  }),
});

/** Reads both settings files, and names everything that is missing from them at once. */
export function readDeploySettings(root: string) {
  const read = (file: string) =>
    existsSync(file) ? parseEnv(new TextDecoder().decode(readFileSync(file))) : {};
  const { data, error } = settingsSchema.safeParse(
    Object.fromEntries(
      [APP_FILE, FUNCTIONS_FILE].map((file) => [file, read(path.join(root, file))]),
    ),
  );
  return {
    projectId: data?.[APP_FILE].EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    problems:
      error?.issues.map(
        ({ path: [file, name], message }) =>
          `In ${String(file)}, set ${String(name)} to ${message}.`,
      ) ?? [],
  };
}
