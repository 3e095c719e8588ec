import { typeOf } from "./eventTypes";
import { roleOf } from "./labels";
import { closesPart, opensPart, type Phrase, phrasesOf } from "./phrases";
import { liesIn, type Region, regionsNamed } from "./regions";
import { blankedOut, hasHangul, type Span } from "./text";
import { isSameTown, toTown, type Town, unlistedTown, WELL_KNOWN } from "./towns";
import { FESTIVAL_WORDS, HEADING_WORDS, HOTEL_WORDS, UNDECIDED, VENUE_WORDS } from "./vocabulary";
import { type City, findCities } from "../../places/cities";
import { searchKey } from "../../places/searchKey";

/** The span takes in the state or country beside the town. */
export type TownFind = Span & {
  town: Town;
  /** "Lido, Berlin"; "lunch in Berlin"; "Berlin Lido"; "Zenith Paris" or "a tour of Paris by night". */
  stands: "apart" | "inSentence" | "beforeName" | "inName";
  /** A small town's name within another name, as Holiday is in "Holiday Inn". Only a list's habit makes it a town. */
  isFaint: boolean;
  weight: number;
};

type Named = Phrase & { cities: City[]; regions: Region[] };

const BESIDE = /^\.?(?: ?[,(/[]? ?|,? ?\t| [-–] )$/;
/** South Orange is not Orange, and Pinarella di Cervia is not Cervia. */
const LONGER_NAME =
  /\b(?:north|south|east|west|new|port|lake|fort|mount|st\.?|saint|san|upper|little|the|di|de) $/i;
/** What is named after the town that it stands in. */
const OF_A_TOWN =
  /^ (?:cathedral|abbey|minster|(?:town|city|civic) hall|civic cent|high school|hs\b|parish|airport|station)/i;
/** Spellings of towns that in an itinerary mean something else. */
const NO_TOWN = /^(?:tour|march|spring|central|union)$| st$/i;
const AFTER_AT = /(?:@|\bat) *$/i;
/** Between a known town with its state beside it, and a large one that merely stands apart. */
const UNLISTED_WEIGHT = 8.9;

const knownNames = new Map<string, Pick<Named, "cities" | "regions">>();

function citiesNamed(text: string): City[] {
  if (NO_TOWN.test(text)) return [];
  const cities = [text, text.replace(/(?:에서|으로|로|행|(?<=^qu[eé]bec) city)$/i, "")]
    .map((name) => findCities(searchKey(name)))
    .find(({ length }) => length);
  const isCommonWord = () =>
    !/[ -]/.test(text) && (typeOf(text) ?? roleOf(text) ?? VENUE_WORDS.exec(text) ?? HOTEL_WORDS.exec(text));
  return cities && (/^halle$/i.test(text) || !isCommonWord()) ? cities : [];
}

function lookUp(phrase: Phrase): Named {
  const known = knownNames.get(phrase.text) ?? {
    cities: citiesNamed(phrase.text),
    regions: regionsNamed(phrase.text),
  };
  knownNames.set(phrase.text, known);
  return { ...phrase, ...known };
}

/** The state and the country that follow a name, the longest reading of each: ", New York, USA". */
function regionsAfter(name: Span, regions: Named[], text: string): Named[] {
  const next = regions.findLast(({ start }) => start > name.end && BESIDE.test(text.slice(name.end, start)));
  return next ? [next, ...regionsAfter(next, regions, text)] : [];
}

/** Whether the words after a name can only be its region: the LA of "Houma, LA", but not of "Paris LA CIGALE". */
const isPlainRegion = (after: Named[]) =>
  (after.some(closesPart) ||
    after.some(
      ({ text, before, regions }) => /^[A-Z]{2}$/.test(text) && before.endsWith(", ") && regions[0]?.state,
    )) &&
  !/^[\t ]*[\t–-]/.test(after[0]?.before.slice(-2) ?? "");

function listedFind(name: Named, regions: Named[], text: string): TownFind | null {
  const after = regionsAfter(name, regions, text);
  const within = (some: Named[]) =>
    name.cities.filter((city) => some.some((other) => liesIn(city, other.regions)));
  const elsewhere = regions.filter(
    (other) => other.start !== name.start && opensPart(other) && closesPart(other),
  );
  const [beside, agreeing] = [within(after.slice(0, 1)), within(elsewhere)];
  const cities = [beside, agreeing].find(({ length }) => length) ?? name.cities;
  const [city] = cities;
  if (!city || name.text.length < 2) return null;

  const isLarge = city.population >= WELL_KNOWN || (hasHangul(name.text) && city.countryCode === "KR");
  // "Paris, TN" is another Paris, while "Vienna, AU" is a slip of the pen.
  const isContradicted = beside.length === 0 && isPlainRegion(after);
  if (isContradicted && (!isLarge || after[0]?.regions.some(({ state }) => state))) return null;
  // Holland and Ontario are towns too.
  if (
    name.regions.length > 0 &&
    beside.length === 0 &&
    !(liesIn(city, name.regions) || city.population > 5 * WELL_KNOWN)
  )
    return null;

  const followsWord = /\b(?:in|to|arrives?) $/i.test(name.before);
  const opens = opensPart(name) || followsWord || AFTER_AT.test(name.before);
  const closes =
    closesPart(name) || beside.length > 0 || isContradicted || (followsWord && /^ \p{Ll}/u.test(name.after));
  const hasRegion = beside.length + agreeing.length > 0;
  if (!opens && LONGER_NAME.test(name.before)) return null;
  if (!opens && !closes && !/\bof $/.test(name.before) && !hasHangul(name.text)) return null;
  // "St. Paul Lutheran Church"
  if (!closes && /^(?:st|saint)\b/i.test(name.text)) return null;

  const isWhole = (opens && closes) || beside.length > 0;
  const isSure = isWhole ? isLarge || hasRegion : (opens && hasRegion) || (isLarge && hasHangul(name.text));
  const doubt = isContradicted ? "several_cities" : isSure ? null : isWhole ? "small_town" : "from_a_name";
  const own = isContradicted ? after : after.filter((region) => liesIn(city, region.regions));
  const evidence =
    5 * Math.sign(beside.length) || 4 * Math.sign(agreeing.length) || 2 * Number(isContradicted);
  return {
    start: name.start,
    end: own.at(-1)?.end ?? name.end,
    town: toTown(cities, name.text, doubt),
    stands: isWhole ? (followsWord ? "inSentence" : "apart") : opens ? "beforeName" : "inName",
    isFaint:
      doubt === "from_a_name" &&
      !isLarge &&
      !(opens && OF_A_TOWN.test(name.after)) &&
      !/\bof $/.test(name.before),
    weight:
      Math.log10(city.population + 1) +
      evidence +
      (opens && closes ? 3 : 1.2 * Number(opens)) +
      (name.words - 1) * (closes && !opens && !hasRegion ? 0.5 : 1) -
      3 * Number(closes) * Number(AFTER_AT.test(name.before)),
  };
}

/** A name that our table lacks is a town if a state or country follows it: "Belchertown MA", "Gosau, Austria". */
function unlistedFind(name: Named, regions: Named[], text: string): TownFind | null {
  const after = regionsAfter(name, regions, text);
  const [region] = after;
  if (!region || !isPlainRegion(after) || !(opensPart(name) || /\bin $/.test(name.before))) return null;
  const link = text.slice(name.end, region.start);
  const isState = region.regions.some(({ state }) => state);
  // Without a comma or bracket only a state's letters count, since "Plan B" and "Radio France" are no towns.
  const isLinked =
    region.text.length < 2
      ? /\(/.test(link)
      : /[,(]/.test(link) || (isState && /^[A-Z]{2}$/.test(region.text));
  const isWord = !/[,(]/.test(link) && /^(?:IN|ON|OR|OK|ME|HI|ID|PA|MS|MD)$/.test(region.text);
  // "Asbury Park, NJ" is a town, and "Wacken Open Air, Germany" is none.
  const ownWords = isState
    ? name.text.replace(/\b(?:park|center|station|college|garden)s?\b/gi, "")
    : name.text;
  const isOtherName = [VENUE_WORDS, HOTEL_WORDS, FESTIVAL_WORDS, HEADING_WORDS, UNDECIDED].some((words) =>
    words.test(ownWords),
  );
  // In "Pianos, New York" the region is itself the city.
  const isCity = region.cities.some(
    (city) => region.text.length > 3 && (city.population > 5 * WELL_KNOWN || liesIn(city, region.regions)),
  );
  if (!isLinked || isWord || isOtherName || isCity || name.regions.length > 0 || AFTER_AT.test(name.before))
    return null;
  return {
    start: name.start,
    end: after.at(-1)?.end ?? name.end,
    town: unlistedTown(name.text, region.regions),
    stands: "apart",
    isFaint: false,
    // "Boston Heights, OH" is one name, where "Paris Trabendo, France" is a town and its venue.
    weight:
      UNLISTED_WEIGHT +
      (isState && /\b(?:beach|bay|heights|springs|falls|park|hills?)$/i.test(name.text) ? 3 : 0),
  };
}

/** The likeliest town in a text: "Lyon FR", "서울 올림픽홀", "Moth Club, London UK", "Blue Springs, Mo.". */
export function findTown(written: string): TownFind | null {
  // Some lists have no capitals at all: "new haven, ct".
  const isLowerCase = !/\p{Lu}/u.test(written) && /, [a-z]{2}(?: ?[^a-z ]|$)/.test(written);
  const text = isLowerCase ? written.replace(/\b[a-z]/g, (letter) => letter.toUpperCase()) : written;
  const names = phrasesOf(text).map(lookUp);
  const regions = names.filter((name) => name.regions.length > 0);
  return names
    .flatMap((name) => [
      name.cities.length > 0 ? listedFind(name, regions, text) : null,
      regions.length > 0 ? unlistedFind(name, regions, text) : null,
    ])
    .reduce((best, find) => (find && find.weight >= (best?.weight ?? 0) ? find : best), null);
}

/** The town of a text that is known to name one, such as a cell under the heading City. */
export function townNamed(text: string): Town {
  const { town, stands, start = 0, end = 0 } = findTown(text) ?? {};
  if (!town || (town.doubt === "from_a_name" && stands === "inName")) return toTown([], text);
  // "Seoul / Bangkok"
  const other = findTown(blankedOut(text, [{ start, end }]))?.town;
  if (other && !other.doubt && !isSameTown(other, town)) return { ...town, doubt: "travel_day" };
  return town.doubt === "small_town" ? toTown(town.namesakes, text) : town;
}
