import { typeOf } from "./eventTypes";
import { roleOf } from "./labels";
import { closesPart, opensPart, type Phrase } from "./phrases";
import { type Region, regionsNamed } from "./regions";
import type { Span } from "./text";
import { WORLD_FAMOUS } from "./towns";
import { HOTEL_WORDS, VENUE_WORDS } from "./vocabulary";
import { type City, findCities } from "../../places/cities";
import { searchKey } from "../../places/searchKey";

/** A phrase, with the cities and regions of that name. */
export type Named = Phrase & { cities: City[]; regions: Region[] };

const BESIDE = /^\.?(?: ?[,(/[]? ?|,? ?\t| [-–] )$/;
/** Spellings of towns that in an itinerary mean something else. */
const NO_TOWN = /^(?:tour|home|sainte|sun|mon|mar|march|spring|central|union)$| st$/i;
export const AFTER_AT = /(?:@|\bat) *$/i;
const COMPASS = ["North", "South", "East", "West"];
const NICKNAMES = new Map(
  Object.entries({
    ATL: "Atlanta",
    ATX: "Austin",
    NOLA: "New Orleans",
    OKC: "Oklahoma City",
    PDX: "Portland",
    SF: "San Francisco",
    SLC: "Salt Lake City",
    동대구: "대구",
    서대전: "대전",
    광주송정: "광주",
  }),
);

/** Towns that go by the first word of their name, which other towns have for their whole name. */
const FULL_NAMES = new Map(
  Object.entries({
    newcastle: "Newcastle upon Tyne",
    hull: "Kingston upon Hull",
    stoke: "Stoke-on-Trent",
    southend: "Southend-on-Sea",
  }),
);

const knownNames = new Map<string, Pick<Named, "cities" | "regions">>();

/** "Hall", "Date" and "Show" are towns somewhere, but not in an itinerary. */
export const isEverydayWord = (text: string): boolean =>
  NO_TOWN.test(text) ||
  (!/[ -]|^halle$/i.test(text) &&
    Boolean(typeOf(text) ?? roleOf(text) ?? VENUE_WORDS.exec(text) ?? HOTEL_WORDS.exec(text)));

/** "W. Hollywood" */
const withCompassPoint = (text: string) =>
  text.replace(
    /^[NSEW]\b\.?(?= )/,
    ([letter = ""]) => COMPASS.find((point) => point.startsWith(letter)) ?? "",
  );

export function citiesNamed(text: string): City[] {
  const cities = [
    NICKNAMES.get(text) ?? withCompassPoint(text),
    text.replace(
      /(?:에서|으로|로|행|(?<=^(?:qu[eé]bec|cork|derry|dublin|galway|kilkenny|limerick|waterford)) city)$/i,
      "",
    ),
  ]
    .map(searchKey)
    .map((key) => [...new Set([FULL_NAMES.get(key) ?? [], key].flat().flatMap(findCities))])
    .find(({ length }) => length);
  // "L.A." is short for a city. The "M.A.U." of a club only spells one.
  const isSpelt = /^(?:\p{Lu}\.){2}/u.test(text) && searchKey(cities?.[0]?.name ?? "") === searchKey(text);
  // "Wayland, Iowa" is not in Iowa City. Only New York is so large that its state's name means it.
  const isState = ({ name, population }: City) =>
    name.toLowerCase() === `${text.toLowerCase()} city` &&
    population < 2 * WORLD_FAMOUS &&
    regionsNamed(text).some(({ countryCode }) => countryCode === "US");
  return cities && !isEverydayWord(text) && !isSpelt ? cities.filter((city) => !isState(city)) : [];
}

export function lookUp(phrase: Phrase): Named {
  const known = knownNames.get(phrase.text) ?? {
    cities: citiesNamed(phrase.text),
    regions: regionsNamed(phrase.text),
  };
  knownNames.set(phrase.text, known);
  // "Leeds, St. Mary's" is not in São Tomé, nor "Mr. Smalls" in Mauritania.
  const isTitle = /^(?:st|mr)$/i.test(phrase.text) && /^\.? ?\p{Lu}/u.test(phrase.after);
  // Nor is "Epcot (AM)" in Armenia.
  const isOtherWord = isTitle || /^[AP]M$/.test(phrase.text);
  return { ...phrase, ...known, ...(isOtherWord && { regions: [] }) };
}

/** The state and the country that follow a name, the longest reading of each: ", New York, USA". */
export function regionsAfter(name: Span, regions: Named[], text: string): Named[] {
  const next = regions.findLast(({ start }) => start > name.end && BESIDE.test(text.slice(name.end, start)));
  return next ? [next, ...regionsAfter(next, regions, text)] : [];
}

/** Whether the words after a name can only be its region: the LA of "Houma, LA", but not of "Paris LA CIGALE". */
export const isPlainRegion = (after: Named[]) =>
  (after.some(closesPart) ||
    after.some(
      ({ text, before, regions }) => /^[A-Z]{2}$/.test(text) && before.endsWith(", ") && regions[0]?.state,
    )) &&
  !/^[\t ]*[\t–-]/.test(after[0]?.before.slice(-2) ?? "");

/** The NC of "Saxapahaw, NC – Haw River Ballroom" is about the name before it. */
export const followsComma = ({ before }: Phrase): boolean => /, ?$/.test(before);

/** The country or state in capitals before a name: "DE Hamburg", "CH-Pratteln", "OREGON Portland". */
export const regionBefore = (name: Phrase, regions: Named[]): Named | undefined =>
  regions.find(
    (region) =>
      region.end + 1 === name.start &&
      /^[A-Z ]+$/.test(region.text) &&
      opensPart(region) &&
      !followsComma(region) &&
      !name.before.endsWith("\n"),
  );
