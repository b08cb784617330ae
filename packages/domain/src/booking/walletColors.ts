import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";
import type { Venue } from "../model/venue";

extend([a11yPlugin]);

/** Wallet takes only `rgb()` colours, and does not check that they can be read. */
export function walletColors({ primaryColor, accentColor }: Venue) {
  const text = colord(colord("#FFFFFF").isReadable(primaryColor) ? "#FFFFFF" : "#000000");
  const accent = colord(accentColor);
  return {
    backgroundColor: colord(primaryColor).toRgbString(),
    foregroundColor: text.toRgbString(),
    labelColor: (accent.isReadable(primaryColor) ? accent : text).toRgbString(),
  };
}
