import { may, type Viewer } from "./permissions";
import { promoterIdsOf } from "../crew/nobody";
import { entryNamesOf, fieldsWhere } from "../events/fields";
import type { ChangedField, ChangeEntry } from "../schemas/change";
import type { TourDocument } from "../schemas/document";
import type { TourEvent } from "../schemas/event";
import type { Member, Role } from "../schemas/member";
import type { Party } from "../schemas/party";

type Connected = Pick<TourEvent, "connectedUserIds">;

export function maySeeEvent(viewer: Viewer, event: Connected): boolean {
  return may(viewer.role, "seeEverything") || event.connectedUserIds.includes(viewer.userId);
}

export function visibleLegs<L extends { id: string }>(
  viewer: Viewer,
  legs: L[],
  visibleEvents: Pick<TourEvent, "legId">[],
): L[] {
  if (may(viewer.role, "seeEverything")) return legs;
  const legIds = new Set(visibleEvents.map((event) => event.legId));
  return legs.filter((leg) => legIds.has(leg.id));
}

/** Promoters learn what the parties on their events are called, but not who is in them. */
export function visibleParties(
  viewer: Viewer,
  parties: Party[],
  visibleEvents: Pick<TourEvent, "partyIds">[],
): Party[] {
  if (may(viewer.role, "seeEverything")) return parties;
  const partyIds = new Set(visibleEvents.flatMap((event) => event.partyIds));
  return parties.filter(({ id }) => partyIds.has(id)).map((party) => ({ ...party, userIds: [] }));
}

export function maySeeDocument(
  viewer: Viewer,
  { eventId }: Pick<TourDocument, "eventId">,
  connectedEventIds: { has(id: string): boolean },
): boolean {
  return may(viewer.role, "seeEverything") || (eventId !== null && connectedEventIds.has(eventId));
}

export const FIELDS_HIDDEN_FROM_PROMOTERS: ChangedField[] = entryNamesOf(
  fieldsWhere("entryIsInternal", true),
);

/**
 * `connectedAt` maps each of the viewer's events to the tour's cursor when they were connected to it or, for a
 * deleted one, when it was deleted. Of that save a promoter gets one line, since the rest may hold what was taken
 * out for their sake. A file's entries are theirs only while it is attached: see `isOfPresentDocument`.
 */
export function maySeeEntry(
  viewer: Viewer,
  entry: Pick<ChangeEntry, "eventId" | "field" | "changedAt" | "oldValue" | "newValue">,
  connectedAt: ReadonlyMap<string, string>,
): boolean {
  if (may(viewer.role, "seeEverything")) return true;
  const { eventId, field, changedAt, oldValue, newValue } = entry;
  const since = eventId === null ? undefined : connectedAt.get(eventId);
  if (since === undefined || changedAt < since) return false;
  if (changedAt > since) return !FIELDS_HIDDEN_FROM_PROMOTERS.includes(field);
  const names = (people: string | null) => people?.includes(viewer.userId) ?? false;
  return field === "event" || (field === "connectedUserIds" && names(newValue) && !names(oldValue));
}

/** False for the entry of a file that has since been deleted, or moved off the entry's event. */
export function isOfPresentDocument(
  { documentId, eventId }: Pick<ChangeEntry, "documentId" | "eventId">,
  documents: Pick<TourDocument, "id" | "eventId">[],
): boolean {
  return !documentId || documents.some((file) => file.id === documentId && file.eventId === eventId);
}

/** To a promoter, being connected to an event is its being added. Of a deleted one they keep the title and day. */
export function asToldToPromoter(entry: ChangeEntry): ChangeEntry {
  if (entry.field === "event") return { ...entry, alsoReplaced: null };
  if (entry.field === "connectedUserIds")
    return { ...entry, field: "event", oldValue: null, newValue: entry.eventTitle, alsoReplaced: null };
  // The save's legs and parties tell of the rest of the tour.
  const { legs, parties, ...ofEvent } = entry.alsoReplaced ?? {};
  return legs ? { ...entry, alsoReplaced: Object.keys(ofEvent).length > 0 ? ofEvent : null } : entry;
}

/** A member without what the viewer may not know of them. */
export function memberAsSeenBy(viewer: Viewer, member: Member): Member {
  const seesAll = may(viewer.role, "seeEverything");
  const isSelf = member.userId === viewer.userId;
  return {
    ...member,
    email: seesAll ? member.email : null,
    phone: seesAll || isSelf || may(member.role, "plan") ? member.phone : null,
    ticketName: isSelf || may(viewer.role, "plan") ? member.ticketName : null,
    formerIds: seesAll ? member.formerIds : [],
    ...(!isSelf && !may(viewer.role, "seeWhoHasSeen") && { seenAt: null, seenEvents: null }),
  };
}

export function visibleMembers(viewer: Viewer, members: Member[], visibleEvents: Connected[]): Member[] {
  const seesAll = may(viewer.role, "seeEverything");
  const colleagues = new Set(seesAll ? [] : visibleEvents.flatMap((event) => event.connectedUserIds));
  const isSelf = (member: Member) => member.userId === viewer.userId;
  return members
    .filter((member) => member.status !== "removed")
    .filter(
      (member) => seesAll || isSelf(member) || may(member.role, "plan") || colleagues.has(member.userId),
    )
    .map((member) => memberAsSeenBy(viewer, member));
}

/**
 * A connection means "travels" for crew and "may see" for a promoter, so it cannot carry over between the two.
 * `to` is null for someone who leaves.
 */
export function losesConnections(from: Role, to: Role | null): boolean {
  return (from === "promoter") !== (to === "promoter");
}

/** An event is mine when I am connected to it, or when nobody but promoters is. */
export function whichAreMine(
  userId: string,
  members: Pick<Member, "userId" | "role">[],
): (event: Connected) => boolean {
  const promoters = new Set(promoterIdsOf(members));
  return ({ connectedUserIds }) =>
    connectedUserIds.includes(userId) || connectedUserIds.every((id) => promoters.has(id));
}
