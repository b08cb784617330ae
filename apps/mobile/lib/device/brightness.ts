import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from "expo-brightness";
import { AppState, Platform } from "react-native";
import { inTurn } from "../inTurn";

/** On iOS the level is the whole phone's, and stays until someone puts it back. */
let usualLevel: number | undefined;

async function raise() {
  if (Platform.OS === "ios") usualLevel ??= await getBrightnessAsync();
  await setBrightnessAsync(1);
}

async function restore() {
  if (Platform.OS === "android") await restoreSystemBrightnessAsync();
  else if (usualLevel !== undefined) await setBrightnessAsync(usualLevel);
  usualLevel = undefined;
}

// A code that stays dim can still be scanned, so a failure is not worth an error.
const setBright = inTurn((bright: boolean) => (bright ? raise() : restore()).catch(() => {}));

/** Full brightness while the app is active, until the returned function is called. */
export function holdFullBrightness(): (() => void) | undefined {
  void setBright(true);
  // "Inactive" counts as leaving: iOS ignores an app that is already in the background.
  const watching = AppState.addEventListener(
    "change",
    (state) => void setBright(state === "active"),
  );
  return () => {
    watching.remove();
    void setBright(false);
  };
}
