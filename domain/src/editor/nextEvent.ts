import { isWithinLeg, type PlannedLeg } from "./plan";
import { EMPTY_DETAILS } from "../events/fields";
import type { EventFields } from "../inputs/event";
import { isJourney } from "../schemas/event";
import { dateOf } from "../time/dates";
import { endZone } from "../time/eventTimes";

/**
 * The form after "Save, add another": the same type, day, leg and zone, with no details.
 * After a journey into another zone it goes on from the arrival, as a pickup.
 */
export function blankEventAfter(saved: EventFields, legs: PlannedLeg[]): EventFields {
  const { legId, type, date, timezone } = saved;
  const blank = { ...EMPTY_DETAILS, title: "", legId, type, date, timezone };
  if (!isJourney(type) || endZone(saved) === timezone) return blank;
  const arrival = { date: dateOf(saved.endLocal ?? date), timezone: endZone(saved) };
  const there = legs.filter((leg) => leg.timezone === arrival.timezone && isWithinLeg(arrival.date, leg));
  const leg = there.find(({ id }) => id === legId) ?? there[0];
  return { ...blank, ...arrival, type: "pickup", legId: leg?.id ?? legId };
}
