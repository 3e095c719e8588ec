import type { Entry } from "./entry";
import type { WrittenPlace } from "../language/routes";

const stayOf = ({ date, town }: Entry) => `${date} ${town?.name}`;

/** Whether a show's own line or row names its town. One from a heading may have been left before the show. */
const isShowInOwnTown = ({ type, town, heading, source }: Entry) =>
  type === "show" && town?.name && (!heading || source.includes(town.name));

const withoutGuess = (end: WrittenPlace | null) =>
  end?.town?.doubt === "from_a_name" ? { ...end, town: null } : end;

/** "Van to Aragon" goes to no village of that name if it is the day's venue, or if the show after it is still in Chicago. */
export function withLocalRides(entries: Entry[]): Entry[] {
  const lastShows = new Map(
    entries.flatMap((entry, index) => (isShowInOwnTown(entry) ? [[stayOf(entry), index]] : [])),
  );
  return entries.map((entry, index) => {
    const { town, place, destination, heading } = entry;
    if (!town || !destination?.name || destination.town?.name === town.name) return entry;
    const isVenue = heading?.venue?.name?.startsWith(`${destination.name} `) && !heading.venue.doubt;
    const isLocal = isVenue || index < (lastShows.get(stayOf(entry)) ?? 0);
    return isLocal ? { ...entry, place: withoutGuess(place), destination: withoutGuess(destination) } : entry;
  });
}
