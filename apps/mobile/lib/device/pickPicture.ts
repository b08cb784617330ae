import type { Refusal } from "@banquette/domain/commands/decision";
import { PICTURE_BASE64_LENGTH } from "@banquette/domain/model/media";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

const png = (side: number) => ({ side, format: SaveFormat.PNG });
const jpeg = (side: number, compress: number) => ({ side, format: SaveFormat.JPEG, compress });

/** Tried in turn until one is small enough. A logo stays a PNG, to keep its transparency. */
const ENCODINGS = {
  logo: [png(512), png(320)],
  cover: [jpeg(1600, 0.8), jpeg(1280, 0.7), jpeg(960, 0.6), jpeg(640, 0.5)],
};
export type PictureUse = keyof typeof ENCODINGS;

type Picked = { ok: true; base64: string } | Refusal<"not_a_picture" | "picture_too_large">;

async function shrink(uri: string, use: PictureUse): Promise<Picked> {
  const { width, height } = await ImageManipulator.manipulate(uri).renderAsync();
  for (const { side, ...encoding } of ENCODINGS[use]) {
    const scale = Math.min(1, side / Math.max(width, height));
    const image = await ImageManipulator.manipulate(uri)
      .resize({ width: Math.ceil(width * scale), height: Math.ceil(height * scale) })
      .renderAsync();
    const { base64 } = await image.saveAsync({ ...encoding, base64: true });
    if (base64 && base64.length <= PICTURE_BASE64_LENGTH) return { ok: true, base64 };
  }
  return { ok: false, reason: "picture_too_large" };
}

/** Null if nothing was picked. Encoding the photo anew also drops the place where it was taken. */
export async function pickPicture(use: PictureUse): Promise<Picked | null> {
  try {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
    return assets?.[0] ? await shrink(assets[0].uri, use) : null;
  } catch {
    return { ok: false, reason: "not_a_picture" };
  }
}
