import type { TourEvent } from "../schemas/event";
import type { Member } from "../schemas/member";

type Person = Pick<Member, "userId" | "role">;
type PeopleChange = { before: string[]; after: string[]; meant?: string[]; partyIds?: string[] };

/** An event without travellers is everyone's, so one that has lost its last holds this id in their place. */
export const NOBODY_ID = "00000000-0000-0000-0000-000000000000";

export function promoterIdsOf(people: Person[]): string[] {
  return people.filter(({ role }) => role === "promoter").map(({ userId }) => userId);
}

/**
 * An event's people after a change, with `NOBODY_ID` in place of the last traveller and never beside one.
 * `meant` is the list that the change's author asked for: only by leaving no traveller in it do they pick Everyone.
 * An event that has a party is never everyone's.
 */
export function settlePeople(
  { before, after, meant = before, partyIds = [] }: PeopleChange,
  promoterIds: string[],
): string[] {
  const hasTraveller = (ids: string[]) => ids.some((id) => !promoterIds.includes(id));
  const people = after.filter((id) => id !== NOBODY_ID);
  if (hasTraveller(people)) return people;
  const isNobodys = partyIds.length > 0 || (hasTraveller(before) && hasTraveller(meant));
  return isNobodys ? [...people, NOBODY_ID] : after;
}

/** An event's people without one whose role is about to change. `promoterIds` are as before that change. */
export function withoutPerson(before: string[], userId: string, promoterIds: string[]): string[] {
  return settlePeople({ before, after: before.filter((id) => id !== userId) }, promoterIds);
}

/** The events that are in nobody's day. That includes one whose travellers have all left the tour. */
export function whichAreNobodys(members: Person[]): (event: Pick<TourEvent, "connectedUserIds">) => boolean {
  const roles = new Map(members.map(({ userId, role }) => [userId, role]));
  const isTraveller = (id: string) => roles.get(id) !== "promoter";
  const isCrew = (id: string) => roles.has(id) && isTraveller(id);
  return ({ connectedUserIds }) => connectedUserIds.some(isTraveller) && !connectedUserIds.some(isCrew);
}
