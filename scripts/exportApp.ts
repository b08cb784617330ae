import { readFile } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";
import { bundleFiles } from "./bundleSizes";
import { expoExport } from "./expoExport";

const project = path.join(import.meta.dirname, "../apps/mobile");
const sourceMap = z.object({ sources: z.array(z.string()) });

async function sourcesOf(platform: string) {
  const maps = (await bundleFiles(platform)).filter((file) => file.endsWith(".map"));
  const texts = await Promise.all(maps.map((file) => readFile(file, "utf8")));
  return texts.flatMap((text) => sourceMap.parse(JSON.parse(text)).sources);
}

// React Native ships no Hermes compiler for Linux on Arm.
const canCompile = process.platform !== "linux" || process.arch === "x64";
await expoExport(project, [
  "--platform=all",
  "--source-maps",
  ...(canCompile ? [] : ["--no-bytecode"]),
]);

for (const platform of ["ios", "android", "web"]) {
  // Paths are relative to the repository.
  const sources = await sourcesOf(platform);
  if (!sources.includes("/apps/mobile/index.ts"))
    throw new Error(`The ${platform} export lacks the production entry.`);
  const leaked = sources.filter((source) => /^\/dev\/|@banquette\/dev/.test(source));
  if (leaked.length > 0)
    throw new Error(`The ${platform} export holds dev code: ${leaked.join(", ")}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
