import { isWithinLeg, type PlannedLeg } from "../editor/plan";
import { fitsItsDay, lengthOf, movedByDays, shiftLocal, type Times } from "../editor/retime";
import type { EventFields } from "../inputs/event";
import { dateOf, DAY, MINUTE, shiftDate } from "../time/dates";
import { endZone, startInstant } from "../time/eventTimes";
import { toInstant, toLocal } from "../time/zones";

type Movable = Times & Pick<EventFields, "type">;
export type MovedTimes = Pick<Times, "date" | "startLocal" | "endLocal">;

/** A change of the clocks made a move give another time than was `meant`, because they skip or repeat that one. */
export type Detour = {
  field: "startLocal" | "endLocal";
  cause: "skipped" | "repeated";
  meant: string;
  given: string;
  zone: string;
};

/** Whoever offers `set` has to tell of the detours. */
export type Move = { set: MovedTimes; detours: Detour[] };

type Landing = Omit<Detour, "field" | "cause"> & { cause: Detour["cause"] | null };

/**
 * A time that the clocks repeat means the first of the two, so nothing can be planned for the second. What would
 * land there goes on in its direction to the edge of that hour, and so never jumps back past what came before it.
 */
export function landingAt(instant: number, zone: string, direction = 1): Landing {
  const meant = toLocal(instant, zone);
  if (instant - toInstant(meant, zone) < MINUTE) return { cause: null, meant, given: meant, zone };
  return { ...landingAt(instant + direction * MINUTE, zone, direction), cause: "repeated", meant };
}

/** A time that the clocks skip moves forward with them. */
function landingOnTheClock(meant: string, zone: string): Landing {
  const given = toLocal(toInstant(meant, zone), zone);
  return { cause: given === meant ? null : "skipped", meant, given, zone };
}

/** An event keeps its length. A stay keeps its nights and its check-out time, which the hotel sets. */
function landingOfEnd(event: Movable, startLocal: string | null, days: number): Landing | null {
  if (event.endLocal === null) return null;
  const zone = endZone(event);
  const atSameTime = landingOnTheClock(shiftLocal(event.endLocal, days), zone);
  const [start, length] = [startInstant({ ...event, startLocal }), lengthOf(event)];
  if (start === null || length === null) return atSameTime;
  const keepsCheckOut = event.type === "hotel_checkin" && toInstant(atSameTime.given, zone) > start;
  return keepsCheckOut ? atSameTime : landingAt(start + length, zone);
}

function moveTo(event: Movable, date: string, start: Landing | null, days: number): Move {
  const startLocal = start && start.given;
  const end = landingOfEnd(event, startLocal, days);
  const detourOf = (field: Detour["field"], landing: Landing | null): Detour[] =>
    landing?.cause ? [{ ...landing, cause: landing.cause, field }] : [];
  return {
    set: { date, startLocal, endLocal: end && end.given },
    detours: [...detourOf("startLocal", start), ...detourOf("endLocal", end)],
  };
}

/**
 * Later by so much time that really passes, whatever the clocks do meanwhile. It is listed `days` later where that
 * day can list it, so a bus that slips past midnight stays on its night.
 */
export function moveByTime(event: Movable, shift: number, days = Math.round(shift / DAY)): Move {
  const instant = startInstant(event);
  const date = shiftDate(event.date, days);
  if (instant === null) return moveTo(event, date, null, days);
  const start = landingAt(instant + shift, event.timezone, shift < 0 ? -1 : 1);
  return moveTo(
    event,
    fitsItsDay({ date, startLocal: start.given }) ? date : dateOf(start.given),
    start,
    days,
  );
}

/** At the same time on the clock, so many days later. */
export function moveToAnotherDay(event: Movable, days: number): Move {
  const { date, startLocal } = movedByDays(event, days);
  return moveTo(
    event,
    date,
    startLocal === null ? null : landingOnTheClock(startLocal, event.timezone),
    days,
  );
}

/** A move keeps an event's leg and zone, which are likely wrong on a day that is not that leg's. */
export function isOutsideItsLeg(event: Pick<EventFields, "date" | "legId">, legs: PlannedLeg[]): boolean {
  return !legs.some((leg) => leg.id === event.legId && isWithinLeg(event.date, leg));
}
