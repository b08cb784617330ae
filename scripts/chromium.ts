import { existsSync } from "node:fs";
import path from "node:path";

/** Opens a page faster, having no window to build, but is not the browser that people use. */
export const HEADLESS_SHELL = "chromium-headless-shell";
const NAMES = ["chromium", "chromium-browser", "google-chrome", HEADLESS_SHELL];

/** Playwright drives the Chromium that is installed, and downloads none of its own. */
export function chromiumLaunchOptions(...preferred: string[]) {
  const onPath = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((folder) => [...preferred, ...NAMES].map((name) => path.join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((file) => existsSync(file));
  if (!executablePath)
    throw new Error("Chromium is not on your PATH: install it, or set CHROMIUM_PATH.");
  return { executablePath, args: ["--disable-quic", "--disable-gpu"] };
}
