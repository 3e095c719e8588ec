import type { Locale } from "@lobbycall/domain/schemas/user";
import { createInstance, type i18n } from "i18next";

import { en } from "./en";
import { ko } from "./ko";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createTranslator(locale: Locale): i18n {
  const translator = createInstance();
  void translator.init({
    lng: locale,
    resources: { en: { translation: en }, ko: { translation: ko } },
    initAsync: false,
    // React shows a string as text, so escaping it here would only mangle names.
    interpolation: { escapeValue: false },
  });
  return translator;
}
