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

/**
 * The events that are neither over nor cancelled and have a gap, in order, each with its gravest gap first.
 * `coming` spans two weeks from today or, before the tour and in a break, from its next event.
 */
export function toDoOf(
  shelf: Shelf,
  today: string,
  now: number,
): { coming: ToDo[]; later: ToDo[]; lastDate: string } {
  const { itinerary } = shelf;
  const { events, farReaching, legs, members } = itinerary;
  const isNobodys = whichAreNobodys(members);
  const travellers = travellersAmong(members);
  const overlaps = new Map(overlapsOf(itinerary).map((transfer) => [transfer.to.event.id, transfer]));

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

  // No zone is two days from another, so events further off need no look at the clock.
  const [surelyOver, surelyAhead] = [shiftDate(today, -3), shiftDate(today, 2)];
  const mayLast = new Set(farReaching);
  function isAhead(event: TourEvent): boolean {
    if (event.date > surelyAhead) return true;
    return (event.date >= surelyOver || mayLast.has(event)) && !isOver(event, legs, now);
  }

  const all: ToDo[] = [];
  let nextDate: string | undefined;
  for (const event of events) {
    if (isCancelled(event) || !isAhead(event)) continue;
    if (event.date >= today && (!nextDate || event.date < nextDate)) nextDate = event.date;
    const gaps = gapsOf(event);
    if (gaps.length > 0) all.push({ event, gaps });
  }
  all.sort((a, b) => compareEvents(a.event, b.event));
  const lastDate = shiftDate(nextDate ?? today, DAYS_AHEAD - 1);
  return {
    coming: all.filter(({ event }) => event.date <= lastDate),
    later: all.filter(({ event }) => event.date > lastDate),
    lastDate,
  };
}
