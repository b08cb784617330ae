import "./pluralRules";
import type { Language } from "@banquette/domain/language";
import { createInstance, type i18n as I18n } from "i18next";
import { setPageLanguage } from "../device/pageLanguage";
import type { en } from "./en";
import { launchTexts } from "./launchTexts";
import { withManyForms, type Texts } from "./manyForms";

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
    resources: {},
    initAsync: false,
    showSupportNotice: false,
    // This replaces HTML escaping, which React does for what it draws.
    interpolation: { escape: (value) => value.replaceAll("{", MASKED_BRACE) },
    postProcess: "unmask",
  });
  addTexts(i18n, launchTexts);
  return i18n;
}

export function addTexts(i18n: I18n, { en, fr }: Record<Language, Texts>) {
  i18n.addResourceBundle("en", "translation", en);
  i18n.addResourceBundle("fr", "translation", withManyForms(fr));
}
