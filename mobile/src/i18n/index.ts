import type { Locale } from "@lobbycall/domain/schemas/user";
import { type BackendModule, createInstance, type i18n } from "i18next";

import { en } from "./en";
import { ko } from "./ko";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Hands i18next a language when it is first shown, so that a launch evaluates only one. */
const dictionaries: BackendModule = {
  type: "backend",
  init() {},
  read: (language, _namespace, done) => done(null, language === "ko" ? ko : en),
};

export function createTranslator(locale: Locale): i18n {
  const translator = createInstance().use(dictionaries);
  void translator.init({
    lng: locale,
    fallbackLng: false,
    initAsync: false,
    // React shows a string as text, so escaping it here would only mangle names.
    interpolation: { escapeValue: false },
  });
  return translator;
}
