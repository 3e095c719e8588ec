import type { City } from "@lobbycall/domain/places/cities";
import { findCountry } from "@lobbycall/domain/places/countries";
import type { Locale } from "@lobbycall/domain/schemas/user";

/** A city's name in the script that it was searched in. */
export function cityName(city: City, typed: string): string {
  return (/[ㄱ-ㅣ가-힣]/.test(typed.normalize("NFC")) && city.koreanNames[0]) || city.name;
}

export function countryName(code: string, locale: Locale): string {
  return findCountry(code)?.[locale] ?? code;
}

/** "OR, United States": what tells two cities of one name apart. */
export function cityRegion(city: City, locale: Locale): string {
  return [city.state, countryName(city.countryCode, locale)].filter(Boolean).join(", ");
}
