import type { Entry } from "./entry";
import { isSameTown, type Town } from "../language/towns";

/** `town` is the leg that an entry is filed under, and `clock` the town whose time it starts in. */
export type Located = { entry: Entry; town: Town | null; clock: Town | null };

const isTrip = ({ type, destination }: Entry) => type === "journey_flight" || Boolean(destination?.town);

/** The town as the file names it elsewhere: an airport's "Incheon" gives way to the day's "Seoul". */
function arrivalTown({ place, destination }: Entry, stated: Town | null): Town | null {
  const arrival = destination?.town ?? null;
  const isStatedArrival =
    stated && stated.timezone === arrival?.timezone && !isSameTown(stated, place?.town ?? null);
  return isStatedArrival ? stated : (arrival ?? stated);
}

function locateDay(entries: Entry[], wokeIn: Town | null): Located[] {
  const statedFor = ({ town }: Entry) => (town === "unknown" ? null : town);
  let here = wokeIn;
  let lastTrip: Entry | undefined;
  return entries.map((entry, index) => {
    const stated = statedFor(entry);
    const nextTrip = entries.slice(index).find(isTrip);
    const hasLeftStated = lastTrip?.destination?.town && isSameTown(stated, statedFor(lastTrip));
    const town =
      entry.town === "unknown"
        ? null
        : hasLeftStated
          ? here
          : (stated ?? here ?? nextTrip?.place?.town ?? null);

    // Before a journey the clocks are those of where it starts, whichever town heads the day.
    const origin = nextTrip?.place?.town;
    const mayBeElsewhere = nextTrip && !origin && here && town && here.timezone !== town.timezone;
    const clock = origin ?? (mayBeElsewhere && here ? { ...here, unsure: true } : town);
    here = entry === nextTrip ? (arrivalTown(entry, stated) ?? town) : town;
    if (entry === nextTrip) lastTrip = entry;
    return { entry, town: here, clock };
  });
}

/** Follows the tour from town to town. The entries must be in the order of their dates. */
export function locate(entries: Entry[]): Located[] {
  const days = new Map<string, Entry[]>();
  for (const entry of entries) days.set(entry.date, [...(days.get(entry.date) ?? []), entry]);
  const located: Located[] = [];
  for (const day of days.values()) located.push(...locateDay(day, located.at(-1)?.town ?? null));

  // What comes before the first town that is named is most likely there too.
  const first = located.findIndex(({ town, entry }) => town ?? entry.town);
  const town = located[first]?.town;
  return located.map((own, index) =>
    town && index < first ? { ...own, town, clock: { ...town, unsure: true } } : own,
  );
}
