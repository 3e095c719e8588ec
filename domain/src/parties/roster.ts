import { promoterIdsOf, settlePeople } from "../crew/nobody";
import type { EventFields } from "../inputs/event";
import type { Member } from "../schemas/member";
import type { Party } from "../schemas/party";

/** A tour's parties and people. Someone who has left is either missing from `members`, or there as removed. */
export type Roster = { parties: Party[]; members: Pick<Member, "userId" | "role" | "status">[] };

/** Who is on an event. */
export type Attendance = Pick<EventFields, "partyIds" | "connectedUserIds">;

/** Those who can travel: invited or active, and no promoter. */
export function crewIdsOf(members: Roster["members"]): Set<string> {
  const crew = members.filter(({ role, status }) => role !== "promoter" && status !== "removed");
  return new Set(crew.map(({ userId }) => userId));
}

export function peopleIn(partyIds: string[], parties: Party[]): string[] {
  return [...new Set(parties.flatMap(({ id, userIds }) => (partyIds.includes(id) ? userIds : [])))];
}

export function except(ids: string[], others: Iterable<string>): string[] {
  const leftOut = new Set(others);
  return ids.filter((id) => !leftOut.has(id));
}

/** An event's people once some have come and gone with its parties. Whoever one of those still holds stays. */
export function regroup(
  { partyIds, connectedUserIds: before }: Attendance,
  { coming, going }: { coming: string[]; going: string[] },
  { parties, members }: Roster,
): string[] {
  const crew = crewIdsOf(members);
  const staying = except(before, except(going, peopleIn(partyIds, parties)));
  const after = [...new Set([...staying, ...coming.filter((id) => crew.has(id))])];
  return settlePeople({ before, after, partyIds }, promoterIdsOf(members));
}

/** Gives an event these parties: the people of each new one are put on it, and those of each dropped one taken off. */
export function withParties(event: Attendance, partyIds: string[], roster: Roster): Attendance {
  const coming = peopleIn(except(partyIds, event.partyIds), roster.parties);
  const going = peopleIn(except(event.partyIds, partyIds), roster.parties);
  return { partyIds, connectedUserIds: regroup({ ...event, partyIds }, { coming, going }, roster) };
}

/** An event's travellers as a row tells them: its parties, who else is on it, and who of theirs is not. */
export function travellersOf({ partyIds, connectedUserIds }: Attendance, { parties, members }: Roster) {
  const crew = crewIdsOf(members);
  const travellers = connectedUserIds.filter((id) => crew.has(id));
  const expected = peopleIn(partyIds, parties).filter((id) => crew.has(id));
  return {
    parties: inNameOrder(parties.filter(({ id }) => partyIds.includes(id))),
    others: except(travellers, expected),
    missing: except(expected, travellers),
  };
}

export function inNameOrder(parties: Party[]): Party[] {
  const keyOf = ({ name, id }: Party) => `${name.toLowerCase()}\n${id}`;
  return [...parties].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
}

/** A party's day: its own events, everyone's, those that all its people are on, and those that name one of them. */
export function whichAreOfParty(party: Party, roster: Roster): (event: Partial<Attendance>) => boolean {
  const promoters = new Set(promoterIdsOf(roster.members));
  const crew = crewIdsOf(roster.members);
  const people = party.userIds.filter((id) => crew.has(id));
  return ({ partyIds = [], connectedUserIds = [] }) => {
    const travellers = new Set(connectedUserIds.filter((id) => !promoters.has(id)));
    if (partyIds.includes(party.id) || travellers.size === 0) return true;
    const present = people.filter((id) => travellers.has(id));
    if (present.length === 0) return false;
    return present.length === people.length || except(present, peopleIn(partyIds, roster.parties)).length > 0;
  };
}
