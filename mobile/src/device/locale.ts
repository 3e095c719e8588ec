import type { Locale } from "@lobbycall/domain/schemas/user";
import { getLocales } from "expo-localization";

export function deviceLocale(): Locale {
  return getLocales()[0].languageCode === "ko" ? "ko" : "en";
}

/** The region in the phone's settings, which is its owner's home wherever the tour is. */
export function deviceCountry(): string | undefined {
  return getLocales()[0].regionCode ?? undefined;
}
