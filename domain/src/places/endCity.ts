import { searchKey } from "./searchKey";
import { legsAround, type PlannedLeg, type PlannedTour } from "../editor/plan";
import { type End, END_FIELDS } from "../handoff/place";
import type { EventFields } from "../inputs/event";
import type { LegFields } from "../inputs/leg";
import { isJourney } from "../schemas/event";
import { endZone } from "../time/eventTimes";

/** If it is sure, there is one leg. */
export type EndCity = { legs: PlannedLeg[]; isSure: boolean };

export function isSameCity(a: LegFields, b: LegFields): boolean {
  return a === b || (a.timezone === b.timezone && searchKey(a.city) === searchKey(b.city));
}

/**
 * The legs in whose city an end of an event may lie. That is mostly its own, but the bus to the next city is filed
 * under either, and then a stay or a show at a place of the same name tells where the place is.
 */
export function cityOfEnd(event: EventFields, end: End, tour: Pick<PlannedTour, "legs" | "events">): EndCity {
  const { previous, leg, next } = legsAround(event.legId, tour.legs);
  const zone = end === "start" ? event.timezone : endZone(event);
  const inZone = (...legs: (PlannedLeg | false | undefined)[]) =>
    legs.flatMap((one) => (one && one.timezone === zone ? one : []));
  if (leg?.timezone !== zone) {
    const legs = inZone(previous, next);
    return narrowed(legs, legs.length === 1 && !leavesTown(event));
  }
  if (!isJourney(event.type)) return { legs: [leg], isSure: true };

  const mayCome = event.date <= leg.startDate && (end === "start" || !leavesTown(event));
  const mayGo = event.date >= leg.endDate && (end === "destination" || !leavesTown(event));
  const possible = inZone(leg, mayCome && previous, mayGo && next);
  if (leavesTown(event)) return narrowed(possible, possible.length === 1 && end === "start");
  const found = narrowed(possible, possible.length === 1);
  return found.isSure ? found : { legs: [leg], isSure: true };

  function narrowed(legs: PlannedLeg[], isSure: boolean): EndCity {
    const [name, address] = [event[END_FIELDS[end].name], event[END_FIELDS[end].address]];
    if (isSure || name === null) return { legs, isSure };
    const hasPlace = ({ id }: PlannedLeg, alsoAddress: boolean) =>
      tour.events.some(
        (other) =>
          other.legId === id &&
          !isJourney(other.type) &&
          (!alsoAddress || other.address === address) &&
          searchKey(other.locationName ?? "") === searchKey(name),
      );
    const byAddress = address === null ? [] : legs.filter((one) => hasPlace(one, true));
    const known = byAddress.length > 0 ? byAddress : legs.filter((one) => hasPlace(one, false));
    return { legs: known.length > 0 ? known : legs, isSure: known.length === 1 };
  }
}

const leavesTown = ({ type }: EventFields) => type === "journey_ground" || type === "journey_flight";
