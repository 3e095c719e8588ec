import { typeOf } from "./eventTypes";
import { roleOf } from "./labels";
import { closesPart, opensPart, type Phrase } from "./phrases";
import { type Region, regionsNamed } from "./regions";
import type { Span } from "./text";
import { HOTEL_WORDS, VENUE_WORDS } from "./vocabulary";
import { type City, findCities } from "../../places/cities";
import { searchKey } from "../../places/searchKey";

/** A phrase, with the cities and regions of that name. */
export type Named = Phrase & { cities: City[]; regions: Region[] };

const BESIDE = /^\.?(?: ?[,(/[]? ?|,? ?\t| [-–] )$/;
/** Spellings of towns that in an itinerary mean something else. */
const NO_TOWN = /^(?:tour|sun|mon|mar|march|spring|central|union)$| st$/i;
export const AFTER_AT = /(?:@|\bat) *$/i;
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

export function citiesNamed(text: string): City[] {
  if (NO_TOWN.test(text)) return [];
  const cities = [NICKNAMES.get(text) ?? text, text.replace(/(?:에서|으로|로|행|(?<=^qu[eé]bec) city)$/i, "")]
    .map(searchKey)
    .map((key) => [...new Set([FULL_NAMES.get(key) ?? [], key].flat().flatMap(findCities))])
    .find(({ length }) => length);
  const isCommonWord = () =>
    !/[ -]/.test(text) && (typeOf(text) ?? roleOf(text) ?? VENUE_WORDS.exec(text) ?? HOTEL_WORDS.exec(text));
  return cities && (/^halle$/i.test(text) || !isCommonWord()) ? cities : [];
}

export function lookUp(phrase: Phrase): Named {
  const known = knownNames.get(phrase.text) ?? {
    cities: citiesNamed(phrase.text),
    regions: regionsNamed(phrase.text),
  };
  knownNames.set(phrase.text, known);
  return { ...phrase, ...known };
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

/** The country's letters before a name: "DE Hamburg", "CH-Pratteln". */
export const regionBefore = (name: Span, regions: Named[]): Named | undefined =>
  regions.find(
    (region) => region.end + 1 === name.start && /^[A-Z]{1,3}$/.test(region.text) && opensPart(region),
  );
