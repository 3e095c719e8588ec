import { closesPart, opensPart } from "./phrases";
import { AFTER_AT, isPlainRegion, type Named, regionBefore, regionsAfter } from "./placeNames";
import { liesIn } from "./regions";
import { hasWords } from "./text";
import { type TownFind, unlistedTown, WORLD_FAMOUS } from "./towns";
import { FESTIVAL_WORDS, HEADING_WORDS, HOTEL_WORDS, UNDECIDED, VENUE_WORDS } from "./vocabulary";

/** Between a known town with its state beside it, and a large one that merely stands apart. */
const UNLISTED_WEIGHT = 8.9;

/** A name that our table lacks is a town if a state or country follows it: "Belchertown MA", "Gosau, Austria". */
export function unlistedFind(name: Named, regions: Named[], text: string): TownFind | null {
  const after = regionsAfter(name, regions, text);
  const [region] = after;
  if (!region || !isPlainRegion(after) || !(opensPart(name) || /\bin $/.test(name.before))) return null;
  const link = text.slice(name.end, region.start);
  const isState = region.regions.some(({ state }) => state);
  // Without a comma or bracket only a state's letters count, since "Plan B" and "Radio France" are no towns.
  const isLinked =
    region.text.length < 2
      ? /\(/.test(link)
      : /[,(]/.test(link) || (isState && /^(?:[A-Z]{2}|NSW|VIC|QLD|TAS)$/.test(region.text));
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
    (city) => region.text.length > 3 && (city.population > WORLD_FAMOUS || liesIn(city, region.regions)),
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

/** "CH-Seewen", or "D-Oberdorf, Juz" and "CH Seewen – Gaswerk" at the start of a line. "MS Connexion" is not in Montserrat. */
export function prefixedFind(name: Named, regions: Named[]): TownFind | null {
  const prefix = regionBefore(name, regions);
  const countries = prefix?.regions.filter(({ state }) => !state) ?? [];
  const opensLine = !hasWords(prefix?.before ?? "") && countries[0]?.timezone.startsWith("Europe/");
  if (
    !prefix ||
    (prefix.text.length < 2 && !(opensLine && name.before.endsWith("-") && /^, \S/.test(name.after))) ||
    countries.length === 0 ||
    !(name.before.endsWith("-") || (opensLine && hasWords(name.after))) ||
    !closesPart(name)
  )
    return null;
  const town = unlistedTown(name.text, countries);
  return {
    start: prefix.start,
    end: name.end,
    town,
    stands: "apart",
    isFaint: false,
    weight: UNLISTED_WEIGHT - 2,
  };
}
