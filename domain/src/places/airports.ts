import { airportPlaceName } from "./airportCode";
import { findCities, searchCities } from "./cities";
import { findCountry } from "./countries";
import { largeTables } from "./largeTables";
import { searchKey } from "./searchKey";
import { indexedTable } from "./table";
import type { Locale } from "../schemas/user";

export type Airport = {
  code: string;
  name: string;
  koreanName: string | null;
  /** As its own country writes it. */
  localName: string | null;
  city: string;
  countryCode: string;
  timezone: string;
  /** Without scheduled flights, its code is more likely a slip, or one that has since gone to another airport. */
  isScheduled: boolean;
};

type AirportPlace = { name: string; address: string; localAddress: string | null; timezone: string };

/** Hubs first. */
const airports = indexedTable(
  largeTables.airports,
  ([
    code = "",
    name = "",
    city = "",
    countryCode = "",
    timezone = "",
    scheduled,
    korean,
    local,
  ]): Airport => ({
    code,
    name,
    koreanName: korean || null,
    localName: local || null,
    city,
    countryCode,
    timezone,
    isScheduled: scheduled === "1",
  }),
);

export function findAirport(code: string): Airport | null {
  const wanted = code.normalize("NFKC").trim().toUpperCase();
  return airports.find(["code"], wanted).find((airport) => airport.code === wanted) ?? null;
}

function serving(city: string, countryCode?: string): Airport[] {
  return airports
    .find(["city"], city)
    .filter((airport) => !countryCode || airport.countryCode === countryCode);
}

/** By code first, then by the city served (largest first), then by any word of the name. */
export function searchAirports(text: string, limit: number): Airport[] {
  const name = text.normalize("NFC").replace(/\s*(국제)?\s*공항\s*$/, "");
  if (searchKey(name).length < 2) return [];
  const byName = [
    ...searchCities(name, 3).flatMap((city) => serving(city.name, city.countryCode)),
    ...airports.findStarting(["name"], name, limit),
    ...serving(name),
  ];
  const found = [findAirport(name), ...byName.filter(({ isScheduled }) => isScheduled), ...byName];
  return [...new Set(found)].filter((airport) => airport !== null).slice(0, limit);
}

/** What an airport fills in. It has no pin, which would send a taxi to the wrong terminal. */
export function airportPlace(airport: Airport, locale: Locale = "en"): AirportPlace {
  const country = findCountry(airport.countryCode)?.en ?? airport.countryCode;
  return {
    name: airportPlaceName({ ...airport, name: (locale === "ko" && airport.koreanName) || airport.name }),
    // The city that an airport serves is often not the one that it lies in, so the address leaves it out.
    address: `${airport.name}, ${country}`,
    localAddress: airport.localName,
    timezone: airport.timezone,
  };
}

/** The airports of a leg's city that airlines fly to. Its country and zone tell which Portland is meant. */
export function airportsOfCity(leg: { city: string; countryCode: string; timezone: string }): Airport[] {
  const city = findCities(leg.city).find(({ countryCode }) => countryCode === leg.countryCode);
  const all = city ? serving(city.name, city.countryCode) : [];
  return all.filter(({ timezone, isScheduled }) => timezone === leg.timezone && isScheduled);
}
