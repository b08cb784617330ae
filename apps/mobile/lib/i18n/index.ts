import "./pluralRules";
import type { Language } from "@banquette/domain/language";
import { createInstance } from "i18next";
import { setPageLanguage } from "../device/pageLanguage";
import { en } from "./en";
import { fr } from "./fr";
import { withManyForms } from "./manyForms";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/**
 * i18next fills each placeholder where it first finds it, even inside text that someone typed.
 * So a value's braces are masked until all are filled, by a code point that Unicode keeps out of text.
 */
const MASKED_BRACE = "\uFDD0";

export function createI18n(language: Language) {
  const i18n = createInstance().use({
    type: "postProcessor",
    name: "unmask",
    process: (text: string) => text.replaceAll(MASKED_BRACE, "{"),
  });
  i18n.on("languageChanged", setPageLanguage);
  void i18n.init({
    lng: language,
    resources: { en: { translation: en }, fr: { translation: withManyForms(fr) } } satisfies Record<
      Language,
      object
    >,
    initAsync: false,
    showSupportNotice: false,
    // This replaces HTML escaping, which React does for what it draws.
    interpolation: { escape: (value) => value.replaceAll("{", MASKED_BRACE) },
    postProcess: "unmask",
  });
  return i18n;
}
