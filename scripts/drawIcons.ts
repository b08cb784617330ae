// Redraws the app's icons from its mark: `npx tsx scripts/drawIcons.ts`.
import { readFile } from "node:fs/promises";
import path from "node:path";
import { chromium } from "@playwright/test";
import { chromiumLaunchOptions } from "./chromium";

const ASSETS = path.join(import.meta.dirname, "../apps/mobile/assets");
const GROUND = "#161616";

interface Icon {
  file: string;
  size: number;
  markShare: number;
  ground?: string;
  corners?: string;
  filter?: string;
}

const ICONS: Icon[] = [
  { file: "icon.png", size: 1024, markShare: 0.68, ground: GROUND },
  // Android may mask away all but a central circle, 61% of the width.
  { file: "adaptive-icon.png", size: 1024, markShare: 0.48 },
  { file: "splash-icon.png", size: 1024, markShare: 0.6 },
  // Android's status bar draws only an icon's silhouette, and a resource's name takes no dash.
  { file: "reminder_icon.png", size: 96, markShare: 0.92, filter: "brightness(0) invert(1)" },
  { file: "favicon.png", size: 96, markShare: 0.8, ground: GROUND, corners: "22%" },
  ...["icon", "icon@2x", "icon@3x"].map((name, index) => ({
    file: `../../../functions/wallet/${name}.png`,
    size: 38 * (index + 1),
    markShare: 0.68,
    ground: GROUND,
  })),
];

const mark = await readFile(path.join(ASSETS, "mark.svg"), "utf8");
const browser = await chromium.launch(chromiumLaunchOptions());
try {
  for (const { file, size, markShare, ground = "none", corners = "0", filter = "none" } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>
        main { position: fixed; inset: 0; display: grid; place-items: center }
        main { background: ${ground}; border-radius: ${corners} }
        svg { width: ${size * markShare}px; filter: ${filter} }
      </style>
      <main>${mark}</main>`);
    await page.screenshot({ path: path.join(ASSETS, file), omitBackground: true });
  }
} finally {
  await browser.close();
}
