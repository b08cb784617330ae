import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

export const textOf = async ({ uri }: DocumentPickerAsset) =>
  new TextDecoder().decode(await new File(uri).bytes());
