import { losesConnections } from "../access/visibility";
import { Refusal } from "../refusal";
import type { EventEdit } from "../schemas/event";
import type { Member } from "../schemas/member";

/** `formerIds` stood for the person while they were only invited. */
export type KnownPerson = Pick<Member, "userId" | "role" | "status"> & { formerIds?: string[] };

/** A former id is also that of a removed member, the invitee. It means whoever took their place. */
export function peopleById(people: KnownPerson[]): Map<string, KnownPerson> {
  const byId = new Map(people.map((person) => [person.userId, person]));
  for (const person of people) for (const id of person.formerIds ?? []) byId.set(id, person);
  return byId;
}

/**
 * Brings the people of an edit up to date, since it may have waited in a queue while someone joined or left.
 * `people` includes removed members. Those already on the event need not be known: their account may be gone.
 */
export function withPresentPeople(edit: EventEdit, people: KnownPerson[], connectedNow: string[]): EventEdit {
  const { set, base } = edit;
  if (!set.connectedUserIds) return edit;
  const byId = peopleById(people);
  const update = (ids: string[]) =>
    ids.flatMap((id) => {
      const person = byId.get(id);
      if (person)
        return person.status === "removed" && losesConnections(person.role, null) ? [] : person.userId;
      if (connectedNow.includes(id) || base?.connectedUserIds?.includes(id)) return id;
      throw new Refusal("unknown_member", { field: "connectedUserIds" });
    });
  return {
    ...edit,
    set: { ...set, connectedUserIds: update(set.connectedUserIds) },
    base: base?.connectedUserIds ? { ...base, connectedUserIds: update(base.connectedUserIds) } : base,
  };
}
