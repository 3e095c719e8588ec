import { doubtsOf, doubtsWhere, isSameDoubt, withDoubts } from "./doubts";
import { CHECK_REASONS, type Doubt } from "../schemas/doubt";
import { isJourney } from "../schemas/event";
import type { Draft, DraftEvent } from "../schemas/import";
import { daysBetween, HOUR, shiftDate } from "../time/dates";
import { offsetMinutes, toInstant } from "../time/zones";

// The app runs this after each correction, so it needs no table of places and none of the reader's rules.

type Plan = Pick<Draft, "legs" | "events">;
type Stop = { event: DraftEvent; city: string; instant: number; offsetHours: number };

const FAR_DAYS = 100;
const MOST_STRAY_DATES = 2;
/** Clocks this many hours apart lie on different continents. */
const OCEAN_HOURS = 5;
const AIRPORT = /airport|terminal|\bT\d\b|공항/i;

/** One or two dates that lie months from the rest. */
function strayDates(events: DraftEvent[]): Set<string> {
  const spells: string[][] = [];
  for (const date of [...new Set(events.map((event) => event.date))].sort()) {
    const spell = spells.at(-1);
    if (spell && daysBetween(spell.at(-1) ?? date, date) <= FAR_DAYS) spell.push(date);
    else spells.push([date]);
  }
  const longest = Math.max(...spells.map(({ length }) => length));
  return new Set(spells.filter(({ length }) => length <= Math.min(MOST_STRAY_DATES, longest / 2)).flat());
}

/** Rides to the airport that leave after the day's last flight, with no flight on the next day either. */
function lateRides(events: DraftEvent[]): Set<DraftEvent> {
  const lastFlights = new Map<string, DraftEvent>();
  for (const event of events) {
    const isLater = (event.startLocal ?? "") > (lastFlights.get(event.date)?.startLocal ?? "");
    if (event.type === "journey_flight" && isLater) lastFlights.set(event.date, event);
  }
  const isLate = ({ type, date, startLocal, destinationName: goal }: DraftEvent) => {
    const flight = lastFlights.get(date);
    if (!flight?.startLocal || !startLocal || !goal || type === "journey_flight") return false;
    const isToAirport = AIRPORT.test(goal) || flight.locationName?.includes(goal);
    return isToAirport && startLocal >= flight.startLocal && !lastFlights.has(shiftDate(date, 1));
  };
  return new Set(events.filter(isLate));
}

/** Another city takes half an hour at the least, another zone two, and each hour between the clocks one more. */
function isOutOfReach(from: Stop, to: Stop, next: Stop | undefined): boolean {
  if (from.city === to.city || isJourney(from.event.type)) return false;
  const [hours, shift] = [(to.instant - from.instant) / HOUR, Math.abs(to.offsetHours - from.offsetHours)];
  // Birmingham in England, between nights in Atlanta and Nashville.
  const isDetour = next && Math.abs(next.offsetHours - to.offsetHours) >= OCEAN_HOURS && hours < 36;
  if (shift >= OCEAN_HOURS && (isDetour || from.event.date === to.event.date))
    return !isJourney(to.event.type);
  const least = from.event.timezone === to.event.timezone ? 0.5 : 2 + shift;
  return from.event.startLocal !== null && to.event.startLocal !== null && hours <= least;
}

function unreachable(events: DraftEvent[], cityOf: (event: DraftEvent) => string | null): Set<DraftEvent> {
  const stops = events
    .flatMap((event): Stop[] => {
      const city = cityOf(event);
      if (!city || (!event.startLocal && event.type !== "show")) return [];
      const instant = toInstant(event.startLocal ?? `${event.date}T20:00`, event.timezone);
      return [{ event, city, instant, offsetHours: offsetMinutes(instant, event.timezone) / 60 }];
    })
    .sort((a, b) => a.instant - b.instant);
  const late = stops.filter((stop, index) => isOutOfReach(stops[index - 1] ?? stop, stop, stops[index + 1]));
  return new Set(late.map(({ event }) => event));
}

/** What speaks against each event, by its id. */
function findProblems({ legs, events }: Plan): Map<string, Doubt[]> {
  const cities = new Map(legs.map(({ id, city }) => [id, city]));
  const cityOf = (event: DraftEvent) => event.startCity ?? cities.get(event.legId) ?? null;
  const [stray, late, tooFar] = [strayDates(events), lateRides(events), unreachable(events, cityOf)];
  return new Map(
    events.map((event) => {
      const isElsewhere = event.addressCity && cityOf(event) && event.addressCity !== cityOf(event);
      const problems = doubtsWhere({
        date: stray.has(event.date) && "far_from_other_dates",
        startLocal: late.has(event) && "after_its_flight",
        city: tooFar.has(event) && "no_time_to_travel",
        address: isElsewhere && "place_in_other_city",
      });
      return [event.id, problems];
    }),
  );
}

/**
 * Flags what does not fit the rest of the draft. Given the draft `before` a correction, it lifts the flags of
 * what has been mended and adds only new ones, so that a value which the reviewer confirmed stays confirmed.
 */
export function withChecks<Checked extends Plan>(draft: Checked, before?: Plan): Checked {
  const [problems, earlier] = [findProblems(draft), before && findProblems(before)];
  const events = draft.events.map((event) => {
    const [found, own] = [problems.get(event.id) ?? [], doubtsOf(event)];
    const isIn = (doubts: Doubt[], doubt: Doubt) => doubts.some((other) => isSameDoubt(doubt, other));
    const added = found.filter((doubt) => !isIn(earlier?.get(event.id) ?? [], doubt));
    const kept = own.filter(
      (doubt) => CHECK_REASONS.every((code) => code !== doubt.reason) || isIn(found, doubt),
    );
    return added.length === 0 && kept.length === own.length ? event : withDoubts(event, [...kept, ...added]);
  });
  return { ...draft, events };
}
