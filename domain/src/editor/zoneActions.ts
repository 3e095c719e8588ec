import type { EventFormValues, FormAction, FormContext } from "./formValues";
import { zonesHeldBackIn } from "./heldBack";
import { crossesZonesOn, isWithinLeg, legsAround, type PlannedLeg, zonesAt, zonesOfDay } from "./plan";
import { startDateOf } from "./retime";
import { isSamePlace } from "./samePlace";
import { promoterIdsOf } from "../crew/nobody";
import type { End } from "../handoff/place";
import type { EventFields } from "../inputs/event";
import { airportCodeIn } from "../places/airportCode";
import { type EventType, isJourney } from "../schemas/event";
import { endZone } from "../time/eventTimes";
import { toInstant } from "../time/zones";

export function zoneAtEnd(end: End, event: Pick<EventFields, "timezone" | "endTimezone">): string {
  return end === "start" ? event.timezone : endZone(event);
}

/** Such a flight has its airport's zone, and needs no other suggested. */
export function leavesFromAirport(event: Pick<EventFields, "type" | "locationName">): boolean {
  return event.type === "journey_flight" && airportCodeIn(event.locationName) !== null;
}

/** A saved arrival keeps its zone, even if it was stored as "the same as the departure's". */
export function pickZone(end: End, zone: string): FormAction {
  return (values, { opened, isNew }) => {
    const isZoneChosen = { ...values.isZoneChosen, [end]: true };
    if (end === "destination") return { isZoneChosen, endTimezone: zone };
    const hasArrival =
      !isNew && (opened.endLocal ?? opened.destinationName ?? opened.destinationAddress) !== null;
    const endTimezone = hasArrival && isJourney(values.type) ? endZone(values) : values.endTimezone;
    return { isZoneChosen, timezone: zone, endTimezone };
  };
}

/** A new event that still has its leg's zone takes the new leg's. Of a saved one, `zonesInQuestion` asks. */
export function moveToLeg(to: PlannedLeg): FormAction {
  return (values, { isNew, tour }) => {
    const { leg } = legsAround(values.legId, tour.legs);
    const follows = isNew && values.timezone === leg?.timezone && !values.isZoneChosen.start;
    return { legId: to.id, timezone: follows ? to.timezone : values.timezone };
  };
}

export function chooseType(type: EventType): FormAction {
  return (values, context) => {
    // On the day of a move the morning is in one leg, but the night is spent in the next.
    const { next } = legsAround(values.legId, context.tour.legs);
    const isInNext = context.isNew && type === "hotel_checkin" && next && isWithinLeg(values.date, next);
    return { type, ...(isInNext && moveToLeg(next)(values, context)) };
  };
}

/** Where the event's people are at its start, if it was put there in this form and has another zone. */
function zonesOfTour(values: EventFormValues, { opened, isNew, tour }: FormContext): string[] {
  const { date, timezone } = values;
  const isMoved = date !== opened.date && startDateOf(values) !== startDateOf(opened);
  const isFirstTime = opened.startLocal === null && values.startLocal !== null;
  const isRefiled = values.legId !== opened.legId || timezone !== opened.timezone;
  if (!isNew && !isMoved && !isFirstTime && !isRefiled) return [];

  const isItself = (event: EventFields) =>
    event.startLocal === opened.startLocal && event.title === opened.title;
  const promoters = promoterIdsOf(tour.members);
  const travellersOf = ({ connectedUserIds }: Pick<EventFields, "connectedUserIds">) =>
    connectedUserIds.filter((id) => !promoters.includes(id));
  const people = travellersOf(values);
  const sharesPeople = (others: string[]) =>
    people.length === 0 || others.length === 0 || others.some((id) => people.includes(id));
  const isTheirs = (event: EventFields) => !isItself(event) && sharesPeople(travellersOf(event));
  const events = tour.events.filter(
    (event) => crossesZonesOn(date, event) && event.flightStatus?.status !== "cancelled" && isTheirs(event),
  );
  const zones = zonesAt(values, { legs: tour.legs, events });
  // A show in Malmö is not in doubt because the party landed in Copenhagen.
  const hasLegsZone = tour.legs.some((leg) => leg.id === values.legId && leg.timezone === timezone);
  const noonIn = (zone: string) => toInstant(`${date}T12:00`, zone);
  const fits = (zone: string) => zone === timezone || (hasLegsZone && noonIn(zone) === noonIn(timezone));
  if (!zones.some(fits)) return zones;
  return isNew ? zonesHeldBackIn(values, tour.events, { isTheirs, isItsZone: fits }) : [];
}

function startZones(values: EventFormValues, context: FormContext): string[] {
  if (leavesFromAirport(values)) return [];
  const { type, startLocal, locationName, timezone } = values;
  const leavesFromElsewhere =
    type === "journey_flight" &&
    startLocal !== null &&
    !isSamePlace(context.opened.locationName, locationName);
  const zones = leavesFromElsewhere ? zonesOfDay(values.date, context.tour) : zonesOfTour(values, context);
  return zones.some((zone) => zone !== timezone) ? [...zones, timezone] : [];
}

function arrivalZones(values: EventFormValues, { opened, tour }: FormContext): string[] {
  const [zone, savedZone] = [endZone(values), endZone(opened)];
  const isSameDestination = isSamePlace(opened.destinationName, values.destinationName);
  if (values.type === "journey_flight") {
    const isAsSaved = isSameDestination && zone === savedZone;
    if (isAsSaved && airportCodeIn(values.destinationName)) return [];
    const isKnown = isAsSaved && (opened.endLocal ?? opened.endTimezone) !== null;
    if (!isKnown && values.endLocal !== null) {
      const { leg, next } = legsAround(values.legId, tour.legs);
      return [...[leg, next].flatMap((one) => one?.timezone ?? []), zone, values.timezone];
    }
  }
  // A van whose zone is corrected most likely arrives in that zone too, but a bus across a border does not.
  const isOpen = savedZone === opened.timezone || !isSameDestination;
  return isOpen && zone !== values.timezone ? [values.timezone, zone] : [];
}

/** The zones to choose from, if the form cannot tell which one this end is in. It is not saved until one is chosen. */
export function zonesInQuestion(end: End, values: EventFormValues, context: FormContext): string[] {
  if (values.isZoneChosen[end]) return [];
  return [...new Set(end === "start" ? startZones(values, context) : arrivalZones(values, context))];
}
