import { getDocumentAsync } from "expo-document-picker";
import { textOf } from "./fileText";

/** Null if the user picks nothing. Any type is offered, since systems disagree on a CSV file's. */
export async function pickTextFile() {
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  return asset ? { name: asset.name, size: asset.size ?? 0, text: () => textOf(asset) } : null;
}
