import { existsSync } from "node:fs";
import path from "node:path";

// The headless shell comes first: it opens a page without building a browser window around it.
const NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

/** Playwright drives the Chromium that is installed, and downloads none of its own. */
export function chromiumLaunchOptions() {
  const onPath = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((file) => existsSync(file));
  if (!executablePath)
    throw new Error("Chromium is not on your PATH: install it, or set CHROMIUM_PATH.");
  return { executablePath, args: ["--disable-quic", "--disable-gpu"] };
}
