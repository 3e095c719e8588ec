import { compareLegs } from "../day/order";
import type { EventFields } from "../inputs/event";
import type { LegFields } from "../inputs/leg";
import { isJourney, type TourEvent } from "../schemas/event";
import type { Member } from "../schemas/member";
import type { Party } from "../schemas/party";
import { dateOf, shiftDate } from "../time/dates";
import { endInstant, endZone, startInstant } from "../time/eventTimes";
import { toInstant } from "../time/zones";

export type PlannedLeg = LegFields & { id: string };

type PlannedEvent = EventFields & Partial<Pick<TourEvent, "flightStatus">>;

/** What an editor knows of the rest of the tour: a tour's copy, or an import's draft. */
export type PlannedTour = {
  legs: PlannedLeg[];
  events: PlannedEvent[];
  members: Member[];
  parties?: Party[];
};

export function isWithinLeg(date: string, leg: Pick<LegFields, "startDate" | "endDate">): boolean {
  return leg.startDate <= date && date <= leg.endDate;
}

export function inLegOrder<L extends LegFields>(legs: L[]): L[] {
  return [...legs].sort(compareLegs);
}

/** The leg in which a day begins. Between legs it is the one to come, and after them all the last. */
export function legFor(date: string, legs: PlannedLeg[]): PlannedLeg | undefined {
  const ordered = inLegOrder(legs);
  return ordered.find((leg) => date <= leg.endDate) ?? ordered.at(-1);
}

export function legsAround(
  legId: string,
  legs: PlannedLeg[],
): Partial<Record<"previous" | "leg" | "next", PlannedLeg>> {
  const ordered = inLegOrder(legs);
  const index = ordered.findIndex((leg) => leg.id === legId);
  return index < 0 ? {} : { previous: ordered[index - 1], leg: ordered[index], next: ordered[index + 1] };
}

/** A new leg follows on from the last one, unless it is wanted for a certain date. */
export function blankLeg(
  legs: LegFields[],
  first: { date: string; timezone: string },
  date?: string,
): LegFields {
  const last = inLegOrder(legs).at(-1);
  const startDate = date ?? (last ? shiftDate(last.endDate, 1) : first.date);
  const sortIndex = Math.max(-1, ...legs.map((leg) => leg.sortIndex)) + 1;
  return { city: "", countryCode: "", startDate, endDate: startDate, timezone: first.timezone, sortIndex };
}

/** The zones of a day's events and legs, and of the leg that the party was in the day before. */
export function zonesOfDay(date: string, { legs, events }: Pick<PlannedTour, "legs" | "events">): string[] {
  const cameFrom = inLegOrder(legs)
    .filter((leg) => leg.startDate < date)
    .slice(-1);
  const zones = [
    ...events.filter((event) => event.date === date).map((event) => event.timezone),
    ...events.filter(({ endLocal }) => endLocal !== null && dateOf(endLocal) === date).map(endZone),
    ...[...cameFrom, ...legs.filter((leg) => isWithinLeg(date, leg))].map((leg) => leg.timezone),
  ];
  return [...new Set(zones)];
}

/** Whether it is a journey on that date, which leads into another zone. */
export function crossesZonesOn(date: string, event: EventFields): boolean {
  if (!isJourney(event.type) || event.cancelled || endZone(event) === event.timezone) return false;
  return [event.date, event.startLocal, event.endLocal].some((day) => day?.startsWith(date));
}

/** The timed journeys of a date that lead into another zone, the earliest first. */
function crossingsOn(date: string, events: EventFields[]) {
  return events
    .filter((event) => crossesZonesOn(date, event))
    .flatMap((event) => {
      const start = startInstant(event);
      if (start === null) return [];
      return { from: event.timezone, to: endZone(event), start, end: endInstant(event) ?? start };
    })
    .sort((a, b) => a.start - b.start);
}

/**
 * The zones that the tour is in when their clocks show this start: by that day's journeys, or else by its legs. After
 * a flight from Seoul at 14:30 that lands in Los Angeles at 08:30, 10:00 is in both and 20:00 only in Los Angeles.
 */
export function zonesAt(
  { date, startLocal }: Pick<EventFields, "date" | "startLocal">,
  { legs, events }: Pick<PlannedTour, "legs" | "events">,
): string[] {
  const crossings = crossingsOn(date, events);
  if (crossings.length === 0) return legs.filter((leg) => isWithinLeg(date, leg)).map((leg) => leg.timezone);

  function isThere(zone: string): boolean {
    if (startLocal === null) return true;
    const at = toInstant(startLocal, zone);
    const next = crossings.find(({ start }) => at <= start);
    const last = crossings.filter(({ end }) => end <= at).at(-1);
    const hasLeft = crossings.some(
      ({ from, start }) => from === zone && last && last.end <= start && start < at,
    );
    return next?.from === zone || (last?.to === zone && !hasLeft);
  }
  const zones = crossings.flatMap(({ from, to }) => [from, to]).filter(isThere);
  // In the air on every clock, it is the arrival's that counts.
  return [...new Set(zones.length > 0 ? zones : crossings.map(({ to }) => to))];
}
