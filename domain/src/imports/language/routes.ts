import { hasHangul, segmentsOf, tidy } from "./text";
import { findTown, type Town } from "./towns";
import { typeOf } from "./vocabulary";
import { type Airport, airportPlace, findAirport, searchAirports } from "../../places/airports";
import { findCities } from "../../places/cities";
import { searchKey } from "../../places/searchKey";
import { readFlightNumber } from "../../schemas/flight";

export type Place = { name: string | null; address: string | null; town: Town | null };
export type Route = { from: string; to: string };

const FLIGHT_NUMBER =
  /(?<![A-Za-z\d/-])(?!(?:AM|PM|NO|TO|AT|ON|IN) )(?:[A-Z]{2}|[A-Z]\d|\d[A-Z]) ?\d{1,4}(?![A-Za-z\d:]|[.,]\d)/;
const ARROW = /\s*(?:[→➔➜⇒▶►✈>]|[-=]+>)\s*| to /i;
const DASH = /\s*[–—~]+\s*| - |(?<=\b[A-Z]{3}|[가-힣)])[-/](?=[A-Z]{3}\b|[가-힣])/;
const TRAVEL_WORDS =
  /\b(?:flight|fly|from|dep(?:art\w*)?|arr(?:iv\w*)?|lands?|non ?stop)\b\.?:?|항공편?(?![가-힣])(?<![가-힣]항공)|출발|도착|출국|귀국|탑승/gi;
/** These are airports too, but not in an itinerary. */
const NOT_AIRPORTS =
  /^(?:TB[ACD]|BUS|VAN|DEP|ARR|ET[AD]|THE|AND|AIR|FLY|NEW|LOS|SAN|REF|PNR|NON|VIA|[A-Z][SDE]T(?<!IST))$/;

export function findFlightNumber(text: string): { written: string; flightNumber: string } | null {
  const [written = ""] = FLIGHT_NUMBER.exec(text) ?? [];
  const flightNumber = readFlightNumber(written);
  return flightNumber ? { written, flightNumber } : null;
}

function airportCodesIn(text: string): string[] {
  return (text.match(/\b[A-Z]{3}\b/g) ?? []).filter(
    (code) => (!NOT_AIRPORTS.test(code) || text.includes(`(${code})`) || text === code) && findAirport(code),
  );
}

function airportNamed(name: string, town: Town | null): Airport | null {
  const words = name
    .split(/[\s,()-]+/)
    .filter((word) => word.length > 3 && !/^(airport|international|terminal)$/i.test(word));
  const ownWords = words.map(searchKey).filter((word) => !searchKey(town?.name ?? "").includes(word));
  if (town && !hasHangul(name)) {
    const airports = searchAirports(town.name, 10).filter(({ timezone }) => timezone === town.timezone);
    return (
      airports.find((airport) => ownWords.some((word) => searchKey(airport.name).includes(word))) ?? null
    );
  }
  const [airport = null, another] = searchAirports(name.replace(/[,(].*| T\d$/, ""), 2);
  const isWholeWord =
    hasHangul(name) || airport?.name.split(/[ -]/).some((word) => ownWords.includes(searchKey(word)));
  return isWholeWord && !(another && town) ? airport : null;
}

function townOfAirport({ city, countryCode, timezone }: Airport, inKorean: boolean): Town {
  const served = findCities(city).find((candidate) => candidate.countryCode === countryCode);
  const name = (inKorean ? served?.koreanNames[0] : served?.name) ?? city;
  return { name, countryCode, timezone, unsure: false };
}

/** One end of a flight. A city with several airports gives its zone, but no airport is chosen for it. */
export function flightPlace(text: string, inKorean: boolean): Place | null {
  const name = tidy(text.replace(TRAVEL_WORDS, ""));
  if (!name) return null;
  const [code] = airportCodesIn(name);
  const town = findTown(name.replace(/-/g, " ").replace(/ ?\(.*|,? terminal.*/i, ""))?.town ?? null;
  const airport = code ? findAirport(code) : airportNamed(name, town);
  if (!airport) return { name, address: null, town };
  const { name: airportName, address } = airportPlace(airport);
  const terminal = /\bterminal \w{1,2}\b|\bT\d\b|제?\d ?터미널/i.exec(name)?.[0];
  return {
    name: terminal ? `${airportName} ${terminal}` : airportName,
    address,
    town: townOfAirport(airport, inKorean),
  };
}

/** "Train Toulon to Paris", "KTX 서울 → 부산", "호텔에서 공연장으로 이동". Either end may be empty. */
export function findRoute(text: string): Route | null {
  const korean = /(?:(\S+)에서 )?(\S+?)(?:으로|로)? (?:이동|복귀)/.exec(text);
  const link = [ARROW, DASH].find((pattern) => pattern.test(text));
  const [from = "", to = ""] = link ? text.split(link) : [korean?.[1], korean?.[2]];
  const unlessVehicle = (word: string) => (typeOf(word)?.startsWith("journey") ? "" : word);
  const origin = tidy((from.split("\t").at(-1) ?? "").replace(/.*(?:\bfrom |: )/i, ""));
  const route = {
    from: tidy(origin.replace(/^(?!\S+ station)\S+(?: \d+\b)?/i, unlessVehicle)),
    to: tidy(tidy(to.split(/\t|, (?![A-Z]{2}\b)/)[0] ?? "").replace(/\S+$/, unlessVehicle)),
  };
  return route.to ? route : null;
}

/** A flight's two ends: by their codes, else as "X to Y", else the first two places that are named. */
export function findFlightRoute(text: string): Route | null {
  const [from, to] = new Set(airportCodesIn(text));
  if (from && to) return { from, to };
  const isPlace = (name: string) => Boolean(flightPlace(name, false)?.town);
  const route = findRoute(text);
  const known = [route?.from ?? "", route?.to ?? ""].filter(isPlace);
  if (known.length >= (ARROW.test(text) ? 1 : 2)) return route;
  const segments = segmentsOf(text.replace(TRAVEL_WORDS, "\t"));
  const [first, second] = segments
    .flatMap((part) => (hasHangul(part) ? part.split(" ") : part))
    .filter((name) => name.length > 1 && isPlace(name));
  return first && second ? { from: first, to: second } : null;
}
