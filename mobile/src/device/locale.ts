import type { Locale } from "@lobbycall/domain/schemas/user";
import { getLocales } from "expo-localization";

export function deviceLocale(): Locale {
  return getLocales()[0].languageCode === "ko" ? "ko" : "en";
}
