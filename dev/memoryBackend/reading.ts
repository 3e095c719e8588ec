import { may } from "@lobbycall/domain/access/permissions";
import {
  asToldToPromoter,
  isOfPresentDocument,
  maySeeDocument,
  maySeeEntry,
  maySeeEvent,
  visibleLegs,
  visibleMembers,
  visibleParties,
} from "@lobbycall/domain/access/visibility";
import { stillMarking } from "@lobbycall/domain/changes/earlier";
import { isUnseen } from "@lobbycall/domain/changes/feed";
import { newestPage } from "@lobbycall/domain/changes/page";
import type { ChangeEntry } from "@lobbycall/domain/schemas/change";
import { type Member, memberSchema } from "@lobbycall/domain/schemas/member";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { countMembers, spanOf } from "@lobbycall/domain/tours/summary";

import { type HeldTour, recordsOf } from "./world";

type Access = { tour: HeldTour; viewer: Member };

function connectionsOf({ tour, viewer }: Access): Map<string, string> {
  return new Map(
    [...tour.events].flatMap(([id, { connectedAt }]) => {
      const since = connectedAt[viewer.userId];
      return since ? [[id, since] as const] : [];
    }),
  );
}

export function entriesFor(access: Access): ChangeEntry[] {
  const { tour, viewer } = access;
  if (may(viewer.role, "seeEverything")) return [...tour.changes];
  const since = new Map([
    ...connectionsOf(access),
    ...(tour.members.get(viewer.userId)?.deletedEvents ?? []),
  ]);
  const documents = recordsOf(tour.documents);
  const mayReadReason = ({ changedAt, changedBy }: ChangeEntry) =>
    tour.toldToPromoters.has(changedAt) || changedBy === viewer.userId;
  return tour.changes
    .filter((entry) => maySeeEntry(viewer, entry, since) && isOfPresentDocument(entry, documents))
    .map((entry) => asToldToPromoter(mayReadReason(entry) ? entry : { ...entry, reason: null }));
}

export function copyFor(access: Access): TourCopy {
  const { tour, viewer } = access;
  const connections = connectionsOf(access);
  const entries = entriesFor(access);
  const changes = newestPage(entries);
  const events = recordsOf(tour.events).filter((event) => maySeeEvent(viewer, event));
  const legs = visibleLegs(viewer, recordsOf(tour.legs), events);
  const everyone = [...tour.members.values()].map((member) => memberSchema.parse(member));
  const members = visibleMembers(viewer, everyone, events);
  return {
    cursor: tour.cursor,
    tour: { ...tour.record, ...spanOf(legs), memberCount: countMembers(members), role: viewer.role },
    legs,
    parties: visibleParties(viewer, recordsOf(tour.parties), events),
    events,
    members,
    documents: recordsOf(tour.documents).filter((document) => maySeeDocument(viewer, document, connections)),
    changes,
    earlierChanges: stillMarking(entries.slice(changes.length), tour.cursor),
    unseenChanges: entries.filter((entry) => isUnseen(entry, viewer)).length,
  };
}
