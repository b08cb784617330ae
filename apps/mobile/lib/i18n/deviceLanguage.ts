import { languageSchema, type Language } from "@banquette/domain/language";
import { getLocales } from "expo-localization";

/** The first of the device's preferred languages that the app speaks. */
export const deviceLanguage = (): Language =>
  getLocales().flatMap(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data ?? [],
  )[0] ?? "en";
