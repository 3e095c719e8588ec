import type { Region } from "./regions";
import type { Span } from "./text";
import type { City } from "../../places/cities";
import type { DoubtReason } from "../../schemas/doubt";

/** Whatever is null is for the reviewer to say. */
export type Town = {
  name: string | null;
  countryCode: string | null;
  timezone: string | null;
  doubt: DoubtReason | null;
  /** Every city that the words may mean, the chosen one first. */
  namesakes: City[];
  /** Whether it was written with no state or country, and so may be a namesake that our tables lack. */
  lacksRegion?: boolean;
};

/** The span takes in the state or country beside the town. */
export type TownFind = Span & {
  town: Town;
  /** "Lido, Berlin"; "lunch in Berlin"; "Berlin Lido"; "Zenith Paris" or "a tour of Paris by night". */
  stands: "apart" | "inSentence" | "beforeName" | "inName";
  /** A small town's name within another name, as Holiday is in "Holiday Inn". Only a list's habit makes it a town. */
  isFaint: boolean;
  weight: number;
};

export const UNKNOWN_TOWN: Town = {
  name: null,
  countryCode: null,
  timezone: null,
  doubt: "unknown_city",
  namesakes: [],
};

/** Mobile, Reading and Deal are towns too, so only a larger one is known by its name alone. */
export const WELL_KNOWN = 100_000;
export const WORLD_FAMOUS = 5 * WELL_KNOWN;
/** London, Ontario does not put London in doubt; Portland, Maine does so to Portland. */
export const RIVAL_SHARE = 0.1;

/** Where the table has a name that no itinerary uses. */
const USUAL_NAMES = new Map([
  ["Gaillimh", "Galway"],
  ["Luimneach", "Limerick"],
  ["Gasteiz / Vitoria", "Vitoria-Gasteiz"],
  ["Donostia / San Sebastián", "San Sebastián"],
]);

/** Whether the first of these cities has a namesake of some size in another zone. */
export const hasRival = ([city, ...others]: City[]): boolean =>
  others.some(
    (rival) => city && rival.timezone !== city.timezone && rival.population > city.population * RIVAL_SHARE,
  );

/** The first of these cities, by its Korean name if that is how it was `written`. */
export function toTown(namesakes: City[], written: string, doubt: DoubtReason | null = null): Town {
  const [city] = namesakes;
  if (!city) return { ...UNKNOWN_TOWN, name: written };
  return {
    name: city.koreanNames.find((name) => written.includes(name)) ?? USUAL_NAMES.get(city.name) ?? city.name,
    countryCode: city.countryCode,
    timezone: city.timezone,
    doubt: doubt ?? (hasRival(namesakes) ? "several_cities" : null),
    namesakes,
  };
}

/** "Nisswa, MN" is too small for our table, but its state gives its zone. */
export function unlistedTown(name: string, regions: Region[]): Town {
  const namesakes = regions.map((region) => ({ ...region, name, koreanNames: [], population: 1 }));
  return toTown(namesakes, name, "unknown_city");
}

/** 서울 and Seoul are the same town. */
export function isSameTown(a: Town | null | undefined, b: Town | null | undefined): boolean {
  const nameOf = (town?: Town | null) => town?.namesakes[0]?.name ?? town?.name ?? null;
  return nameOf(a) === nameOf(b) && (a?.timezone ?? null) === (b?.timezone ?? null);
}

/** Whether the event is there at all matters more than which town of that name is meant, which the tour may settle. */
export function doubted(town: Town | null, reason: DoubtReason): Town | null {
  const isAboutName = town?.doubt === "small_town" || town?.doubt === "several_cities";
  return town && { ...town, doubt: isAboutName ? reason : (town.doubt ?? reason) };
}
