import { findCountry } from "./countries";
import { CITIES } from "./generated/cities";
import { itemsStartingWith, searchKey } from "./searchKey";
import { lazyTable, listIn } from "./table";

export type City = {
  name: string;
  koreanNames: string[];
  /** OR, ON, NSW: only in the United States, Canada and Australia. */
  state: string | null;
  countryCode: string;
  timezone: string;
  population: number;
};

/** New York City is New York, and Frankfurt am Main is Frankfurt. */
const LEFT_UNSAID = / (City$|(am|an der|im|upon|on) .*)/;
const KOREAN_CITY_SUFFIX = /(특별자치시|특별시|광역시|시)$/;

/** Largest first. */
const cities = lazyTable(
  CITIES,
  ([name = "", state, countryCode = "", timezone = "", thousands, korean = "", spellings = ""]) => {
    const koreanNames = listIn(korean);
    const population = Number(thousands) * 1000;
    const item: City = { name, koreanNames, state: state || null, countryCode, timezone, population };
    const names = new Set([name, name.replace(LEFT_UNSAID, ""), ...koreanNames]);
    return { item, keys: [...names].map(searchKey), spellings: listIn(spellings) };
  },
);

let citiesByKey: Map<string, City[]> | undefined;

function named(text: string): City[] {
  if (!citiesByKey) {
    citiesByKey = new Map();
    for (const { item, keys, spellings } of cities()) {
      for (const key of new Set([...keys, ...spellings])) {
        citiesByKey.set(key, [...(citiesByKey.get(key) ?? []), item]);
      }
    }
  }
  const withoutSuffix = text.normalize("NFC").trim().replace(KOREAN_CITY_SUFFIX, "");
  return citiesByKey.get(searchKey(text)) ?? citiesByKey.get(searchKey(withoutSuffix)) ?? [];
}

/** Whether the words name the city's state, its country, or one after the other. */
function liesIn(city: City, words: string[]): boolean {
  const [first = "", ...rest] = words;
  const isCountry = (name: string[]) => findCountry(name.join(" "))?.code === city.countryCode;
  const isState = city.state !== null && searchKey(first) === searchKey(city.state);
  return (isState && (rest.length === 0 || isCountry(rest))) || isCountry(words);
}

const LONGEST_NAME_IN_WORDS = 8;

/** Every city that the whole text names, largest first: "Köln", "부산", "Portland, ME", "London Canada". */
export function findCities(text: string): City[] {
  const words = text.split(/[\s,()/]+/).filter(searchKey);
  if (words.length > LONGEST_NAME_IN_WORDS) return [];
  for (let length = words.length; length > 0; length--) {
    const region = words.slice(length);
    const found = named(words.slice(0, length).join(" ")).filter(
      (city) => region.length === 0 || liesIn(city, region),
    );
    if (found.length > 0) return found;
  }
  return [];
}

/** For a name that is still being typed. */
export function searchCities(text: string, limit: number): City[] {
  if (!searchKey(text)) return [];
  const exact = findCities(text);
  const [name = ""] = exact.length > 0 ? [text] : text.split(",");
  // A whole name counts for more than the beginning of one, but Sant is still on its way to Santiago.
  const weight = (city: City) => city.population * (exact.includes(city) ? 20 : 1);
  return [...new Set([...exact, ...itemsStartingWith(cities(), name, limit)])]
    .sort((a, b) => weight(b) - weight(a))
    .slice(0, limit);
}
