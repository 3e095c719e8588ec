import { changedFields } from "../changes/entries";
import { NOBODY_ID, promoterIdsOf } from "../crew/nobody";
import { travellersAmong } from "../crew/travellers";
import { withAutomaticFlags } from "../edits/eventRules";
import { isSame } from "../edits/merge";
import { type EventRevision, revisionOf } from "../offers/plannedSave";
import type { EventFields, TourEvent } from "../schemas/event";
import type { Member } from "../schemas/member";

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
export type PeopleChange = { way: "putOn" | "takeOff" | "only"; userIds: string[] };

/** Changes who travels, and leaves the promoters connected. */
export function changePeople(
  event: EventFields,
  { way, userIds }: PeopleChange,
  members: Member[],
): Partial<EventFields> {
  const before = event.connectedUserIds;
  const promoterIds = promoterIdsOf(members);
  const promoters = before.filter((id) => promoterIds.includes(id));
  if (way === "only") return { connectedUserIds: [...userIds, ...promoters] };

  const present = travellersAmong(members).of(event);
  const wanted =
    way === "putOn" ? [...new Set([...present, ...userIds])] : present.filter((id) => !userIds.includes(id));
  if (isSame(wanted, present)) return {};
  // Taking off the last traveller must not make the event everyone's.
  return { connectedUserIds: [...(wanted.length > 0 ? wanted : [NOBODY_ID]), ...promoters] };
}
