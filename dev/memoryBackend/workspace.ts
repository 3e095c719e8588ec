import { listingEventChanges } from "@lobbycall/domain/batch/eventChanges";
import { runAtOnce } from "@lobbycall/domain/batch/paced";
import { Staged } from "@lobbycall/domain/batch/staged";
import { attachmentsOf, type Workspace } from "@lobbycall/domain/batch/workspace";
import type { Stamped } from "@lobbycall/domain/edits/merge";
import type { BatchTerms } from "@lobbycall/domain/schemas/batch";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { nextCursor } from "@lobbycall/domain/tours/cursor";
import { totalSizeOf } from "@lobbycall/domain/tours/size";

import { accessTo, type Caller, found, type HeldTour, log, recordsOf } from "./world";
import { newId } from "../../mobile/src/device/newId";

export function arrivalAt({ world, author }: Caller, tour: HeldTour) {
  return { author: author(), arrivedAt: world.now(), changedAt: nextCursor(tour.cursor, world.now()) };
}

export function openWorkspace(caller: Caller, tourId: string, terms: BatchTerms): Workspace {
  const { tour, viewer } = accessTo(caller, tourId);
  const documents = recordsOf(tour.documents);
  return {
    tour: tour.record,
    viewer,
    terms,
    arrival: arrivalAt(caller, tour),
    records: {
      legs: new Staged(tour.legs),
      parties: new Staged(tour.parties),
      events: new Staged<Stamped<TourEvent>>(tour.events),
    },
    counts: { legs: tour.legs.size, parties: tour.parties.size, events: tour.events.size },
    sizeBytes: totalSizeOf([...recordsOf(tour.events), ...documents]),
    partyReach: 0,
    documents: new Staged(new Map(documents.map((document) => [document.id, document]))),
    attachments: attachmentsOf(documents),
    restorables: new Staged(tour.restorables),
    deletedIds: new Set(tour.deletedIds),
    takenIds: new Set([...caller.world.accounts.keys(), ...tour.members.keys(), ...tour.documents.keys()]),
    people: [...tour.members.values()],
    newId,
  };
}

function keep<T>(held: Map<string, T>, id: string, value: T | null): void {
  if (value) held.set(id, value);
  else held.delete(id);
}

export function storeWorkspace(tour: HeldTour, space: Workspace): void {
  const { records, documents, restorables, arrival, terms } = space;
  const entries = runAtOnce(listingEventChanges(space)).flatMap((change) => change.entries);
  tour.cursor = arrival.changedAt;
  tour.deletedIds = space.deletedIds;
  if (terms.tellPromoters) tour.toldToPromoters.add(tour.cursor);
  log(tour, entries);

  for (const { id, after } of records.legs.changes()) keep(tour.legs, id, after);
  for (const { id, after } of records.parties.changes()) keep(tour.parties, id, after);
  for (const { id, after } of records.events.changes()) {
    const since = tour.events.get(id)?.connectedAt ?? {};
    if (!after)
      for (const userId of Object.keys(since)) tour.members.get(userId)?.deletedEvents.set(id, tour.cursor);
    const connections = after?.record.connectedUserIds.map((userId) => [
      userId,
      since[userId] ?? tour.cursor,
    ]);
    keep(tour.events, id, after && { ...after, connectedAt: Object.fromEntries(connections ?? []) });
  }
  for (const { id, after } of restorables.changes()) keep(tour.restorables, id, after);
  for (const { id, after } of documents.changes()) {
    const document = found(tour.documents.get(id));
    document.record = { ...document.record, ...after };
  }
}
