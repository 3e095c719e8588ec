import type { PlannedSave, Proposal } from "./plannedSave";
import { type Travellers, travellersAmong } from "../crew/travellers";
import { isStay } from "../day/itinerary";
import { inTimeOrder, type Timed } from "../day/order";
import { shiftsBetween } from "../editor/retime";
import { isFlight, MEETS_WITHIN } from "../journey/delays";
import { leadUpTo, LONGEST_WAIT } from "../moves/leadUp";
import { moveByTime } from "../moves/move";
import { isJourney, type TourEvent } from "../schemas/event";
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
export function restOfDay(
  { copy, events: [revision], isSelection }: PlannedSave,
  now: number,
): RestOfDay | null {
  const present = copy.events.find(({ id }) => id === revision?.id);
  if (!revision?.before || !present || isSelection) return null;
  const { id, before, after } = revision;
  const shifts = shiftsBetween(before, after);
  // Another zone corrects a mistake, and moves nothing.
  if (shifts.startLocal === 0 || before.timezone !== after.timezone) return null;

  const isNear = (date: string) => Math.abs(daysBetween(before.date, date)) <= 3;
  // What was cancelled in one save with it is booked again with it.
  const isOn = ({ cancelled, updatedAt }: TourEvent) =>
    !cancelled || (present.cancelled && updatedAt === present.updatedAt);
  const others = copy.events.filter((event) => event !== present && isOn(event) && isNear(event.date));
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
  const isLong = Math.abs(shifts.startLocal) > LONGEST_WAIT;
  // Whoever sets off at the old time misses an earlier journey. A long wait is only for those who are there already.
  const haveSetOff =
    days === 0 && earlier.some(({ event, start }) => start <= now && event.date === after.date);
  const takesLeadUp = (travels && shifts.startLocal < 0) || (isLong && !haveSetOff);
  if (later.length === 0 && !(earlier.length > 0 && (takesLeadUp || isFlight(moved.event)))) return null;

  // What follows a journey waits for its arrival, which a rebooking may move further than its departure.
  const follows = travels && shifts.endLocal !== 0 ? "endLocal" : "startLocal";
  const isWholeDays = days !== 0 && timeOf(before[follows] ?? "") === timeOf(after[follows] ?? "");
  const held = heldByFlights(moved, later, inOrder, travellers);
  function goesAlong(timed: Timed): boolean {
    if (isFlight(timed.event) || isStay(timed.event) || held.has(timed)) return false;
    const shared = travellers.sharedBy(timed.event, after).length;
    // The others may wait an hour for a party, but their dinner does not go to dawn because its flight was rebooked.
    return shared > 0 && !(travels && isLong && shared < travellers.of(timed.event).length);
  }
  const propose = ({ event }: Timed, shift: number, isTickedAtFirst: boolean): Proposal => {
    // Before a flight rebooked for the next morning, a 05:00 lobby call is on that day and not on the night before.
    const toItsDay = isLong && shift > 0 ? Math.max(days, daysBetween(event.date, after.date)) : days;
    const move = moveByTime(event, shift, toItsDay > 0 ? toItsDay : undefined);
    const set = event.cancelled ? { ...move.set, cancelled: false } : move.set;
    return { id: event.id, event, ...move, set, isTickedAtFirst };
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
