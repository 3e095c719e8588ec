import { findTown } from "./findTown";
import { ARROW, findRoute, type WrittenPlace, type Route } from "./routes";
import { hasHangul, segmentsOf, tidy } from "./text";
import { toTown, type Town, WELL_KNOWN } from "./towns";
import { AIRPORT_WORDS } from "./vocabulary";
import { type Airport, airportPlace, findAirport, searchAirports } from "../../places/airports";
import { findCities } from "../../places/cities";
import { searchKey } from "../../places/searchKey";
import { readFlightNumber } from "../../schemas/flight";

/** KE 017, UA #144, 4U8462 and EZY8209, but not "Gate A36" or an Airbus A320. */
const FLIGHT_NUMBER =
  /(?<![A-Za-z\d/-]|(?:[Gg]ate|GATE|[Ss]eat|SEAT):? )(?!(?:AM|PM|NO|TO|AT|ON|IN|RS) |A3[1-8]\d\b|B7\d7\b|T\d\b|\dH \d)(?:[A-Z]{2}|[A-Z]\d|\d[A-Z]|EZY|EJU|EZS)(?:[ -]| ?#)?\d{1,4}(?![A-Za-z\d]|[:.,-]\d)/;
/** "Delta 1234" or "Southwest Flight #12" may stand in place of a code. */
const AIRLINE_CODES: Record<string, string> = {
  "air canada": "AC",
  "air france": "AF",
  alaska: "AS",
  american: "AA",
  asiana: "OZ",
  british: "BA",
  delta: "DL",
  emirates: "EK",
  jetblue: "B6",
  klm: "KL",
  "korean air": "KE",
  lufthansa: "LH",
  qantas: "QF",
  southwest: "WN",
  united: "UA",
  westjet: "WS",
};
const NAMED_FLIGHT = new RegExp(
  String.raw`\b(${Object.keys(AIRLINE_CODES).join("|")})(?: air ?(?:lines|ways))?(?:,? flight)? (?:# ?)?(?!20\d\d)(\d{1,4})\b(?![:./])`,
  "i",
);
export const CARRIER =
  /(?:\p{Lu}[\p{L}]+ ){1,2}(?:Air ?[Ll]ines|Airways|AIR ?LINES|AIRWAYS)\b|\b(?:TAP )?(?:Air|AIR) \p{Lu}\p{L}+|\p{Lu}\p{L}+ (?:Air|AIR)\b|[가-힣]{2,}항공(?![편권사])/u;
const TRAVEL_WORDS =
  /\b(?:flight|fly|from|dep(?:art\w*)?|arr(?:iv\w*)?|lands?|non ?stop)\b\.?:?|항공편?(?![가-힣])(?<![가-힣]항공)|출발|도착|출국|귀국|탑승/gi;
/** These are airports too, but not in an itinerary. */
const NOT_AIRPORTS =
  /^(?:TB[ACD]|BUS|VAN|DEP|ARR|ET[AD]|THE|AND|AIR|FLY|NEW|LOS|SAN|REF|PNR|NON|VIA|INT|MRS|MON|TUE|WED|THU|FRI|SAT|SUN|[A-Z][SDE]T(?<!IST))$/;
const TERMINAL = /\bterminal:? \w{1,2}\b|\bT\d\b|제?\d ?터미널/i;

export function findFlightNumber(text: string): { written: string; flightNumber: string } | null {
  const [written = "", airline, digits] = FLIGHT_NUMBER.exec(text) ?? NAMED_FLIGHT.exec(text) ?? [];
  const flightNumber = readFlightNumber(
    airline ? `${AIRLINE_CODES[airline.toLowerCase()]}${digits}` : written.replace("#", ""),
  );
  return flightNumber ? { written, flightNumber } : null;
}

export function airportCodesIn(text: string): string[] {
  return (text.match(/(?<![\p{L}\d])[A-Z]{3}(?![\p{L}\d])/gu) ?? []).filter(
    (code) => (!NOT_AIRPORTS.test(code) || text.includes(`(${code})`) || text === code) && findAirport(code),
  );
}

/** "Paris Orly" is the airport of Paris that has Orly in its name. "Heathrow" needs no town. */
function airportNamed(name: string, town: Town | null): Airport | null {
  const ownWords = name
    .split(/[\s,()/-]+/)
    .filter((word) => word.length > 3 && !AIRPORT_WORDS.test(word))
    .map(searchKey)
    .filter((word) => !searchKey(town?.name ?? "").includes(word));
  const hasOwnWord = (airport: Airport) =>
    airport.name
      .split(/[ /-]/)
      // LaGuardia is La Guardia.
      .some((word, at, words) =>
        [word, `${word}${words[at + 1]}`].some((key) => ownWords.includes(searchKey(key))),
      );
  if (hasHangul(name)) {
    const names = name.match(/[가-힣]{2,}/g)?.filter((word) => !/^(?:국제)?공항|터미널/.test(word)) ?? [];
    const found = names.map((word) => searchAirports(word, 2)).findLast(({ length }) => length === 1);
    return found?.[0] ?? null;
  }
  if (!town) return searchAirports(name.replace(/[,(].*| T\d$/, ""), 2).find(hasOwnWord) ?? null;
  const airports = searchAirports(town.name ?? "", 10).filter(({ timezone }) => timezone === town.timezone);
  const isWrittenOut = (airport: Airport) => searchKey(name).includes(searchKey(airport.name));
  // "Frankfurt Intl" is the airport that bears the town's name, and "Bengaluru T1" the only one that the town has.
  const townKey = searchKey(town.name ?? "");
  const served = airports.filter(({ city, isScheduled }) => isScheduled && townKey.includes(searchKey(city)));
  const bearsTownsName = (airport: Airport) =>
    townKey.includes(searchKey(airport.name.replace(/(?: International)? Airport$/, "")));
  const meant =
    AIRPORT_WORDS.test(name) && ownWords.length === 0
      ? served.find((airport) => served.length === 1 || bearsTownsName(airport))
      : null;
  return airports.find(isWrittenOut) ?? airports.find(hasOwnWord) ?? meant ?? null;
}

function townOfAirport({ city: name, countryCode, timezone, isScheduled }: Airport, inKorean: boolean): Town {
  const inCountry = findCities(name).filter((city) => city.countryCode === countryCode);
  const served = inCountry.find((city) => city.timezone === timezone) ?? inCountry[0];
  const city = { name, countryCode, state: null, koreanNames: [], population: 1, ...served, timezone };
  return toTown([city], inKorean ? city.koreanNames.join() : name, isScheduled ? null : "unknown_city");
}

/** Where an airport is meant, a town in its name is the town that it serves: "Berlin-Tegel". */
function townServed(name: string): Town | null {
  const town = findTown(name.replace(/(?:국제)?공항/, " $&"))?.town;
  if (!town || town.doubt === "unknown_city") return town ?? null;
  const isLikely =
    town.doubt !== "from_a_name" ||
    AIRPORT_WORDS.test(name) ||
    (town.namesakes[0]?.population ?? 0) >= WELL_KNOWN;
  return isLikely ? toTown(town.namesakes, name) : null;
}

/** One end of a flight. A city with several airports gives its zone, but no airport is chosen for it. */
export function flightPlace(text: string, inKorean: boolean): WrittenPlace | null {
  const name = tidy(
    tidy(text.replace(TRAVEL_WORDS, "")).replace(/^(?:in|at) |;.*| (?:on|with|via)(?: .*|$)/g, ""),
  );
  if (!name) return null;
  const town = townServed(name);
  // The RIO of "RIO DE JANEIRO" and the DEL of "MAR DEL PLATA" are no codes.
  const isCode = (code: string) =>
    !town?.name?.toUpperCase().split(" ").includes(code) || name.includes(`(${code})`);
  const codes = airportCodesIn(name).filter(isCode);
  const code = codes.find((other) => name.includes(`(${other})`)) ?? codes[0];
  const airport = code ? findAirport(code) : airportNamed(name, town);
  if (!airport)
    return {
      name: name.includes(")") ? name.replace(/(?<=\)),.*/, "") : name.replace(/,.*/, ""),
      address: null,
      town,
    };
  const { name: airportName, address, localAddress } = airportPlace(airport, inKorean ? "ko" : "en");
  const terminal = TERMINAL.exec(name)?.[0];
  return {
    name: terminal ? `${airportName} ${terminal}` : airportName,
    address,
    localAddress,
    town: townOfAirport(airport, inKorean),
  };
}

/** A flight's two ends: by their codes, else as "X to Y", else the first two places that are named. */
export function findFlightRoute(text: string): Route | null {
  const [from, to] = new Set(airportCodesIn(text));
  if (from && to) return { from, to };
  const isPlace = (name: string) => Boolean(flightPlace(name, false)?.town);
  const found = findRoute(text);
  const firstCell = (end = "") => end.trim().split(/\t|, (?![A-Z]{2}\b)/)[0] ?? "";
  const route = { from: firstCell(found?.from), to: firstCell(found?.to) };
  const known = [route.from, route.to].filter(isPlace);
  if (known.length >= (ARROW.test(text) ? 1 : 2)) return route;
  const [first, second] = segmentsOf(text.replace(TRAVEL_WORDS, "\t"))
    .flatMap((part) => (hasHangul(part) ? part.split(" ") : part))
    .filter((name) => name.length > 1 && isPlace(name));
  if (first && second) return { from: first, to: second };
  if (known.length > 0 && /depart|leav|출발/i.test(text)) return route;
  // "Flight leaves at 3:45 pm and arrives at Orlando Airport"
  const goal = firstCell(/\barrives (?:at|in) (.+)/i.exec(text)?.[1]);
  return goal && isPlace(goal) ? { from: "", to: goal } : null;
}
