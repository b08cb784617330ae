import { cp, mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { context, type BuildContext } from "esbuild";
import manifest from "./package.json";

/** Installed where the functions run. Everything else, the domain included, is bundled. */
const INSTALLED = [
  "firebase-admin",
  "firebase-functions",
  "nodemailer",
  "passkit-generator",
] as const;

/** Prepares a folder that deploys on its own. The caller builds it once, or watches. */
export async function createBundler(
  outdir: string,
  entry = path.join(import.meta.dirname, "src/index.ts"),
): Promise<BuildContext> {
  const deployed = {
    name: "banquette-functions",
    private: true,
    type: "module",
    main: "index.js",
    engines: { node: "22" },
    dependencies: Object.fromEntries(INSTALLED.map((name) => [name, manifest.dependencies[name]])),
  };
  await mkdir(outdir, { recursive: true });
  await writeFile(path.join(outdir, "package.json"), JSON.stringify(deployed, null, 2));
  // Emptied first, since a certificate left from an earlier build would keep Wallet on.
  const wallet = path.join(outdir, "wallet");
  await rm(wallet, { recursive: true, force: true });
  await cp(path.join(import.meta.dirname, "wallet"), wallet, { recursive: true });

  return context({
    entryPoints: { index: entry },
    outdir,
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    external: [...INSTALLED],
  });
}
