import { COUNTRIES } from "./generated/countries";
import { itemsStartingWith, type Keyed, keysFromEachWord, searchKey } from "./searchKey";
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

const countries = lazyTable(COUNTRIES, ([code = "", en = "", ko = ""]): Country => ({ code, en, ko }));

let keyed: (Keyed<Country> & { names: string[] })[] | undefined;

/** Made at the first search by name, which a country's code does not need. */
function countriesWithKeys() {
  return (keyed ??= countries().map((item) => {
    const keys = [item.code, item.en, item.ko, ...(EVERYDAY_NAMES[item.code] ?? [])].map(keysFromEachWord);
    return { item, names: keys.map(([whole = ""]) => whole), keys: keys.flat() };
  }));
}

/** By its code or its whole name: "KR", "South Korea", "한국". */
export function findCountry(text: string): Country | null {
  const byCode = countries().find(({ code }) => code === text);
  if (byCode) return byCode;
  const key = searchKey(text);
  return countriesWithKeys().find(({ names }) => names.includes(key))?.item ?? null;
}

export function searchCountries(text: string, limit: number): Country[] {
  const exact = findCountry(text);
  const found = itemsStartingWith(countriesWithKeys(), text, limit);
  return [...new Set(exact ? [exact, ...found] : found)].slice(0, limit);
}
