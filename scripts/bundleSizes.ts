import { readdir, readFile, stat } from "node:fs/promises";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { sum } from "es-toolkit";

export const EXPORT_FOLDER = path.join(import.meta.dirname, "../apps/mobile/dist");

export async function bundleFiles(platform: string) {
  const folder = path.join(EXPORT_FOLDER, "_expo/static/js", platform);
  return (await readdir(folder)).map((name) => path.join(folder, name));
}

/** In bytes, from the production export. `webStart` is what the page loads before it draws. */
export async function bundleSizes() {
  const total = async (files: string[], sizeOf: (file: string) => Promise<number>) =>
    sum(await Promise.all(files.filter((file) => !file.endsWith(".map")).map(sizeOf)));
  const onDisk = async (file: string) => (await stat(file)).size;
  const gzipped = async (file: string) => gzipSync(await readFile(file)).length;
  const page = await readFile(path.join(EXPORT_FOLDER, "index.html"), "utf8");
  const web = await bundleFiles("web");

  return {
    ios: await total(await bundleFiles("ios"), onDisk),
    android: await total(await bundleFiles("android"), onDisk),
    web: await total(web, gzipped),
    webStart: await total(
      web.filter((file) => page.includes(path.basename(file))),
      gzipped,
    ),
  };
}
