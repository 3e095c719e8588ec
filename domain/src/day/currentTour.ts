import { dateOf, DAY } from "../time/dates";
import { startInstant } from "../time/eventTimes";
import { toInstant, toLocal } from "../time/zones";
import type { Itinerary } from "./itinerary";
import { compareText } from "./order";
import { LATE_GRACE } from "./today";

/** An event without a time counts from the last minute of its day. Infinity if nothing is to come. */
function nearestEventAt({ events, isMine, myJourneys }: Itinerary, now: number): number {
  const earliestDate = dateOf(toLocal(now - 2 * DAY, "UTC"));
  const planned = events
    .filter((event) => event.date >= earliestDate && isMine(event))
    .map((event) => startInstant(event) ?? toInstant(`${event.date}T23:59`, event.timezone));
  return [...planned, ...myJourneys.map((journey) => journey.start)]
    .filter((at) => now < at + LATE_GRACE)
    .reduce((nearest, at) => Math.min(nearest, at), Infinity);
}

type Choice = {
  /** Picked by hand, created or joined since the app started. */
  chosenId: string | null;
  lastOpenedId: string | null;
};

export function currentTourOf(tours: Itinerary[], choice: Choice, now: number): Itinerary | null {
  const chosen = tours.find(({ tour }) => tour.id === choice.chosenId);
  if (chosen || tours.length < 2) return chosen ?? tours[0] ?? null;

  const newestFirst = [...tours].sort((a, b) => compareText(b.tour.createdAt, a.tour.createdAt));
  const active = newestFirst.filter(({ tour }) => tour.status === "active");
  const [nearest] = active
    .map((itinerary) => ({ itinerary, at: nearestEventAt(itinerary, now) }))
    .filter(({ at }) => at < Infinity)
    .sort((a, b) => a.at - b.at);
  const lastOpened = tours.find(({ tour }) => tour.id === choice.lastOpenedId);
  return nearest?.itinerary ?? lastOpened ?? active[0] ?? newestFirst[0] ?? null;
}
