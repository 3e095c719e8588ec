import type { PlannedSave, Proposal } from "./plannedSave";
import { type Travellers, travellersAmong } from "../crew/travellers";
import { isStay } from "../day/itinerary";
import { inTimeOrder, type Timed } from "../day/order";
import { shiftsBetween } from "../editor/retime";
import { isFlight, MEETS_WITHIN } from "../journey/delays";
import { leadUpTo, LONGEST_WAIT } from "../moves/leadUp";
import { moveByTime } from "../moves/move";
import { isJourney } from "../schemas/event";
import { DAY, daysBetween, timeOf } from "../time/dates";

type RestOfDay = {
  /** How far the later events would move, as a person says it: a day, also if that night has 23 hours. */
  shift: number;
  /** The event's own end, if only its start was changed. */
  end: Proposal[];
  later: Proposal[];
  /** The calls and rides that lead up to it. */
  earlier: Proposal[];
};

/** A later flight leaves when it leaves. So its ride to the airport stays too, and all that its people do after it. */
function heldByFlights(moved: Timed, later: Timed[], inOrder: Timed[], travellers: Travellers): Set<Timed> {
  const flights = inOrder.filter((timed) => isFlight(timed.event) && timed.start > moved.start);
  return new Set(
    flights.flatMap((flight) => {
      const leadUp = leadUpTo(flight, inOrder, travellers);
      const beyond = later.filter(({ event, start }) => {
        const people = travellers.sharedBy(event, moved.event);
        const flying = travellers.sharedBy({ connectedUserIds: people }, flight.event);
        return start > flight.start && flying.length === people.length;
      });
      return [...(leadUp.includes(moved) ? [] : leadUp), ...beyond];
    }),
  );
}

/** What else could move, when a save gives one event a new start. Each keeps its distance from that event. */
export function restOfDay({ copy, events: [revision], isSelection }: PlannedSave): RestOfDay | null {
  const present = copy.events.find(({ id }) => id === revision?.id);
  if (!revision?.before || !present || isSelection) return null;
  const { id, before, after } = revision;
  const shifts = shiftsBetween(before, after);
  // Another zone corrects a mistake, and moves nothing.
  if (shifts.startLocal === 0 || before.timezone !== after.timezone) return null;

  const isNear = (date: string) => Math.abs(daysBetween(before.date, date)) <= 3;
  const others = copy.events.filter((event) => event !== present && !event.cancelled && isNear(event.date));
  const inOrder = inTimeOrder([{ ...present, ...before }, ...others]);
  const moved = inOrder.find(({ event }) => event.id === id);
  if (!moved) return null;

  const travellers = travellersAmong(copy.members);
  const travels = isJourney(after.type);
  const arrival = travels ? moved.end : null;
  const meetsIt = (start: number) => arrival !== null && arrival <= start && start <= arrival + MEETS_WITHIN;
  const later = inOrder.filter(
    (timed) =>
      timed !== moved &&
      timed.start >= moved.start &&
      (timed.event.date === before.date || meetsIt(timed.start)),
  );
  const earlier = leadUpTo(moved, inOrder, travellers);
  const days = daysBetween(before.date, after.date);
  // Whoever sets off at the old time can sit out a delay, but misses an earlier journey, or comes on the wrong day.
  const takesLeadUp =
    (travels && shifts.startLocal < 0) || (days !== 0 && Math.abs(shifts.startLocal) > LONGEST_WAIT);
  if (later.length === 0 && !(earlier.length > 0 && (takesLeadUp || isFlight(moved.event)))) return null;

  // What follows a journey waits for its arrival, which a rebooking may move further than its departure.
  const follows = travels && shifts.endLocal !== 0 ? "endLocal" : "startLocal";
  const isWholeDays = days !== 0 && timeOf(before[follows] ?? "") === timeOf(after[follows] ?? "");
  const held = heldByFlights(moved, later, inOrder, travellers);
  const goesAlong = (timed: Timed) =>
    !isFlight(timed.event) &&
    !isStay(timed.event) &&
    !held.has(timed) &&
    travellers.sharedBy(timed.event, after).length > 0;
  const propose = ({ event }: Timed, shift: number, isTickedAtFirst: boolean): Proposal => {
    // Before a flight rebooked for the next morning, a 05:00 lobby call is on that day and not on the night before.
    const move = moveByTime(event, shift, days > 0 ? days : undefined);
    return { id: event.id, event, ...move, isTickedAtFirst };
  };
  const {
    set: { endLocal },
    detours,
  } = moveByTime(before, shifts.startLocal);
  const keepsOldEnd = endLocal !== null && after.endLocal === before.endLocal && !isStay(moved.event);
  return {
    shift: isWholeDays ? Math.round(shifts[follows] / DAY) * DAY : shifts[follows],
    end: keepsOldEnd ? [{ id, event: after, set: { endLocal }, detours, isTickedAtFirst: true }] : [],
    later: later.map((timed) => propose(timed, shifts[follows], goesAlong(timed))),
    earlier: earlier.map((timed) => propose(timed, shifts.startLocal, takesLeadUp)),
  };
}
