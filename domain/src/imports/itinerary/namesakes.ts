import type { Entry } from "./entry";
import { withLocalRides } from "./localRides";
import { distanceM } from "../../location/bearing";
import type { City } from "../../places/cities";
import { searchKey } from "../../places/searchKey";
import type { WrittenPlace } from "../language/routes";
import { isSmallTown, LARGEST_VILLAGE } from "../language/smallTowns";
import { RIVAL_SHARE, toTown, type Town, WELL_KNOWN } from "../language/towns";

/** A city counts up to this many times as large if the whole tour is in its country, and more so in its zone. */
const SAME_COUNTRY = 300;
const SAME_ZONE = 4;
/** And this many times more if it is not far from the tour's other towns, and again if it is a day's drive from one. */
const NEARER = 3.5;
const DRIVE_M = 500_000;
/** This far from three or more other towns, a town is off the tour's way. */
const FAR_M = 1_500_000;
const OVERSEAS_M = 5_000_000;

const townsOf = ({ town, place, destination }: Entry) =>
  [town, place?.town, destination?.town].flatMap((own) => own ?? []);
const keyOf = ({ namesakes: [city] }: Town) => `${city?.name} ${city?.timezone}`;

/** Each town has one vote for a country and a zone, which its namesakes share by their size. */
function votesOf({ namesakes, doubt }: Town): [string, number][] {
  // "Van to Heathrow" casts no vote for Florida, which has a small town of that name.
  if (doubt === "from_a_name" && namesakes.every(isSmallTown)) return [];
  const people = namesakes.reduce((sum, { population }) => sum + population + 1, 0);
  return namesakes.flatMap((city) =>
    [city.countryCode, city.timezone].map((key): [string, number] => [key, (city.population + 1) / people]),
  );
}

function tally(towns: Town[]): Map<string, number> {
  const votes = new Map<string, number>();
  for (const [key, vote] of towns.flatMap(votesOf)) votes.set(key, (votes.get(key) ?? 0) + vote);
  return votes;
}

const ranked = ({ namesakes }: Town, weight: (city: City) => number) =>
  [...namesakes].sort((a, b) => weight(b) - weight(a));

/** Decides between towns of one name by the rest of the tour: Birmingham after Atlanta and Nashville is Alabama's. */
export function settleNamesakes(written: Entry[]): Entry[] {
  const entries = withLocalRides(written);
  const distinct = new Map(entries.flatMap(townsOf).map((town) => [keyOf(town), town]));
  const votes = tally([...distinct.values()]);

  function byVotes(town: Town) {
    const own = tally([distinct.get(keyOf(town)) ?? town]);
    const share = (key: string) => ((votes.get(key) ?? 0) - (own.get(key) ?? 0)) / (distinct.size + 1);
    const size = (city: City) =>
      (city.population + 1) * SAME_COUNTRY ** share(city.countryCode) * SAME_ZONE ** share(city.timezone);
    return { share, size };
  }

  const stops = [...distinct].flatMap(([key, town]) => {
    const { centre, timezone } = ranked(town, byVotes(town).size)[0] ?? {};
    return centre && town.doubt !== "from_a_name" ? { key, centre, continent: timezone?.split("/")[0] } : [];
  });
  const distances = new Map<City, number>();
  function distanceFromTour(city: City, town: Town): number {
    const [{ centre }, own] = [city, keyOf(town)];
    const distance =
      distances.get(city) ??
      Math.min(
        ...stops.flatMap((stop) => (centre && stop.key !== own ? distanceM(centre, stop.centre) : [])),
      );
    distances.set(city, distance);
    return distance;
  }

  /** Ipswich, on a tour that is otherwise all in Australia, is not England's. A city with a zone named after it is never in doubt. */
  function isStray(city: City, town: Town): boolean {
    if (!town.lacksRegion || city.population > 2 * WELL_KNOWN || distanceFromTour(city, town) < OVERSEAS_M)
      return false;
    const others = stops.filter(({ key }) => key !== keyOf(town));
    return (
      others.length > 1 &&
      // A tour abroad may open with a show at home.
      others[0] === stops[0] &&
      others.every(({ continent }) => continent === others[0]?.continent) &&
      !searchKey(city.timezone).endsWith(searchKey(city.name))
    );
  }

  /** `isUnderstood`: in a line of no known type, a small town's name may be a team's or a person's. */
  function settle(town: Town | null, isUnderstood = true): Town | null {
    const [largest] = town?.namesakes ?? [];
    if (!town || !largest) return town;
    const { share, size } = byVotes(town);
    const weight = (city: City) =>
      size(city) * NEARER ** [DRIVE_M, FAR_M].filter((reach) => distanceFromTour(city, town) < reach).length;
    const [city = largest, ...rivals] = ranked(town, weight);
    const distance = distanceFromTour(city, town);
    const isFar = stops.length >= 3 && distance > FAR_M;
    // "Buses leave Burke", on a trip within Nebraska, names a school and not Virginia's Burke.
    const isFarName = town.doubt === "from_a_name" && stops.length > 0 && distance > FAR_M;
    const isOnTour =
      distance < DRIVE_M / 2 || (share(city.countryCode) > 0.1 && !isFar && !isFarName && !isSmallTown(city));
    // Laxford, between two nights in Scotland, is not a village of that name abroad.
    if (town.doubt === "small_town" && isSmallTown(city) && stops.length > 1 && distance > DRIVE_M)
      return toTown([], town.name ?? "");
    // The Merton of "Merton College", on a tour that never comes near a town of that name.
    if (town.doubt === "from_a_name" && !isOnTour && city.population < (isFar ? 10 : 1) * WELL_KNOWN)
      return null;
    if (town.doubt !== "from_a_name" && isStray(city, town)) return toTown([], town.name ?? "");
    const isOpen =
      city.population < largest.population / 2 ||
      rivals.some((rival) => rival.timezone !== city.timezone && weight(rival) > weight(city) * RIVAL_SHARE);
    const isSettled =
      !town.doubt ||
      town.doubt === "several_cities" ||
      (town.doubt === "small_town" && isOnTour && isUnderstood && city.population > LARGEST_VILLAGE);
    return {
      ...toTown([city, ...rivals], town.name ?? ""),
      doubt: isSettled ? (isOpen ? "several_cities" : null) : town.doubt,
    };
  }

  const settlePlace = (place: WrittenPlace | null) => place && { ...place, town: settle(place.town) };
  return entries.map(({ heading, ...entry }) => ({
    ...entry,
    town: settle(entry.town, entry.type !== "show" || entry.doubts.every(({ field }) => field !== "type")),
    place: settlePlace(entry.place),
    destination: settlePlace(entry.destination),
    heading: heading && { venue: settlePlace(heading.venue), hotel: settlePlace(heading.hotel) },
  }));
}
