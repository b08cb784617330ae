import type { DocumentPickerAsset } from "expo-document-picker";

export const textOf = ({ file }: DocumentPickerAsset) => new Response(file).text();
