import { presentIdOf, restorableOf, type Workspace } from "./workspace";
import { promoterIdsOf } from "../crew/nobody";
import { peopleById, type PeopledEdit } from "../edits/connections";
import { mergeList, type Stamp, type Stamped, stampOf, type Stamps } from "../edits/merge";
import { followMoves, type Moves, whoMoved } from "../parties/moves";
import { type Attendance, except, peopleIn, withParties } from "../parties/roster";
import { Refusal } from "../refusal";
import type { TourEvent } from "../schemas/event";
import type { Party } from "../schemas/party";

const EVERYONE: Attendance = { partyIds: [], connectedUserIds: [] };

export function rosterIn({ records, people }: Workspace) {
  return {
    parties: records.parties.values().map(({ record }) => record),
    legs: records.legs.values().map(({ record }) => record),
    members: people,
  };
}

const existing = ({ records }: Workspace, partyIds: string[]) =>
  partyIds.filter((id) => records.parties.get(id));

/** An edit may have waited while a party that it names was deleted, which keeps that party's people on the event. */
function deletedAmong(space: Workspace, partyIds: string[]): Party[] {
  return except(partyIds, existing(space, partyIds)).flatMap((id) => {
    const kept = restorableOf(space, "parties", id);
    if (!kept && !space.deletedIds.has(id)) throw new Refusal("unknown_party", { field: "partyIds" });
    return kept?.record ?? [];
  });
}

function movesOf(
  space: Workspace,
  partyIds: string[],
  counts: (move: Stamp, userId: string) => boolean,
): Moves {
  const moves: Moves = new Map();
  for (const party of partyIds.flatMap((id) => space.records.parties.get(id) ?? [])) {
    const moved = whoMoved(party, counts);
    if (moved.length === 0) continue;
    const byId = peopleById(space.people);
    moves.set(
      party.record.id,
      moved.map((id) => byId.get(id)?.userId ?? id),
    );
  }
  return moves;
}

/** Those who joined or left these parties unknown to an edit's author. Without a `cursor`, its age has to tell. */
function movedUnseen(space: Workspace, partyIds: string[], edit: PeopledEdit): string[] {
  if (!edit.cursor && !edit.ageMs) return [];
  const { readUpTo, madeAt, sessionId } = stampOf(space.arrival, edit);
  const wasOwn = (move: Stamp) => move.sessionId === sessionId && move.madeAt <= madeAt;
  const isUnseen = (move: Stamp) =>
    (move.writtenAt ?? 0) > (edit.cursor ? readUpTo : madeAt) && !wasOwn(move);
  return [...movesOf(space, partyIds, isUnseen).values()].flat();
}

/** Who was on an event as an edit's author saw it, and the parties that they want on it. */
function intentOf(space: Workspace, present: Attendance, { set, base }: PeopledEdit) {
  const renamed = (ids: string[]) => ids.map((id) => presentIdOf(space, id));
  const seen = {
    partyIds: renamed(base?.partyIds ?? present.partyIds),
    connectedUserIds: base?.connectedUserIds ?? present.connectedUserIds,
  };
  const hasTraveller = (ids: string[]) => except(ids, promoterIdsOf(space.people)).length > 0;
  const picksEveryone =
    set.connectedUserIds && hasTraveller(seen.connectedUserIds) && !hasTraveller(set.connectedUserIds);
  return { seen, wanted: renamed(set.partyIds ?? (picksEveryone ? [] : seen.partyIds)) };
}

/**
 * Restates an edit of an event's parties or people as the plain additions and removals that it means today:
 * whoever is in the parties when it arrives, apart from those whom its author ticked or unticked.
 */
export function withPartyPeople(
  space: Workspace,
  current: Stamped<TourEvent> | null,
  edit: PeopledEdit,
): PeopledEdit {
  const { set } = edit;
  const present = current?.record ?? EVERYONE;
  const meetsParty =
    set.partyIds?.length || (present.partyIds.length > 0 && (set.partyIds || set.connectedUserIds));
  if (!meetsParty) return edit;

  const { seen, wanted } = intentOf(space, present, current ? edit : { ...edit, base: null });
  const { parties, members } = rosterIn(space);
  const roster = { parties: [...parties, ...deletedAmong(space, wanted)], members };
  const { list: partyIds } = mergeList("partyIds", {
    current: present.partyIds,
    seen: seen.partyIds,
    proposed: wanted,
    stamps: current?.stamps ?? {},
    stamp: stampOf(space.arrival, edit),
  });

  // The author's exceptions are where their list differs from the parties, apart from people who moved unknown to them.
  const plain = withParties(seen, wanted, roster).connectedUserIds;
  const meant = set.connectedUserIds ?? plain;
  const moved = movedUnseen(space, partyIds, edit);
  const haveLeft = except(moved, peopleIn(partyIds, parties));
  // An added party of which the list names nobody is put on whole.
  const unlisted = except(wanted, seen.partyIds)
    .map((id) => peopleIn([id], roster.parties))
    .flatMap((people) => ([...people, ...haveLeft].some((id) => meant.includes(id)) ? [] : people));
  const added = except(meant, [...plain, ...haveLeft]);
  const removed = except(plain, [...meant, ...except(moved, haveLeft), ...unlisted]);

  const carried = withParties(present, partyIds, roster).connectedUserIds;
  return {
    ...edit,
    set: {
      ...set,
      partyIds: existing(space, wanted),
      connectedUserIds: [...except(carried, removed), ...added],
    },
    base: {
      ...edit.base,
      partyIds: seen.partyIds,
      connectedUserIds: [...except(present.connectedUserIds, added), ...removed],
    },
    meant,
    promoterIds: promoterIdsOf(members),
  };
}

/**
 * Applies the party moves that an event has missed `since` a moment, because it was deleted, was over or had left.
 * Someone whom its `stamps` show to have been put on or taken off by hand after their move stays that way.
 */
export function catchUpWithParties(
  space: Workspace,
  event: TourEvent,
  since: number,
  stamps: Stamps = {},
): TourEvent {
  if (event.partyIds.length === 0) return event;
  const partyIds = existing(
    space,
    event.partyIds.map((id) => presentIdOf(space, id)),
  );
  const isNews = ({ writtenAt = 0 }: Stamp, userId: string) =>
    writtenAt > Math.max(since, stamps[`connectedUserIds:${userId}`]?.writtenAt ?? 0);
  const moves = movesOf(space, partyIds, isNews);
  return followMoves({ ...event, partyIds }, moves, rosterIn(space), space.arrival.arrivedAt);
}
