import { hasHangul, tidy } from "./text";
import { HOTEL_WORDS, typeOf, VENUE_WORDS } from "./vocabulary";
import { type City, findCities } from "../../places/cities";

export type Town = { name: string; countryCode: string; timezone: string; unsure: boolean };

type TownFind = {
  town: Town;
  /** The text without the town. */
  rest: string;
  /** Whether it is large, or has its state or country beside it. A bare Lido is likelier a venue. */
  isEvident: boolean;
  /** Ranks it against other finds on the same line. */
  weight: number;
};

/** Mobile, Reading and Deal are towns too, so a name among other words must be that of a large one. */
const WELL_KNOWN = 250_000;
/** London, Ontario does not put London in doubt; Portland, Maine does so to Portland. */
const RIVAL_SHARE = 0.1;
const LONGEST_NAME = 5;

const isCommonWord = (text: string) =>
  typeOf(text) !== null || (!/\s/.test(text) && (VENUE_WORDS.test(text) || HOTEL_WORDS.test(text)));

function citiesNamed(text: string): City[] {
  if (/\d|^\p{Ll}/u.test(text) || isCommonWord(text)) return [];
  const cities = findCities(text);
  return cities.length > 0 || !hasHangul(text) ? cities : findCities(text.replace(/(에서|으로|로|행)$/, ""));
}

function toTown(city: City, rivals: City[], written: string): Town {
  const koreanName = city.koreanNames.find((name) => written.includes(name));
  return {
    name: koreanName ?? city.name,
    countryCode: city.countryCode,
    timezone: city.timezone,
    unsure: rivals.some(
      (rival) => rival.timezone !== city.timezone && rival.population > city.population * RIVAL_SHARE,
    ),
  };
}

export const isSameTown = (a: Town | null, b: Town | null): boolean =>
  a?.name === b?.name && a?.timezone === b?.timezone;

/** The town that a text is, begins with or ends with: "Lyon FR", "서울 올림픽홀", "Moth Club, London UK". */
export function findTown(text: string): TownFind | null {
  const words = tidy(text)
    .replace(/(?<=\S)(?=\()|(?<=[,/:])(?=\S)/g, " ")
    .split(" ");
  let best: TownFind | null = null;
  for (let length = Math.min(words.length, LONGEST_NAME); length > 0; length--) {
    for (const start of new Set([0, words.length - length])) {
      const written = words.slice(start, start + length).join(" ");
      const [city, ...rivals] = citiesNamed(tidy(written));
      if (!city) continue;
      const rest = [...words.slice(0, start), ...words.slice(start + length)].join(" ");
      const [before, after] = start === 0 ? [written, rest] : [rest, written];
      const isSetApart = !rest || /[,/:]$/.test(before) || after.startsWith("(");
      const hasRegion =
        length > 1 && citiesNamed(tidy(words.slice(start, start + length - 1).join(" "))).includes(city);
      const isKnown = city.population >= WELL_KNOWN || (hasHangul(written) && city.countryCode === "KR");
      if (!isSetApart && !hasRegion && !isKnown) continue;
      const weight =
        Math.log10(city.population + 1) +
        3 * Number(hasRegion) +
        2 * Number(isSetApart) +
        Number(!rest) +
        length / 2;
      const town = toTown(city, rivals, written);
      const isGuess = !isSetApart && !hasRegion && !hasHangul(written) && !/\b(to|in)$/i.test(before);
      if (weight > (best?.weight ?? 0)) {
        best = {
          town: { ...town, unsure: town.unsure || isGuess },
          rest: tidy(rest.replace(/\bin$/, "")),
          isEvident: isKnown || hasRegion,
          weight,
        };
      }
    }
  }
  return best;
}

const STREET = [
  /\b\d+[\w-]*,? (?:[\p{L}\d.'’]+ ){1,4}(?:st|street|ave|avenue|rd|road|blvd|boulevard|dr|drive|lane|ln|way|place|pl|square|sq|plaza|quay|parade|terrace|hwy|pkwy)\b/iu,
  /\b\d+,? (?:rue|avenue|boulevard|bd|quai|place|broadway)\b|\b(?:via|viale|calle|carrer|rua|avenida|piazza) [\p{L}' ]+,? \d/iu,
  /(?:stra(?:ss|ß)e|str\.|gasse|platz|allee|weg|damm|ufer|straat|gracht|gatan|gade|vej) \d/i,
  /[가-힣]+[시군구] [가-힣\d ]+(?:로|길|동) ?\d|\d+,? [a-z]+-(?:ro|daero|gil)\b/i,
];

export const isAddress = (text: string): boolean => STREET.some((pattern) => pattern.test(text));

/** "The Wexford, 200 N Green St" as a name and an address. Either may be missing. */
export function splitPlace(text: string): { name: string | null; address: string | null } {
  const parts = text.split(/(?<=,) |\t| [-–—|·/] | ?(?=\()/);
  const first = parts.findIndex(isAddress);
  if (first < 0) return { name: tidy(text.split("\t").find(tidy) ?? "") || null, address: null };
  return { name: tidy(parts.slice(0, first).join(" ")) || null, address: tidy(parts.slice(first).join(" ")) };
}

export function townOfAddress(address: string): Town | null {
  const parts = hasHangul(address) ? address.split(" ").slice(0, 2) : address.split(",").slice(1);
  const names = parts.map((part) => part.replace(/\S*\d\S*/g, "").trim());
  const finds = names.flatMap((name, index) => [findTown(names.slice(index).join(", ")), findTown(name)]);
  return finds.find((find) => find && !find.rest)?.town ?? null;
}
