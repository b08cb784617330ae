// Hermes has no plural rules of its own.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n() {
  const i18n = createInstance();
  void i18n.init({
    lng: "en",
    resources: { en: { translation: en } },
    initAsync: false,
    showSupportNotice: false,
    // React escapes what it draws.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
