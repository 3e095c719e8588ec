import { losesConnections } from "../access/visibility";
import { NOBODY_ID, promoterIdsOf } from "../crew/nobody";
import { Refusal } from "../refusal";
import type { EventEdit } from "../schemas/event";
import type { Member } from "../schemas/member";

export type KnownPerson = Pick<Member, "userId" | "role" | "status"> & {
  /** These stood for the person while they were only invited. */
  formerIds?: string[];
  /** When they last moved between crew and promoter. */
  switchedAt?: string | null;
};

/** An edit, with which of the people that it meets are promoters and so do not travel. */
export type PeopledEdit = EventEdit & { promoterIds?: string[] };

/** A former id is also that of a removed member, the invitee. It means whoever took their place. */
export function peopleById(people: KnownPerson[]): Map<string, KnownPerson> {
  const byId = new Map(people.map((person) => [person.userId, person]));
  for (const person of people) for (const id of person.formerIds ?? []) byId.set(id, person);
  return byId;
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
  const { set, base, ageMs } = edit;
  if (!set.connectedUserIds) return edit;
  const byId = peopleById(people);

  function presentIdOf({ userId, role, status, switchedAt }: KnownPerson): string | [] {
    const hasSwitchedSince = !!switchedAt && !!ageMs && Date.parse(switchedAt) > arrivedAt - ageMs;
    if (hasSwitchedSince) return role === "promoter" ? NOBODY_ID : [];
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
