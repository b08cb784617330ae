import { once } from "es-toolkit/function/once";
import { Asset } from "expo-asset";
import decoder from "zxing-wasm/reader/zxing_reader.wasm";

/** Loads the decoder from the app's own files, ahead of the first scan and of any outage. */
export const prepareQrDecoder = once(async () => {
  const { prepareZXingModule } = await import("barcode-detector");
  const overrides = { locateFile: () => Asset.fromModule(decoder).uri };
  await prepareZXingModule({ overrides, fireImmediately: true });
});
