import { isUnseen } from "./feed";
import { may } from "../access/permissions";
import { FIELDS_HIDDEN_FROM_PROMOTERS } from "../access/visibility";
import { promoterIdsOf } from "../crew/nobody";
import { onceEach } from "../onceEach";
import { except } from "../parties/roster";
import type { ChangeEntry } from "../schemas/change";
import type { Member } from "../schemas/member";
import type { TourCopy } from "../schemas/tourRead";
import { indexById } from "../tours/indexById";

type Person = Pick<Member, "userId" | "role">;
type Audience = (person: Person) => boolean;

export type Concern = {
  /** Those in whose day an event with these people is. */
  whoIsOn: (userIds: string[]) => Audience;
  /** Those who were on an entry's event before or after its save, and can read it. For a ticket, its holder. */
  whomItConcerns: (entry: ChangeEntry) => Audience;
};

export const listOf = (value: string | null): string[] => JSON.parse(value ?? "[]");

/** Every entry that a device has, newest first. */
export const heldEntries = (copy: Pick<TourCopy, "changes" | "earlierChanges">): ChangeEntry[] => [
  ...copy.changes,
  ...copy.earlierChanges,
];

/** The people that an entry replaced, or that its event had when it was deleted. */
function peopleBefore({ field, oldValue, alsoReplaced }: ChangeEntry): string[] | undefined {
  return field === "connectedUserIds" ? listOf(oldValue) : alsoReplaced?.connectedUserIds;
}

/** An entry keeps the id that stood for someone while they were only invited. This gives their own in its place. */
export function withOwnIds(members: Member[]): (userIds: string[]) => string[] {
  const ownIds = new Map(members.flatMap(({ userId, formerIds }) => formerIds.map((id) => [id, userId])));
  return (userIds) => userIds.map((id) => ownIds.get(id) ?? id);
}

function workOut(copy: TourCopy): Concern {
  const { events, members, documents } = copy;
  const toOwnIds = withOwnIds(members);
  const promoters = new Set(promoterIdsOf(members));
  const earlier = new Map<string | null, { until: string; people: string[] }[]>();
  for (const entry of heldEntries(copy)) {
    const people = peopleBefore(entry);
    if (people)
      earlier.set(entry.eventId, [{ until: entry.changedAt, people }, ...(earlier.get(entry.eventId) ?? [])]);
  }

  function whoIsOn(userIds: string[]): Audience {
    const ids = toOwnIds(userIds);
    const [named, isEveryones] = [new Set(ids), ids.every((id) => promoters.has(id))];
    return ({ userId, role }) => named.has(userId) || (isEveryones && role !== "promoter");
  }

  function whoMoved({ oldValue, newValue }: ChangeEntry): string[] {
    const [before, after] = [toOwnIds(listOf(oldValue)), toOwnIds(listOf(newValue))];
    return [...except(before, after), ...except(after, before)];
  }

  function whomItConcerns(entry: ChangeEntry): Audience {
    const { eventId, documentId, field, changedAt } = entry;
    const versions = earlier.get(eventId) ?? [];
    const now = indexById(events).get(eventId ?? "")?.connectedUserIds;
    const after = versions.find(({ until }) => until > changedAt)?.people ?? now;
    const before = peopleBefore(entry) ?? versions.find(({ until }) => until === changedAt)?.people;
    const isOn = whoIsOn(after ?? before ?? []);
    const wasOn = before ? whoIsOn(before) : isOn;
    const moved = field === "connectedUserIds" ? whoMoved(entry) : null;
    // A promoter who comes or goes changes nobody else's day.
    const onlyFor = moved?.every((id) => promoters.has(id)) ? moved : null;
    const file = documentId ? indexById(documents).get(documentId) : undefined;

    function mayRead(promoter: Person): boolean {
      if (!now) return field === "event" && entry.newValue === null;
      if (!now.includes(promoter.userId) || !isOn(promoter)) return false;
      if (documentId) return file?.eventId === eventId;
      return !FIELDS_HIDDEN_FROM_PROMOTERS.includes(field) || !wasOn(promoter);
    }
    return (person) =>
      (!onlyFor || onlyFor.includes(person.userId)) &&
      (file?.forUserId ? file.forUserId === person.userId : isOn(person) || wasOn(person)) &&
      (person.role !== "promoter" || mayRead(person));
  }

  return { whoIsOn, whomItConcerns };
}

export const concernIn = onceEach(workOut);

/** A promoter is sent no entries but their own. */
export function concernsMe(entry: ChangeEntry, copy: TourCopy, userId: string): boolean {
  const { role } = copy.tour;
  return !may(role, "seeEverything") || concernIn(copy).whomItConcerns(entry)({ userId, role });
}

export function hasNewsForMe(copy: TourCopy, userId: string): boolean {
  const me = copy.unseenChanges > 0 && copy.members.find((member) => member.userId === userId);
  return !!me && heldEntries(copy).some((entry) => isUnseen(entry, me) && concernsMe(entry, copy, userId));
}
