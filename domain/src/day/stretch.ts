import { isStay, type Itinerary } from "./itinerary";
import { isCancelled } from "../flights/status";
import { mayBeJourney } from "../journey/delays";
import { onceEach } from "../onceEach";
import type { TourEvent } from "../schemas/event";
import { dateOf, shiftDate } from "../time/dates";
import { endZone } from "../time/eventTimes";

/** The card names two journeys, however long the break before them, and the first day may be over where I am. */
const JOURNEY_DAYS = 3;
/** A night's bed can hang on a flight two days from its check-in, and that on its rebooking two days further off. */
const MARGIN_DAYS = 5;

const datesIn = onceEach((listed: Itinerary["listed"]) => [...listed.keys()].sort());
const showsAmong = onceEach((events: TourEvent[]) => events.filter(({ type }) => type === "show"));

const isSureJourney = (event: TourEvent) => mayBeJourney(event) && !!event.startLocal && !isCancelled(event);
const changesZone = (event: TourEvent) => isSureJourney(event) && endZone(event) !== event.timezone;

/** The first date of my events that last into this one, as a long stay does, or a flight with a long delay. */
function firstStillGoing({ farReaching, legs, isMine }: Itinerary, date: string): string {
  const openLegIds = new Set(legs.filter(({ endDate }) => endDate >= date).map(({ id }) => id));
  const lasts = (event: TourEvent) =>
    (event.endLocal ? event.endLocal >= date : isStay(event) && openLegIds.has(event.legId)) ||
    (event.flightStatus?.estDeparture ?? "") >= date;
  let first = date;
  for (const event of farReaching)
    if (event.date < first && lasts(event) && isMine(event)) first = event.date;
  return first;
}

/** A flight that is reported as cancelled is news at once, however far ahead it lies. A delayed one has its call at its estimate. */
function lastReported({ farReaching, isMine }: Itinerary, date: string): string {
  let last = date;
  for (const event of farReaching) {
    if (!event.flightStatus) continue;
    for (const day of [event.date, dateOf(event.flightStatus.estDeparture ?? event.date)])
      if (day > last && isMine(event)) last = day;
  }
  return last;
}

/** The first show in a town tells whether a flight leads to its hotel or away, and can be weeks from both. */
function showsInTownsOf({ events, isMine }: Itinerary, stays: TourEvent[]): TourEvent[] {
  const legIds = new Set(stays.map(({ legId }) => legId));
  return showsAmong(events).filter((show) => legIds.has(show.legId) && isMine(show));
}

/** Those of my events that bear on where I am, where I sleep and what comes next, on these days. */
export function stretchOf(itinerary: Itinerary, from: string, to: string): TourEvent[] {
  const { listed, isMine } = itinerary;
  const dates = datesIn(listed);
  const mineOn = (date = "") => listed.get(date)?.filter(isMine) ?? [];

  function lastJourneyDayIn(outwards: string[]): string | undefined {
    let count = 0;
    const isLast = (date: string) => mineOn(date).some(isSureJourney) && ++count === JOURNEY_DAYS;
    return outwards.find(isLast) ?? outwards.at(-1);
  }
  const earlier = dates.filter((date) => date < from).reverse();
  const later = dates.filter((date) => date > to);
  const first = shiftDate(firstStillGoing(itinerary, lastJourneyDayIn(earlier) ?? from), -MARGIN_DAYS);
  const last = shiftDate(lastReported(itinerary, lastJourneyDayIn(later) ?? to), MARGIN_DAYS);

  const cameToZoneOn = earlier.find((date) => date < first && mineOn(date).some(changesZone));
  const near = [
    ...mineOn(cameToZoneOn).filter(changesZone),
    ...dates.filter((date) => first <= date && date <= last).flatMap((date) => mineOn(date)),
  ];
  return [...new Set([...near, ...showsInTownsOf(itinerary, near.filter(isStay))])];
}
