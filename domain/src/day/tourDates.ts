import type { Scope } from "./day";
import type { Itinerary } from "./itinerary";
import { compareLegs } from "./order";
import { may } from "../access/permissions";

/** The dates that have something on them, in order. */
export function busyDates({ listed, ending, isMine }: Itinerary, scope: Scope): string[] {
  const days = [...listed, ...ending].filter(([, events]) => scope === "everyone" || events.some(isMine));
  return [...new Set(days.map(([date]) => date))].sort();
}

/** Whether the tour's last event and last leg both lie before today. A promoter has only a part, and cannot tell. */
export function isTourOver({ tour, listed, ending, legs }: Itinerary, today: string): boolean {
  const dates = [...listed.keys(), ...ending.keys(), ...legs.map((leg) => leg.endDate)];
  return may(tour.role, "seeEverything") && listed.size > 0 && dates.every((date) => date < today);
}

/** The cities of a date in the order of travel: one, or two on the day of a move. */
export function citiesOf({ legs, listed }: Itinerary, date: string): string[] {
  const legIds = new Set(listed.get(date)?.map((event) => event.legId));
  const cities = legs
    .filter((leg) => (leg.startDate <= date && date <= leg.endDate) || legIds.has(leg.id))
    .sort(compareLegs)
    .map((leg) => leg.city);
  return [...new Set(cities)];
}
