// Redraws ../images: `npx tsx dev/media/drawing/main.ts`.
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { chromium, type Page } from "@playwright/test";
import { chromiumLaunchOptions } from "../../../scripts/chromium";
import { covers } from "./covers";
import { LOGO_SIZE, logos } from "./logos";
import { GRAIN } from "./props";
import { HEIGHT, WIDTH } from "./svg";

const LARGEST_FILE_BYTES = 88_000;

/** Saves the drawing in the format that its name ends with, at the best quality that fits. */
async function render(page: Page, file: string, drawing: string, width: number, height: number) {
  await page.setContent(`<canvas width="${width}" height="${height}"></canvas>`);
  const surface = page.locator("canvas");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${drawing}</svg>`;
  await surface.evaluate(async (canvas: HTMLCanvasElement, source) => {
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(source)}`;
    await image.decode();
    canvas.getContext("2d")?.drawImage(image, 0, 0);
  }, svg);

  const type = `image/${path.extname(file).slice(1)}`;
  for (let quality = 0.92; quality > 0.3; quality -= 0.04) {
    const dataUrl = await surface.evaluate(
      (canvas: HTMLCanvasElement, format) => canvas.toDataURL(format.type, format.quality),
      { type, quality },
    );
    const bytes = Buffer.from(dataUrl.slice(dataUrl.indexOf(",") + 1), "base64");
    if (bytes.length > LARGEST_FILE_BYTES) continue;
    return writeFile(path.join(import.meta.dirname, "../images", file), bytes);
  }
  throw new Error(`${file} has too much detail to fit in ${LARGEST_FILE_BYTES} bytes.`);
}

const browser = await chromium.launch(chromiumLaunchOptions());
try {
  const page = await browser.newPage();
  for (const [name, drawing] of Object.entries(logos)) {
    await render(page, `${name}.png`, drawing, LOGO_SIZE, LOGO_SIZE);
  }
  for (const [name, layers] of Object.entries(covers)) {
    await render(page, `${name}.webp`, layers.join("") + GRAIN, WIDTH, HEIGHT);
  }
} finally {
  await browser.close();
}
