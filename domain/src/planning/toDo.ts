import { whichAreNobodys } from "../crew/nobody";
import { travellersAmong } from "../crew/travellers";
import { compareEvents } from "../day/order";
import { isOver } from "../day/over";
import type { Shelf } from "../documents/shelf";
import { hasLeft, isCancelled } from "../flights/status";
import { isFlight } from "../journey/delays";
import { overlapsOf, type Transfer } from "../journey/overlaps";
import { except } from "../parties/roster";
import type { Flag, TourEvent } from "../schemas/event";
import { shiftDate } from "../time/dates";

const DAYS_AHEAD = 14;
/** Across the date line, and with one of them listed under the night before, the same moment has dates this far apart. */
const MOST_DAYS_APART = 3;

/** Something about an event that a planner has yet to settle. */
export type Gap =
  | { kind: "nobody" }
  | { kind: "overlap"; transfer: Transfer }
  /** `unnamedFiles` counts the flight's tickets that are in nobody's name, which may be these people's. */
  | { kind: "tickets"; userIds: string[]; unnamedFiles: number }
  | { kind: "unconfirmed"; fields: Flag[] };

export type ToDo = { event: TourEvent; gaps: Gap[] };

/** A flight with no ticket at all, or with a file for the whole party, leaves nobody out. */
function ticketGap({ byEvent }: Shelf, flight: TourEvent, travellerIds: string[]): Gap | null {
  const tickets = (byEvent.get(flight.id) ?? [])
    .map(({ document }) => document)
    .filter(({ kind }) => kind === "ticket");
  const valid = tickets.filter(({ formerFlightNumber }) => !formerFlightNumber);
  const holderIds = valid.flatMap(({ forUserId }) => forUserId ?? []);
  if (tickets.length === 0 || (valid.length > 0 && holderIds.length === 0)) return null;
  const userIds = except(travellerIds, holderIds);
  const unnamedFiles = valid.length - holderIds.length;
  // With so few files, the one in nobody's name is the party's, and the others are of those who were booked apart.
  const hasPartyFile = unnamedFiles > 0 && valid.length <= userIds.length;
  return userIds.length > 0 && !hasPartyFile ? { kind: "tickets", userIds, unnamedFiles } : null;
}

/** Those of these events that have a gap, in order. */
function withGaps(shelf: Shelf, some: TourEvent[]): ToDo[] {
  const { listed, farReaching, members } = shelf.itinerary;
  const dates = [...new Set(some.map(({ date }) => date))].sort();
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return [];
  const [from, to] = [shiftDate(first, -MOST_DAYS_APART), shiftDate(last, MOST_DAYS_APART)];
  const events = [
    ...farReaching.filter(
      ({ date, endLocal, flightStatus }) => date < from && (flightStatus || (endLocal ?? "") >= from),
    ),
    ...[...listed.keys()]
      .filter((date) => from <= date && date <= to)
      .flatMap((date) => listed.get(date) ?? []),
  ];
  const overlaps = new Map(
    overlapsOf({ events, members }).map((transfer) => [transfer.to.event.id, transfer]),
  );
  const isNobodys = whichAreNobodys(members);
  const travellers = travellersAmong(members);

  function gapsOf(event: TourEvent): Gap[] {
    const transfer = overlaps.get(event.id);
    const fields = event.unconfirmedFields;
    const gaps: (Gap | null)[] = [
      isNobodys(event) ? { kind: "nobody" } : null,
      transfer ? { kind: "overlap", transfer } : null,
      isFlight(event) && !hasLeft(event) ? ticketGap(shelf, event, travellers.of(event)) : null,
      fields.length > 0 ? { kind: "unconfirmed", fields } : null,
    ];
    return gaps.filter((gap) => gap !== null);
  }

  return some
    .map((event) => ({ event, gaps: gapsOf(event) }))
    .filter(({ gaps }) => gaps.length > 0)
    .sort((a, b) => compareEvents(a.event, b.event));
}

/**
 * The events that are neither over nor cancelled and have a gap, in order, each with its gravest gap first.
 * `coming` spans two weeks from today or, before the tour and in a break, from its next event.
 * `later` is the rest of the tour, and is worked out only if it is read.
 */
export function toDoOf(
  shelf: Shelf,
  today: string,
  now: number,
): { coming: ToDo[]; readonly later: ToDo[]; lastDate: string } {
  const { listed, farReaching, legs } = shelf.itinerary;
  const [surelyOver, surelyAhead] = [shiftDate(today, -MOST_DAYS_APART), shiftDate(today, MOST_DAYS_APART)];
  const isAhead = (event: TourEvent) =>
    !isCancelled(event) && (event.date > surelyAhead || !isOver(event, legs, now));
  const aheadOn = (date: string) => listed.get(date)?.filter(isAhead) ?? [];

  const dates = [...listed.keys()].filter((date) => date >= surelyOver).sort();
  const nextDate = dates.find((date) => date >= today && aheadOn(date).length > 0);
  const lastDate = shiftDate(nextDate ?? today, DAYS_AHEAD - 1);
  const stillGoing = farReaching.filter((event) => event.date < surelyOver && isAhead(event));
  let later: ToDo[] | undefined;
  return {
    coming: withGaps(shelf, [...stillGoing, ...dates.filter((date) => date <= lastDate).flatMap(aheadOn)]),
    get later() {
      return (later ??= withGaps(shelf, dates.filter((date) => date > lastDate).flatMap(aheadOn)));
    },
    lastDate,
  };
}
