import { findCountry } from "./countries";
import { largeTables } from "./largeTables";
import { searchKey } from "./searchKey";
import { indexedTable, listIn } from "./table";
import type { Point } from "../location/bearing";

export type City = {
  name: string;
  koreanNames: string[];
  /** OR, ON, NSW: only in the United States, Canada and Australia. */
  state: string | null;
  countryCode: string;
  timezone: string;
  population: number;
  /** To a tenth of a degree. A town that is known only as an airport's has none. */
  centre?: Point;
};

const KOREAN_CITY_SUFFIX = /(특별자치시|특별시|광역시|시)$/;

export function readCity(cells: string[]): City {
  const [name = "", state, countryCode = "", timezone = "", thousands, korean = "", lat, lng] = cells;
  return {
    name,
    koreanNames: listIn(korean),
    state: state || null,
    countryCode,
    timezone,
    population: Number(thousands) * 1000,
    centre: { lat: Number(lat), lng: Number(lng) },
  };
}

/** Largest first. */
const cities = indexedTable(largeTables.cities, readCity);

function named(text: string): City[] {
  const found = cities.find(["name", "spelling"], text);
  const withoutSuffix = text.normalize("NFC").trim().replace(KOREAN_CITY_SUFFIX, "");
  return found.length > 0 || withoutSuffix === text ? found : cities.find(["name"], withoutSuffix);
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
  const begun = cities.findStarting(["name"], name, limit);
  // A whole name counts for more than the beginning of one, but Sant is still on its way to Santiago.
  const weight = (city: City) =>
    city.population * (exact.includes(city) ? 400 : begun.includes(city) ? 20 : 1);
  return [...new Set([...exact, ...begun, ...cities.findStarting(["laterWord"], name, limit)])]
    .sort((a, b) => weight(b) - weight(a))
    .slice(0, limit);
}
