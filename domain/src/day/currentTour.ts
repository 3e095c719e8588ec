import { type Itinerary, itineraryOf } from "./itinerary";
import { compareText } from "./order";
import { type Route, routeAt } from "./route";
import { LATE_GRACE } from "./today";
import { lastKnownStart, unsettledUntil } from "../flights/status";
import type { Tour } from "../schemas/tour";
import type { TourCopy } from "../schemas/tourRead";

/** A flight that has left me stranded counts as happening now. Infinity if nothing is to come. */
function nearestEventAt({ myEvents, myJourneys }: Route, now: number): number {
  const planned = myEvents.map((event) =>
    Math.max(lastKnownStart(event), Math.min(now, unsettledUntil(event))),
  );
  return [...planned, ...myJourneys.map((journey) => journey.start)]
    .filter((at) => now < at + LATE_GRACE)
    .reduce((nearest, at) => Math.min(nearest, at), Infinity);
}

type MyTours = {
  userId: string;
  tours: Tour[];
  /** A tour may be listed before its copy has arrived. */
  copies: Record<string, TourCopy>;
  /** Picked by hand, created or joined since the app started. */
  chosenTourId: string | null;
  lastOpenedTourId: string | null;
};

export function activeItineraries(copies: MyTours["copies"], userId: string): Itinerary[] {
  return Object.values(copies)
    .filter(({ tour }) => tour.status === "active")
    .map((copy) => itineraryOf(copy, userId));
}

function nearestTourId({ copies, userId }: MyTours, now: number): string | undefined {
  return activeItineraries(copies, userId)
    .map((itinerary) => ({ id: itinerary.tour.id, at: nearestEventAt(routeAt(itinerary, now), now) }))
    .filter(({ at }) => at < Infinity)
    .sort((a, b) => a.at - b.at || compareText(a.id, b.id))[0]?.id;
}

export function currentTourOf(mine: MyTours, now: number): Tour | null {
  const newestFirst = [...mine.tours].sort((a, b) => compareText(b.createdAt, a.createdAt));
  const [newest = null] = newestFirst;
  if (newestFirst.length < 2) return newest;
  const find = (id?: string | null) => newestFirst.find((tour) => tour.id === id);
  return (
    find(mine.chosenTourId) ??
    find(nearestTourId(mine, now)) ??
    find(mine.lastOpenedTourId) ??
    newestFirst.find((tour) => tour.status === "active") ??
    newest
  );
}
