import { catchUpWithParties, rosterIn, withPartyPeople } from "./eventParties";
import { type Editing, presentIdOf, restorableOf, stageRestored, type Workspace } from "./workspace";
import { maySeeEvent } from "../access/visibility";
import { NOBODY_ID, promoterIdsOf } from "../crew/nobody";
import { formerFlightAfter } from "../documents/rebooking";
import { isWithinLeg } from "../editor/plan";
import { peopleById, withPresentPeople } from "../edits/connections";
import { editEvent } from "../edits/editEvent";
import { closesAt } from "../parties/moves";
import { Refusal } from "../refusal";
import type { TourEvent } from "../schemas/event";
import { requireRoom } from "../tours/kinds";

function documentsAmong({ documents }: Workspace, ids: string[] = []) {
  return ids.flatMap((id) => documents.get(id) ?? []);
}

function bringDocumentsAlong(space: Workspace, before: TourEvent, after: TourEvent): void {
  for (const document of documentsAmong(space, space.attachments.get(after.id))) {
    // Documents that are dated on the event's day move with it. One that was given another date on purpose stays.
    const date = document.date === before.date ? after.date : document.date;
    const formerFlightNumber = formerFlightAfter(document, before, after);
    if (date !== document.date || formerFlightNumber !== document.formerFlightNumber)
      space.documents.set(document.id, { ...document, date, formerFlightNumber });
  }
}

/** Its own leg, under whichever id that has today. A deleted one comes back, unless it was entered anew by hand. */
function legForRestored(space: Workspace, { legId, date }: TourEvent): string {
  const id = presentIdOf(space, legId);
  if (space.records.legs.get(id)) return id;

  const kept = restorableOf(space, "legs", id);
  if (!kept?.record) throw new Refusal("leg_deleted");
  const leg = { ...kept.record, id: space.newId() };
  const successor = space.records.legs
    .values()
    .find(({ record }) => record.city === leg.city && isWithinLeg(date, record));
  if (successor) return successor.record.id;
  requireRoom("legs", space.counts.legs);
  stageRestored(space, id, kept, leg);
  return leg.id;
}

/** A traveller who has become a promoter must not see it, nor a promoter who has joined the crew travel on it. */
function peopleWhoStillFit({ people }: Workspace, ids: string[], promoterIds: string[]): string[] {
  const byId = peopleById(people);
  const fitting = ids.flatMap((id) => {
    const person = byId.get(id);
    const fits = person?.status !== "removed" && (person?.role === "promoter") === promoterIds.includes(id);
    return person && fits ? person : [];
  });
  const hasLostAllTravellers =
    ids.length > promoterIds.length && fitting.every(({ role }) => role === "promoter");
  return [...new Set(fitting.map(({ userId }) => userId)), ...(hasLostAllTravellers ? [NOBODY_ID] : [])];
}

export const eventEditing: Editing<"events"> = {
  isSeenByPromoter: ({ viewer }, event) => maySeeEvent(viewer, event),

  decide(space, id, current, sent) {
    const { tour, records, people, arrival } = space;
    const peopled = withPresentPeople(
      sent,
      people,
      current?.record.connectedUserIds ?? [],
      arrival.arrivedAt,
    );
    const edit = withPartyPeople(space, current, peopled);
    const legTimezone = records.legs.get(edit.set.legId ?? "")?.record.timezone;
    const decision = editEvent({ id, tourId: tour.id, current, edit, legTimezone, ...arrival });

    if (current) bringDocumentsAlong(space, current.record, decision.record);

    // A past event that is moved to a day to come is for its parties as they are today. So is a flight that seemed
    // to have left, until the news came that it had not.
    if (!current?.record.partyIds.length || !decision.changed || sent.set.connectedUserIds) return decision;
    const closedAt = closesAt(
      { ...current.record, cancelled: false, flightStatus: null },
      rosterIn(space).legs,
    );
    if (closedAt > arrival.arrivedAt) return decision;
    return { ...decision, record: catchUpWithParties(space, decision.record, closedAt, decision.stamps) };
  },

  contentsOf: () => [],

  release(space, { id, connectedUserIds }) {
    const attached = documentsAmong(space, space.attachments.get(id));
    for (const document of attached)
      space.documents.set(document.id, { ...document, eventId: null, formerTravellerIds: connectedUserIds });
    return {
      documentIds: attached.map((document) => document.id),
      promoterIds: promoterIdsOf(space.people).filter((userId) => connectedUserIds.includes(userId)),
    };
  },

  readmit(space, event, { promoterIds, documentIds, deletedAt }) {
    const legId = legForRestored(space, event);
    const unattached = documentsAmong(space, documentIds).filter(({ eventId }) => eventId === null);
    for (const document of unattached)
      space.documents.set(document.id, { ...document, eventId: event.id, formerTravellerIds: [] });
    space.attachments.set(
      event.id,
      unattached.map(({ id }) => id),
    );
    const readmitted = {
      ...event,
      legId,
      connectedUserIds: peopleWhoStillFit(space, event.connectedUserIds, promoterIds),
      flightStatus: null,
      updatedBy: space.arrival.author.userId,
      updatedAt: space.arrival.changedAt,
    };
    return catchUpWithParties(space, readmitted, Date.parse(deletedAt));
  },
};
