import { koreanVenueFind } from "./koreanVenues";
import { listedFind, smallFind } from "./listedTowns";
import { phrasesOf } from "./phrases";
import { citiesNamed, isEverydayWord, lookUp } from "./placeNames";
import { regionsNamed } from "./regions";
import { smallTown, smallTownsNamed } from "./smallTowns";
import { blankedOut, tidy } from "./text";
import { isSameTown, toTown, type Town, type TownFind, unlistedTown } from "./towns";
import { prefixedFind, unlistedFind } from "./unlistedTowns";

/** "Galway city" */
const PLAIN_CITY = /(?<=\p{Lu}\p{Ll}+) city(?= ?(?:$|[,(\t\n]))/gu;
/** "경남 함양" */
const KOREAN_PROVINCE = /^(?:경기|강원|[충전경][남북]|(?:충청|전라|경상)[남북])도? (.+)/;

/** The likeliest town in a text: "Lyon FR", "서울 올림픽홀", "Moth Club, London UK", "Blue Springs, Mo.". */
export function findTown(written: string): TownFind | null {
  // Some lists have no capitals at all: "new haven, ct".
  const isLowerCase = !/\p{Lu}/u.test(written) && /, [a-z]{2}(?: ?[^a-z ]|$)/.test(written);
  const text = isLowerCase
    ? written.replace(/\b[a-z]/g, (letter) => letter.toUpperCase())
    : written.replace(PLAIN_CITY, " City");
  const names = phrasesOf(text).map(lookUp);
  const regions = names.filter((name) => name.regions.length > 0);
  return names
    .flatMap((name) => [
      name.cities.length > 0 ? listedFind(name, regions, text) : null,
      regions.length > 0 ? (unlistedFind(name, regions, text) ?? prefixedFind(name, regions)) : null,
      regions.length > 0 ? smallFind(name, regions, text) : null,
      koreanVenueFind(name),
    ])
    .reduce((best, find) => (find && find.weight >= (best?.weight ?? 0) ? find : best), null);
}

/** The town of a text that is known to name one, such as a cell under the heading City. */
export function townNamed(text: string): Town {
  const county = KOREAN_PROVINCE.exec(text)?.[1];
  if (county && !findTown(county)) return unlistedTown(county, regionsNamed("KR"));
  const { town, stands, isFaint, start = 0, end = 0 } = findTown(text) ?? {};
  if (!town || isFaint || (town.doubt === "from_a_name" && stands === "inName"))
    return smallTown(text, "small_town") ?? toTown([], text);
  // "Esch, Luxembourg" names its country last.
  const [own, regions] = [tidy(text.slice(0, start)), regionsNamed(text.slice(start))];
  if (own && regions.length > 0) return unlistedTown(own, regions);
  // "Seoul / Bangkok"
  const other = findTown(blankedOut(text, [{ start, end }]))?.town;
  if (other && !other.doubt && !isSameTown(other, town)) return { ...town, doubt: "travel_day" };
  return town.doubt === "small_town" ? toTown(town.namesakes, text) : town;
}

/** The town of any size that a name begins or ends with: "Hebden Bridge Trades Club", "Borough Theatre Abergavenny". */
export function townAtEdge(name: string, edge: "start" | "end"): { town: Town; rest: string } | null {
  const [longest] = phrasesOf(name)
    .filter(
      ({ start, end, text }) =>
        (edge === "start" ? start === 0 : end === name.length) && !isEverydayWord(text),
    )
    .map((phrase) => ({
      ...phrase,
      namesakes: [...citiesNamed(phrase.text), ...smallTownsNamed(phrase.text)],
    }))
    .filter(({ namesakes }) => namesakes.length > 0)
    .sort((a, b) => b.words - a.words);
  return longest
    ? {
        town: toTown(longest.namesakes, longest.text, "from_a_name"),
        rest: tidy(longest.before + longest.after),
      }
    : null;
}
