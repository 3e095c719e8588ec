import { closesPart, opensPart } from "./phrases";
import {
  AFTER_AT,
  followsComma,
  isEverydayWord,
  isPlainRegion,
  type Named,
  regionBefore,
  regionsAfter,
} from "./placeNames";
import { isBritishCounty, liesIn } from "./regions";
import { LARGEST_VILLAGE, smallTownsNamed } from "./smallTowns";
import { hasHangul } from "./text";
import { toTown, type TownFind, WELL_KNOWN, WORLD_FAMOUS } from "./towns";
import type { City } from "../../places/cities";

/** South Orange is not Orange, and Pinarella di Cervia is not Cervia. */
const LONGER_NAME =
  /\b(?:north|south|east|west|new|port|lake|fort|mount|st\.?|saint|san|upper|little|the|di|de) $/i;
/** What is named after the town that it stands in. */
const OF_A_TOWN =
  /^ (?:cathedral|abbey|minster|(?:town|city|civic) hall|civic cent|high school|hs\b|parish|airport|station)/i;
/** Just below `UNLISTED_WEIGHT`, so that the unknown "Laurel Hill, NH" beats the known Laurel. */
const PART_OF_NAME_WEIGHT = 8;

const isEuropean = ({ timezone }: City) => timezone.startsWith("Europe/");

/** Where a made-up country code begins, if the venue follows the town: "SP Madrid @ Sala Sol", "EST-Tartu, Klubi". */
function madeUpCodeAt({ before, after, text }: Named, city: City): number | undefined {
  if (!isEuropean(city) || !/\p{Ll}/u.test(text)) return undefined;
  const letters = /^ ?(?:@| [-–]) ?\S/.test(after) ? /(?<=^\W*)[A-Z]{2,3}[ -]$/ : /(?<=^\W*)[A-Z]{3}-$/;
  return letters.exec(before)?.index;
}

export function listedFind(name: Named, regions: Named[], text: string): TownFind | null {
  const after = regionsAfter(name, regions, text);
  const within = (some: Named[]) =>
    name.cities.filter((city) => some.some((other) => liesIn(city, other.regions)));
  const elsewhere = regions.filter(
    (other) =>
      (other.start > name.start || (other.start < name.start && !followsComma(other))) &&
      opensPart(other) &&
      closesPart(other),
  );
  const prefix = [regionBefore(name, regions) ?? []].flat().find((region) => within([region]).length > 0);
  const [beside, agreeing] = [within(prefix ? [prefix] : after.slice(0, 1)), within(elsewhere)];
  const cities = [beside, agreeing].find(({ length }) => length) ?? name.cities;
  const [city] = cities;
  if (!city || name.text.length < 2) return null;

  const isLarge = city.population >= WELL_KNOWN || (hasHangul(name.text) && city.countryCode === "KR");
  // "Paris, TN" is another Paris, "Vienna, AU" and "Glasgow, SC" are slips, and "Milano (MI)" names its province.
  const hasProvince =
    city.countryCode === "IT" &&
    /^ ?\([A-Z]{2}\)/i.test(name.after) &&
    name.after.includes(`(${name.text[0]}`);
  const isContradicted = beside.length + agreeing.length === 0 && isPlainRegion(after) && !hasProvince;
  const isFamous = isEuropean(city) && city.population > 3 * WELL_KNOWN && after[0]?.text.length === 2;
  // Nobody writes "Baltimore, Co. Cork" by mistake.
  const hasCounty = after.some(
    ({ text: region }) => /^co(?:\.|unty)? /i.test(region) || isBritishCounty(region),
  );
  if (
    isContradicted &&
    (!isLarge || hasCounty || (after[0]?.regions.some(({ state }) => state) && !isFamous))
  )
    return null;
  // Holland and Ontario are towns too. Norfolk all alone, as in a cell, is more likely the city than the county.
  const mayBeCounty = name.text === text && isBritishCounty(text);
  if (
    name.regions.length > 0 &&
    !mayBeCounty &&
    beside.length === 0 &&
    !(liesIn(city, name.regions) || city.population > WORLD_FAMOUS)
  )
    return null;

  const followsWord = /\b(?:in|to|arrives?(?: into)?) $/i.test(name.before);
  const start = prefix?.start ?? madeUpCodeAt(name, city) ?? name.start;
  const opens = opensPart(name) || start < name.start || followsWord || AFTER_AT.test(name.before);
  const closes =
    closesPart(name) || beside.length > 0 || isContradicted || (followsWord && /^ \p{Ll}/u.test(name.after));
  const hasRegion = beside.length + agreeing.length > 0;
  if (!opens && LONGER_NAME.test(name.before)) return null;
  if (!opens && !closes && !/\bof $/.test(name.before) && !hasHangul(name.text)) return null;
  // "St. Paul Lutheran Church"
  if (!closes && /^(?:st|saint)\b/i.test(name.text)) return null;

  const isWhole = (opens && closes) || beside.length > 0;
  // In Korean, many Chinese cities are everyday words too: 성도, 동관, 한중.
  const mayBeWord = city.countryCode === "CN" && name.text.length === 2;
  const isSure = isWhole
    ? (isLarge && !mayBeCounty) || hasRegion
    : (opens && hasRegion) || (isLarge && hasHangul(name.text) && !mayBeWord);
  const doubt = isContradicted ? "several_cities" : isSure ? null : isWhole ? "small_town" : "from_a_name";
  // Georgia is part of the venue in "Athens, GA – Georgia Theatre", but not in "Athens, Georgia Caledonia Lounge".
  const opensVenue = (region: Named) =>
    region.text.length > 3 &&
    !closesPart(region) &&
    (region === after[0] ? /[\t–/-] ?$/ : /[^, ] ?$/).test(region.before);
  const own = after.filter(
    (region) => (isContradicted || liesIn(city, region.regions)) && !opensVenue(region),
  );
  // With no state beside it, Rosemont may as well be the small town near Chicago.
  const namesakes = isLarge || hasRegion ? cities : [...new Set([...cities, ...smallTownsNamed(name.text)])];
  const evidence =
    5 * Math.sign(beside.length) ||
    4 * Math.sign(agreeing.length) ||
    (isFamous && after[0]?.regions[0]?.state ? 0.5 : 2) * Number(isContradicted);
  return {
    start,
    end: own.at(-1)?.end ?? name.end,
    town: { ...toTown(namesakes, name.text, doubt), lacksRegion: !hasRegion },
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

/** A small town counts if its line names its state or country: "MILLVALE PA FUNHOUSE", "Pratteln Z7, Switzerland". */
export function smallFind(name: Named, regions: Named[], text: string): TownFind | null {
  const named = regions.flatMap((other) => (other.start === name.start ? [] : other.regions));
  const cities = smallTownsNamed(name.text).filter((city) => liesIn(city, named));
  const find =
    cities.length > 0 && !isEverydayWord(name.text) ? listedFind({ ...name, cities }, regions, text) : null;
  if (!find || find.town.doubt === "from_a_name" || find.town.doubt === "small_town") return null;
  // Hill or Laurel in "Laurel Hill, NH" may be part of a name that no table has.
  const opens = find.start < name.start || opensPart(name) || /(?:@|\b(?:in|to|at)) $/i.test(name.before);
  const isVenueAfterRegion = /^[^,]*, [^,(]+ [-–—@] /.test(name.after);
  if (!opens || (find.stands === "beforeName" && (cities[0]?.state ?? isVenueAfterRegion)))
    return {
      ...find,
      town: { ...find.town, doubt: "unknown_city" },
      weight: PART_OF_NAME_WEIGHT + name.words / 10,
    };
  const isVillage = (find.town.namesakes[0]?.population ?? 0) <= LARGEST_VILLAGE;
  return isVillage ? { ...find, town: { ...find.town, doubt: "unknown_city" } } : find;
}
