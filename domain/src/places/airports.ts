import { airportPlaceName } from "./airportCode";
import { findCities, searchCities } from "./cities";
import { findCountry } from "./countries";
import { AIRPORTS } from "./generated/airports";
import { itemsStartingWith, keysFromEachWord, searchKey } from "./searchKey";
import { lazyTable, listIn } from "./table";

export type Airport = { code: string; name: string; city: string; countryCode: string; timezone: string };

/** Hubs first. */
const airports = lazyTable(
  AIRPORTS,
  ([code = "", name = "", city = "", countryCode = "", timezone = "", nicknames = ""]) => ({
    item: { code, name, city, countryCode, timezone },
    keys: [...keysFromEachWord(name), ...listIn(nicknames).map(searchKey)],
    cityKey: searchKey(city),
  }),
);

export function findAirport(code: string): Airport | null {
  const wanted = code.normalize("NFKC").trim().toUpperCase();
  return airports().find(({ item }) => item.code === wanted)?.item ?? null;
}

function serving(cityKey: string, countryCode?: string): Airport[] {
  return airports()
    .filter((entry) => entry.cityKey === cityKey)
    .map(({ item }) => item)
    .filter((airport) => !countryCode || airport.countryCode === countryCode);
}

/** By code first, then by the city served (largest first), then by any word of the name. */
export function searchAirports(text: string, limit: number): Airport[] {
  const name = text.normalize("NFC").replace(/\s*(국제)?\s*공항\s*$/, "");
  const typed = searchKey(name);
  if (typed.length < 2) return [];
  const found = [
    findAirport(name),
    ...searchCities(name, 3).flatMap((city) => serving(searchKey(city.name), city.countryCode)),
    ...itemsStartingWith(airports(), name, limit),
    ...serving(typed),
  ];
  return [...new Set(found)].filter((airport) => airport !== null).slice(0, limit);
}

/** What an airport fills in. It has no pin, which would send a taxi to the wrong terminal. */
export function airportPlace(airport: Airport): { name: string; address: string; timezone: string } {
  const country = findCountry(airport.countryCode)?.en ?? airport.countryCode;
  // The city that an airport serves is often not the one that it lies in, so the address leaves it out.
  return {
    name: airportPlaceName(airport),
    address: `${airport.name}, ${country}`,
    timezone: airport.timezone,
  };
}

/** The airports of a leg's city. Its country and zone tell which Portland is meant. */
export function airportsOfCity(leg: { city: string; countryCode: string; timezone: string }): Airport[] {
  const city = findCities(leg.city).find(({ countryCode }) => countryCode === leg.countryCode);
  return city
    ? serving(searchKey(city.name), city.countryCode).filter(({ timezone }) => timezone === leg.timezone)
    : [];
}
