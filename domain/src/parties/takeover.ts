import { followParties, isClosed } from "./moves";
import { except } from "./roster";
import { NOBODY_ID, promoterIdsOf, settlePeople } from "../crew/nobody";
import { compareText } from "../day/order";
import { lastDateOf } from "../day/over";
import { isSame } from "../edits/merge";
import type { TourDocument } from "../schemas/document";
import type { TourEvent } from "../schemas/event";
import type { TourCopy } from "../schemas/tourRead";

type Tour = Pick<TourCopy, "legs" | "parties" | "events" | "members" | "documents">;

/** One person gets the parties and events of another. */
export type Takeover = {
  /** To `replace` takes the other off them. For the `same` schedule the other stays, and one gives up one's own. */
  way: "replace" | "same";
  fromId: string;
  /** Null: nobody takes the place. */
  toId: string | null;
  /** Its first day. Null: at once, and so also for a stay or a show that has begun. */
  date: string | null;
};

/** The events that name a person, except those that are over or have left. */
export function comingEventsOf({ events, legs }: Tour, userId: string, now: number): TourEvent[] {
  return events.filter((event) => event.connectedUserIds.includes(userId) && !isClosed(event, legs, now));
}

/** Those who have left the tour and still have coming events, the one with the most first. */
export function vacanciesOf(
  { events, legs, members }: Tour,
  now: number,
): { userId: string; count: number }[] {
  const known = new Set([NOBODY_ID, ...members.map(({ userId }) => userId)]);
  const isGone = (id: string) => !known.has(id);
  const counts = new Map<string, number>();
  for (const event of events) {
    if (!event.connectedUserIds.some(isGone) || isClosed(event, legs, now)) continue;
    for (const id of event.connectedUserIds.filter(isGone)) counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  return [...counts].map(([userId, count]) => ({ userId, count })).sort((a, b) => b.count - a.count);
}

function afterTakeover(ids: string[], { way, fromId, toId }: Takeover, isTheirs: boolean): string[] {
  const leaving = way === "replace" ? fromId : !isTheirs && toId;
  const staying = leaving ? except(ids, [leaving]) : ids;
  return isTheirs && toId && !staying.includes(toId) ? [...staying, toId] : staying;
}

function personalDocuments(
  tour: Tour,
  { fromId, date }: Takeover,
  now: number,
  today: string,
): TourDocument[] {
  const events = new Map(tour.events.map((event) => [event.id, event]));
  const promoterIds = promoterIdsOf(tour.members);
  const isTheirs = ({ forUserId, kind, eventId }: TourDocument) => {
    if (forUserId || kind !== "ticket") return forUserId === fromId;
    // Nobody names the holder of a ticket for a journey that one person makes alone.
    return isSame(except(events.get(eventId ?? "")?.connectedUserIds ?? [], promoterIds), [fromId]);
  };
  const isStillNeeded = (document: TourDocument) => {
    const event = events.get(document.eventId ?? "");
    if (!event) return document.date >= (date ?? today);
    return !event.cancelled && !isClosed(event, tour.legs, now) && event.date >= (date ?? "");
  };
  return tour.documents
    .filter((document) => isTheirs(document) && isStillNeeded(document))
    .sort((a, b) => compareText(a.date, b.date));
}

/**
 * The edits of a takeover, and what it comes to. The parties change first and take their events along, so an event
 * needs an edit only where that is not enough, or too much: before the first day, or where there was an exception.
 */
export function planTakeover(tour: Tour, takeover: Takeover, { now, today }: { now: number; today: string }) {
  const { fromId, toId, date } = takeover;
  const theirParties = tour.parties.filter(({ userIds }) => userIds.includes(fromId));
  const hasLeft = !tour.members.some(({ userId }) => userId === fromId);
  const promoterIds = promoterIdsOf(tour.members);

  function peopleFor(event: TourEvent): string[] {
    const { connectedUserIds: before, partyIds } = event;
    // An event that was planned for their party after they left never had them on it.
    const isTheirs =
      before.includes(fromId) || (hasLeft && theirParties.some(({ id }) => partyIds.includes(id)));
    const after = afterTakeover(before, takeover, isTheirs);
    if (isSame(after, before) || isClosed(event, tour.legs, now)) return before;
    if (!date || event.date >= date) return settlePeople({ before, after, partyIds }, promoterIds);
    // Each of the two sleeps there on some nights.
    const isSharedStay = event.type === "hotel_checkin" && lastDateOf(event, tour.legs) > date;
    return isSharedStay
      ? settlePeople({ before, after: [...new Set([...before, ...after])] }, promoterIds)
      : before;
  }

  const parties = tour.parties.map((before) => {
    const after = {
      ...before,
      userIds: afterTakeover(before.userIds, takeover, theirParties.includes(before)),
    };
    return { kind: "party" as const, id: before.id, before, after };
  });
  const followed = followParties({ ...tour, parties: parties.map(({ after }) => after) }, tour.parties, now);
  const counts = { gained: 0, lost: 0 };
  const events = tour.events.flatMap((event, index) => {
    const connectedUserIds = peopleFor(event);
    const [was, is] = [event.connectedUserIds, connectedUserIds].map((ids) => ids.includes(toId ?? fromId));
    if (was !== is) counts[is ? "gained" : "lost"]++;
    const before = followed[index] ?? event;
    if (isSame(before.connectedUserIds, connectedUserIds)) return [];
    return { kind: "event" as const, id: event.id, before, after: { ...before, connectedUserIds } };
  });

  return {
    revisions: [...parties.filter(({ before, after }) => !isSame(before.userIds, after.userIds)), ...events],
    /** The events that the one who takes over gains and loses. With nobody taking over, those that are given up. */
    ...counts,
    parties: theirParties,
    /** They are in the other's name, and stay theirs. */
    tickets: personalDocuments(tour, takeover, now, today),
  };
}
