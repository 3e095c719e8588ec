import { losesConnections } from "../access/visibility";
import { NOBODY_ID, promoterIdsOf } from "../crew/nobody";
import type { EventEdit } from "../inputs/event";
import type { PartyEdit } from "../inputs/party";
import { Refusal } from "../refusal";
import type { Member } from "../schemas/member";

export type KnownPerson = Pick<Member, "userId" | "role" | "status"> & {
  /** These stood for the person while they were only invited. */
  formerIds?: string[];
  /** When they last moved between crew and promoter. */
  switchedAt?: string | null;
};

/** An edit, with which of the people that it meets are promoters and so do not travel. */
export type PeopledEdit = EventEdit & {
  promoterIds?: string[];
  /** The people that its author asked for, if `set` has been restated since. */
  meant?: string[];
};

/** A former id is also that of a removed member, the invitee. It means whoever took their place. */
export function peopleById(people: KnownPerson[]): Map<string, KnownPerson> {
  const byId = new Map(people.map((person) => [person.userId, person]));
  for (const person of people) for (const id of person.formerIds ?? []) byId.set(id, person);
  return byId;
}

/** Whether someone moved between crew and promoter after an edit was made, or without its author having read of it. */
function hasSwitchedSince(
  { switchedAt }: KnownPerson,
  { ageMs, cursor }: Pick<EventEdit, "ageMs" | "cursor">,
  arrivedAt: number,
): boolean {
  const knownUpTo = Math.min(ageMs ? arrivedAt - ageMs : Infinity, cursor ? Date.parse(cursor) : Infinity);
  return !!switchedAt && Date.parse(switchedAt) > knownUpTo;
}

/**
 * Brings the people of an edit up to date, since it may have waited in a queue while someone joined, left or took
 * another role. `people` includes removed members. Those already on the event need not be known: their account may be gone.
 */
export function withPresentPeople(
  edit: EventEdit,
  people: KnownPerson[],
  connectedNow: string[],
  arrivedAt: number,
): PeopledEdit {
  const { set, base } = edit;
  if (!set.connectedUserIds) return edit;
  const byId = peopleById(people);

  function presentIdOf(person: KnownPerson): string | [] {
    const { userId, role, status } = person;
    if (hasSwitchedSince(person, edit, arrivedAt)) return role === "promoter" ? NOBODY_ID : [];
    return status === "removed" && losesConnections(role, null) ? [] : userId;
  }

  const update = (ids: string[]) =>
    ids.flatMap((id) => {
      const person = byId.get(id);
      if (person) return presentIdOf(person);
      if (id === NOBODY_ID || connectedNow.includes(id) || base?.connectedUserIds?.includes(id)) return id;
      throw new Refusal("unknown_member", { field: "connectedUserIds" });
    });
  return {
    ...edit,
    set: { ...set, connectedUserIds: update(set.connectedUserIds) },
    base: base?.connectedUserIds ? { ...base, connectedUserIds: update(base.connectedUserIds) } : base,
    promoterIds: promoterIdsOf(people),
  };
}

/** The same for an edit of a party, which no promoter can be in. */
export function withPresentCrew(
  edit: PartyEdit,
  people: KnownPerson[],
  heldNow: string[],
  arrivedAt: number,
): PartyEdit {
  const { set, base } = edit;
  if (!set.userIds) return edit;
  const byId = peopleById(people);
  const update = (ids: string[]) =>
    ids.flatMap((id) => {
      const person = byId.get(id);
      const isAdded = !heldNow.includes(id) && !base?.userIds?.includes(id);
      if (!person && isAdded) throw new Refusal("unknown_member", { field: "userIds" });
      if (person?.role !== "promoter") return person?.userId ?? id;
      if (isAdded && !hasSwitchedSince(person, edit, arrivedAt))
        throw new Refusal("promoter_in_party", { field: "userIds" });
      return [];
    });
  return {
    ...edit,
    set: { ...set, userIds: update(set.userIds) },
    base: base?.userIds ? { ...base, userIds: update(base.userIds) } : base,
  };
}
