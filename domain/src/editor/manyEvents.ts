import { changedFields } from "../changes/entries";
import { promoterIdsOf, settlePeople } from "../crew/nobody";
import { withAutomaticFlags } from "../edits/eventRules";
import { isSame } from "../edits/merge";
import type { EventFields } from "../inputs/event";
import { type EventRevision, revisionOf } from "../offers/plannedSave";
import { crewIdsOf, except, peopleIn, withParties } from "../parties/roster";
import type { TourEvent } from "../schemas/event";
import type { Member } from "../schemas/member";
import type { Party } from "../schemas/party";

/** The same change to each event, without those that it leaves as they are. */
export function reviseEach(
  events: TourEvent[],
  change: (event: TourEvent) => Partial<EventFields>,
): EventRevision[] {
  return events.flatMap((event) => {
    const revision = revisionOf(event, change(event));
    return changedFields(event, revision.after).length > 0 ? revision : [];
  });
}

/** An empty start or address stays unconfirmed. */
export function confirmAll(event: EventFields): Partial<EventFields> {
  return { unconfirmedFields: withAutomaticFlags([], event) };
}

/** With "only" and no ids, the event becomes everyone's. */
export type PeopleChange = { way: "putOn" | "takeOff" | "only"; userIds: string[]; partyIds?: string[] };

/** Changes who travels, and leaves the promoters connected. */
export function changePeople(
  event: EventFields,
  { way, userIds, partyIds = [] }: PeopleChange,
  members: Member[],
  parties: Party[] = [],
): Partial<EventFields> {
  const roster = { members, parties };
  const promoterIds = promoterIdsOf(members);
  const promoters = event.connectedUserIds.filter((id) => promoterIds.includes(id));
  if (way === "only")
    return withParties({ partyIds: [], connectedUserIds: [...userIds, ...promoters] }, partyIds, roster);

  const isEveryones = promoters.length === event.connectedUserIds.length;
  if (way === "putOn") {
    const withPeople = { ...event, connectedUserIds: [...event.connectedUserIds, ...userIds] };
    return isEveryones ? {} : withParties(withPeople, [...new Set([...event.partyIds, ...partyIds])], roster);
  }

  const before = isEveryones ? [...crewIdsOf(members), ...promoters] : event.connectedUserIds;
  const staying = except(event.partyIds, partyIds);
  const going = [...userIds, ...except(peopleIn(partyIds, parties), peopleIn(staying, parties))];
  const connectedUserIds = settlePeople({ before, after: except(before, going) }, promoterIds);
  return isSame(connectedUserIds, before) ? { partyIds: staying } : { partyIds: staying, connectedUserIds };
}
