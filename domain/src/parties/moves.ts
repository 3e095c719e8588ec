import { except, peopleIn, regroup, type Roster } from "./roster";
import { overAt } from "../day/over";
import { LATE_GRACE } from "../day/today";
import { isSame, type Stamp, type Stamped } from "../edits/merge";
import { hasLeft, lastKnownStart, unsettledUntil } from "../flights/status";
import { isJourney, type TourEvent } from "../schemas/event";
import type { Leg } from "../schemas/leg";
import type { Party } from "../schemas/party";

// A move is one person joining or leaving one party. The party's stamps date each person's last.

const MOVED = "moved:";

/** By a party's id, the people who have joined or left it. */
export type Moves = Map<string, string[]>;

export const movedBetween = (before: string[], after: string[]) => [
  ...except(after, before),
  ...except(before, after),
];

export function withMembers(
  { record, stamps }: Stamped<Party>,
  userIds: string[],
  stamp: Stamp,
): Stamped<Party> {
  const dated = movedBetween(record.userIds, userIds).map((id) => [`${MOVED}${id}`, stamp]);
  return { record: { ...record, userIds }, stamps: { ...stamps, ...Object.fromEntries(dated) } };
}

/** Those whose last move into or out of a party `counts`. */
export function whoMoved(
  { stamps }: Stamped<Party>,
  counts: (move: Stamp, userId: string) => boolean,
): string[] {
  return Object.entries(stamps).flatMap(([key, move]) => {
    const userId = key.slice(MOVED.length);
    return key.startsWith(MOVED) && counts(move, userId) ? userId : [];
  });
}

/**
 * When an event stops following its parties: once it is over or, if it is a journey, has left.
 * A journey gets some grace after its time, since a van may still be waiting, or a delay not yet be reported.
 */
export function closesAt(event: TourEvent, legs: Leg[]): number {
  if (!isJourney(event.type)) return overAt(event, legs);
  if (hasLeft(event)) return -Infinity;
  return Math.min(overAt(event, legs), Math.max(lastKnownStart(event) + LATE_GRACE, unsettledUntil(event)));
}

export const isClosed = (event: TourEvent, legs: Leg[], now: number) => closesAt(event, legs) <= now;

/** An event after moves that `tour.parties` already shows. One that is closed, or not concerned, is returned as it is. */
export function followMoves(
  event: TourEvent,
  moves: Moves,
  tour: Roster & { legs: Leg[] },
  now: number,
): TourEvent {
  if (!event.partyIds.some((id) => moves.get(id)?.length) || isClosed(event, tour.legs, now)) return event;
  const change = { coming: [] as string[], going: [] as string[] };
  for (const id of event.partyIds) {
    const moved = moves.get(id) ?? [];
    const left = except(moved, peopleIn([id], tour.parties));
    change.going.push(...left);
    change.coming.push(...except(moved, left));
  }
  const connectedUserIds = regroup(event, change, tour);
  return isSame(connectedUserIds, event.connectedUserIds) ? event : { ...event, connectedUserIds };
}

/** A tour's events, once they have followed its parties from how those were `before`. */
export function followParties(
  tour: Roster & { legs: Leg[]; events: TourEvent[] },
  before: Party[],
  now: number,
): TourEvent[] {
  const moves = new Map(
    tour.parties.map(({ id, userIds }) => [id, movedBetween(peopleIn([id], before), userIds)]),
  );
  return tour.events.map((event) => followMoves(event, moves, tour, now));
}
