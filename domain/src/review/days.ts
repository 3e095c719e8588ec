import { confirm, withEach } from "./corrections";
import { groupedBy } from "./grouped";
import { movedByDays } from "../editor/retime";
import type { LegFields } from "../inputs/leg";
import type { Draft, DraftEvent, DraftLeg } from "../schemas/import";
import { daysBetween, shiftDate } from "../time/dates";

// Corrections that are made once for many events: a day's date, a day's city, a leg.

type Span = Pick<LegFields, "startDate" | "endDate">;

function spanOfDates([first, ...others]: [string, ...string[]]): Span {
  return others.reduce(covering<Span>, { startDate: first, endDate: first });
}

export function covering<L extends Span>(leg: L, date: string): L {
  if (date < leg.startDate) return { ...leg, startDate: date };
  return date > leg.endDate ? { ...leg, endDate: date } : leg;
}

/** The same day some years on. 29 February becomes 1 March where there is none. */
export function yearsLater(date: string, years: number): string {
  return shiftDate(`${Number(date.slice(0, 4)) + years}${date.slice(4, 8)}01`, Number(date.slice(8)) - 1);
}

/** 3 April for 4 March. A date that has no such reading stays. */
export function otherOrder(date: string): string {
  const [year, month, day] = date.split("-");
  return Number(day) > 12 ? date : `${year}-${day}-${month}`;
}

/** Gives these events other dates, at the same times. A leg goes along if all its events do. */
export function withDates<D extends Draft>(draft: D, ids: string[], newDate: (date: string) => string): D {
  const [chosen, byLeg] = [new Set(ids), groupedBy(draft.events, ({ legId }) => legId)];
  const legs = draft.legs.map((leg) => {
    const own = byLeg.get(leg.id);
    if (!own?.every(({ id }) => chosen.has(id))) return leg;
    const spanWith = (dated: typeof newDate) =>
      spanOfDates([dated(own[0].date), ...own.map(({ date }) => dated(date))]);
    const [was, is] = [spanWith((date) => date), spanWith(newDate)];
    return {
      ...leg,
      startDate: shiftDate(is.startDate, Math.min(0, daysBetween(was.startDate, leg.startDate))),
      endDate: shiftDate(is.endDate, Math.max(0, daysBetween(was.endDate, leg.endDate))),
    };
  });
  const move = (event: DraftEvent) =>
    confirm(movedByDays(event, daysBetween(event.date, newDate(event.date))), "date");
  return withEach(draft, ids, move, legs);
}

/** An event took its zone from its city, so it follows that. A journey from elsewhere only ends there. */
function inCity(event: DraftEvent, oldZone: string, timezone: string): DraftEvent {
  const startsElsewhere = event.startCity !== null && event.type.startsWith("journey");
  if (event.timezone === oldZone && !startsElsewhere)
    return { ...confirm(event, "city", "timezone"), timezone };
  if ((event.endTimezone ?? event.timezone) !== oldZone) return event;
  return { ...confirm(event, "endTimezone"), endTimezone: timezone === event.timezone ? null : timezone };
}

/** Corrects or confirms a leg. */
export function withLeg<D extends Draft>(draft: D, before: DraftLeg, fields: LegFields): D {
  const ids = draft.events.filter(({ legId }) => legId === before.id).map(({ id }) => id);
  const legs = draft.legs.map((leg) =>
    leg.id === before.id ? { ...leg, ...fields, unconfirmed: false } : leg,
  );
  return withEach(draft, ids, (event) => inCity(event, before.timezone, fields.timezone), legs);
}

export function withLegCovering<D extends Draft>(draft: D, legId: string, date: string): D {
  return { ...draft, legs: draft.legs.map((leg) => (leg.id === legId ? covering(leg, date) : leg)) };
}

export const areAdjacent = (a: Span, b: Span): boolean =>
  a.startDate <= shiftDate(b.endDate, 1) && b.startDate <= shiftDate(a.endDate, 1);

/** Moves events from a city in `oldZone` to this one. They join its leg if there is one about then. */
export function withCity<D extends Draft>(
  draft: D,
  ids: string[],
  oldZone: string,
  city: LegFields & { id: string },
): D {
  const known = draft.legs.find(
    (leg) => leg.city === city.city && leg.timezone === city.timezone && areAdjacent(leg, city),
  );
  const moved = draft.events.filter(({ id }) => ids.includes(id));
  const target: DraftLeg = known
    ? { ...covering(covering(known, city.startDate), city.endDate), unconfirmed: false }
    : { ...city, unconfirmed: false, source: moved[0]?.source ?? "" };
  const isEmptied = ({ id }: DraftLeg) =>
    moved.some(({ legId }) => legId === id) &&
    draft.events.every((event) => event.legId !== id || moved.includes(event));
  const legs = [...draft.legs.filter((leg) => leg.id !== target.id && !isEmptied(leg)), target];
  const move = (event: DraftEvent): DraftEvent => {
    const staysPut = !event.type.startsWith("journey");
    return {
      ...inCity(event, staysPut ? event.timezone : oldZone, city.timezone),
      legId: target.id,
      startCity: staysPut ? null : event.startCity,
      corrected: [...(event.corrected ?? []), "legId"],
    };
  };
  return withEach(draft, ids, move, legs);
}
