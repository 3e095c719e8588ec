import { airportCodeIn } from "./airportCode";
import { findAirport } from "./airports";
import { findCities } from "./cities";
import { searchKey } from "./searchKey";
import type { LegFields } from "../inputs/leg";

/** London is the one in England, but Portland could be either. */
const CLEARLY_LARGER = 15;

/**
 * The zone of a typed airport or city, or null if the name leaves it open. A city of the tour comes before its
 * namesakes. `onTourOnly` is for a name that may as well be a venue's, such as Olympia.
 */
export function zoneOfPlace(name: string, legs: LegFields[], { onTourOnly = false } = {}): string | null {
  const airport = findAirport(airportCodeIn(name) ?? "");
  if (airport) return airport.isScheduled ? airport.timezone : null;

  const cities = findCities(name);
  const isNamed = (leg: LegFields) =>
    searchKey(leg.city) === searchKey(name) ||
    findCities(leg.city).some((city) => city.timezone === leg.timezone && cities.includes(city));
  const [onTour, ...others] = new Set(legs.filter(isNamed).map((leg) => leg.timezone));
  if (onTour) return others.length === 0 ? onTour : null;

  const [largest] = cities;
  if (!largest || onTourOnly) return null;
  const rival = cities.find((city) => city.timezone !== largest.timezone);
  return rival && rival.population * CLEARLY_LARGER > largest.population ? null : largest.timezone;
}
