import { en } from "./en";
import { fr } from "./fr";

export const allTexts = { en, fr };
