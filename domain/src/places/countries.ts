import { COUNTRIES } from "./generated/countries";
import { itemsStartingWith, keysFromEachWord, searchKey } from "./searchKey";
import { lazyTable } from "./table";

export type Country = { code: string; en: string; ko: string };

const EVERYDAY_NAMES: Record<string, string[]> = {
  AE: ["UAE"],
  AU: ["호주"],
  CZ: ["Czech Republic"],
  GB: ["UK", "England", "Scotland", "Wales", "Northern Ireland", "Great Britain"],
  KR: ["Korea", "한국"],
  NL: ["Holland", "The Netherlands"],
  TR: ["Turkey", "터키"],
  US: ["USA"],
};

const countries = lazyTable(COUNTRIES, ([code = "", en = "", ko = ""]) => {
  const names = [code, en, ko, ...(EVERYDAY_NAMES[code] ?? [])];
  return { item: { code, en, ko }, names: names.map(searchKey), keys: names.flatMap(keysFromEachWord) };
});

/** By its code or its whole name: "KR", "South Korea", "한국". */
export function findCountry(text: string): Country | null {
  const key = searchKey(text);
  return countries().find(({ names }) => names.includes(key))?.item ?? null;
}

export function searchCountries(text: string, limit: number): Country[] {
  const exact = findCountry(text);
  const found = itemsStartingWith(countries(), text, limit);
  return [...new Set(exact ? [exact, ...found] : found)].slice(0, limit);
}
