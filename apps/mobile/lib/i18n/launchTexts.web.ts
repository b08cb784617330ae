import { launch as en } from "./en/launch";
import { launch as fr } from "./fr/launch";

/** The rest comes with the screens that a browser loads later. */
export const launchTexts = { en, fr };
