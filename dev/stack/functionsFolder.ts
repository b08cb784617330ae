import { writeFile } from "node:fs/promises";
import path from "node:path";
import { createBundler } from "@banquette/functions/bundle";
import { MAIL_SETTINGS } from "./emulated";
import type { OnExit } from "./lifecycle";
import { local } from "./paths";

const dotenv = (settings: Record<string, string>) =>
  Object.entries(settings)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join("");

/** Bundles the functions with local settings, apart from the folder that is deployed. */
export async function prepareFunctions(
  { entry, watch }: { entry?: string; watch?: boolean },
  onExit: OnExit,
) {
  const folder = local("functions");
  const bundler = await createBundler(folder, entry);
  onExit(() => bundler.dispose());

  const settings = { MAIL_FROM: MAIL_SETTINGS.from, WARM_INSTANCES: "0" };
  const secrets = { SMTP_URL: MAIL_SETTINGS.url };
  await writeFile(path.join(folder, ".env.local"), dotenv(settings));
  await writeFile(path.join(folder, ".secret.local"), dotenv(secrets));

  await bundler.rebuild();
  if (watch) await bundler.watch();
  return folder;
}
