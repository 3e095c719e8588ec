import type { Entry } from "./entry";
import type { City } from "../../places/cities";
import type { Place } from "../language/routes";
import { RIVAL_SHARE, toTown, type Town, WELL_KNOWN } from "../language/towns";

/** A city counts up to this many times as large if the whole tour is in its country, and more so in its zone. */
const SAME_COUNTRY = 300;
const SAME_ZONE = 4;

const townsOf = ({ town, place, destination }: Entry) =>
  [town, place?.town, destination?.town].flatMap((own) => own ?? []);
const keyOf = ({ namesakes: [city] }: Town) => `${city?.name} ${city?.timezone}`;

/** Each town has one vote for a country and a zone, which its namesakes share by their size. */
function votesOf({ namesakes }: Town): [string, number][] {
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

/** Decides between towns of one name by the rest of the tour: Birmingham after Atlanta and Nashville is Alabama's. */
export function settleNamesakes(entries: Entry[]): Entry[] {
  const distinct = new Map(entries.flatMap(townsOf).map((town) => [keyOf(town), town]));
  const votes = tally([...distinct.values()]);

  function settle(town: Town | null): Town | null {
    const [largest] = town?.namesakes ?? [];
    if (!town || !largest) return town;
    const own = tally([distinct.get(keyOf(town)) ?? town]);
    const share = (key: string) => ((votes.get(key) ?? 0) - (own.get(key) ?? 0)) / (distinct.size + 1);
    const weight = (city: City) =>
      (city.population + 1) * SAME_COUNTRY ** share(city.countryCode) * SAME_ZONE ** share(city.timezone);
    const [city = largest, ...rivals] = [...town.namesakes].sort((a, b) => weight(b) - weight(a));
    const isOnTour = share(city.countryCode) > 0.1;
    // The Merton of "Merton College", on a tour that never comes near a town of that name.
    if (town.doubt === "from_a_name" && !isOnTour && city.population < WELL_KNOWN) return null;
    const isOpen =
      city.population < largest.population / 2 ||
      rivals.some((rival) => rival.timezone !== city.timezone && weight(rival) > weight(city) * RIVAL_SHARE);
    const isSettled =
      !town.doubt || town.doubt === "several_cities" || (town.doubt === "small_town" && isOnTour);
    return {
      ...toTown([city, ...rivals], town.name ?? ""),
      doubt: isSettled ? (isOpen ? "several_cities" : null) : town.doubt,
    };
  }

  const settlePlace = (place: Place | null) => place && { ...place, town: settle(place.town) };
  return entries.map(({ heading, ...entry }) => ({
    ...entry,
    town: settle(entry.town),
    place: settlePlace(entry.place),
    destination: settlePlace(entry.destination),
    heading: heading && { venue: settlePlace(heading.venue), hotel: settlePlace(heading.hotel) },
  }));
}
