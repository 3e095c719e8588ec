import { koreanVenueFind } from "./koreanVenues";
import { closesPart, opensPart, phrasesOf } from "./phrases";
import { AFTER_AT, isPlainRegion, lookUp, type Named, regionBefore, regionsAfter } from "./placeNames";
import { liesIn } from "./regions";
import { blankedOut, hasHangul } from "./text";
import { isSameTown, toTown, type Town, type TownFind, WELL_KNOWN } from "./towns";
import { prefixedFind, unlistedFind } from "./unlistedTowns";

/** South Orange is not Orange, and Pinarella di Cervia is not Cervia. */
const LONGER_NAME =
  /\b(?:north|south|east|west|new|port|lake|fort|mount|st\.?|saint|san|upper|little|the|di|de) $/i;
/** What is named after the town that it stands in. */
const OF_A_TOWN =
  /^ (?:cathedral|abbey|minster|(?:town|city|civic) hall|civic cent|high school|hs\b|parish|airport|station)/i;
function listedFind(name: Named, regions: Named[], text: string): TownFind | null {
  const after = regionsAfter(name, regions, text);
  const within = (some: Named[]) =>
    name.cities.filter((city) => some.some((other) => liesIn(city, other.regions)));
  const elsewhere = regions.filter(
    (other) => other.start !== name.start && opensPart(other) && closesPart(other),
  );
  const prefix = [regionBefore(name, regions) ?? []].flat().find((region) => within([region]).length > 0);
  const [beside, agreeing] = [within(prefix ? [prefix] : after.slice(0, 1)), within(elsewhere)];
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
  const opens = opensPart(name) || prefix !== undefined || followsWord || AFTER_AT.test(name.before);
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
    start: (prefix ?? name).start,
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
      regions.length > 0 ? (unlistedFind(name, regions, text) ?? prefixedFind(name, regions)) : null,
      koreanVenueFind(name),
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
