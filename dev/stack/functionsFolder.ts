import { writeFile } from "node:fs/promises";
import path from "node:path";
import { createBundler } from "@banquette/functions/bundle";
import { MAIL_SETTINGS } from "./emulated";
import type { OnExit } from "./lifecycle";
import { fromRoot } from "./paths";
import { newWalletCredentials } from "./walletCredentials";

const dotenv = (settings: Record<string, string>) =>
  Object.entries(settings)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join("");

/** Bundles the functions with local settings, apart from the folder that is deployed. */
export async function prepareFunctions(
  { entry, watch }: { entry?: string; watch?: boolean },
  onExit: OnExit,
) {
  // Not under `.local`: the emulator ignores changes to any path with a hidden folder in it.
  const folder = fromRoot("dist/emulated-functions");
  const bundler = await createBundler(folder, entry);
  onExit(() => bundler.dispose());

  const settings = { MAIL_FROM: MAIL_SETTINGS.from, WARM_INSTANCES: "0" };
  const wallet = newWalletCredentials();
  const secrets = { SMTP_URL: MAIL_SETTINGS.url, WALLET_KEY: wallet.key };
  await writeFile(path.join(folder, ".env.local"), dotenv(settings));
  await writeFile(path.join(folder, ".secret.local"), dotenv(secrets));
  await writeFile(path.join(folder, "wallet/certificates.pem"), wallet.certificates);

  await bundler.rebuild();
  if (watch) await bundler.watch();
  return folder;
}
