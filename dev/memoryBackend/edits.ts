import { may } from "@lobbycall/domain/access/permissions";
import { removalEntry, type Save } from "@lobbycall/domain/changes/entries";
import { checkDeletion, checkEdit, type EditAttempt, type Presence } from "@lobbycall/domain/edits/checks";
import { withPresentPeople } from "@lobbycall/domain/edits/connections";
import { editEvent } from "@lobbycall/domain/edits/editEvent";
import { editLeg } from "@lobbycall/domain/edits/editLeg";
import { editTour } from "@lobbycall/domain/edits/editTour";
import type { Conflict } from "@lobbycall/domain/schemas/edit";
import { type EventEdit, eventEditInput, type TourEvent } from "@lobbycall/domain/schemas/event";
import { parseOrRefuse } from "@lobbycall/domain/schemas/fields";
import { type LegEdit, legEditInput } from "@lobbycall/domain/schemas/leg";
import { type TourEdit, tourEditInput } from "@lobbycall/domain/schemas/tour";
import { nextCursor } from "@lobbycall/domain/tours/cursor";
import type { EditedKind } from "@lobbycall/domain/tours/kinds";

import { copyFor } from "./reading";
import { accessTo, beginWrite, type Caller, found, type HeldTour, log, recordsOf } from "./world";
import type { Backend } from "../../mobile/api/backend";

type Access = ReturnType<typeof accessTo>;

function presenceOf({ tour, viewer }: Access, kind: EditedKind, id: string): Presence {
  if (!tour[kind].has(id)) return tour.deletedIds.has(id) ? "deleted" : "unused";
  const isSeen =
    may(viewer.role, "seeEverything") || copyFor({ tour, viewer })[kind].some((record) => record.id === id);
  return isSeen ? "present" : "hidden";
}

/** Checks an edit, decides it the first time that it arrives, and only repeats its conflicts after that. */
function decideOnce(
  { tour, viewer }: Access,
  { kind, id }: { kind: EditAttempt["kind"]; id: string },
  { editId, set }: { editId: string; set: Record<string, unknown> },
  decide: () => Conflict[],
): Conflict[] {
  const key = `${viewer.userId} ${editId}`;
  checkEdit({
    kind,
    role: viewer.role,
    tourStatus: tour.record.status,
    presence: kind === "tour" ? "present" : presenceOf({ tour, viewer }, kind, id),
    fields: Object.keys(set),
    isLegDeleted: tour.deletedIds.has(String(set.legId)),
    isRepeat: tour.receipts.has(key),
  });
  const conflicts = tour.receipts.get(key) ?? decide();
  tour.receipts.set(key, conflicts);
  return conflicts;
}

const arrivalFrom = ({ world, author }: Caller) => ({ author: author(), arrivedAt: world.now() });

export function saveTour(caller: Caller, tourId: string, sent: TourEdit) {
  const { tour, viewer } = accessTo(caller, tourId);
  const conflicts = decideOnce({ tour, viewer }, { kind: "tour", id: tourId }, sent, () => {
    const decision = editTour({
      current: tour,
      edit: parseOrRefuse(tourEditInput, sent),
      ...arrivalFrom(caller),
    });
    tour.stamps = decision.stamps;
    if (decision.changed)
      tour.record = { ...tour.record, ...decision.record, updatedAt: beginWrite(caller, tour).changedAt };
    return decision.conflicts;
  });
  return { tour: copyFor({ tour, viewer }).tour, conflicts };
}

function saveLeg(caller: Caller, tourId: string, id: string, sent: LegEdit) {
  const { tour, viewer } = accessTo(caller, tourId);
  const conflicts = decideOnce({ tour, viewer }, { kind: "legs", id }, sent, () => {
    const edit = parseOrRefuse(legEditInput, sent);
    const defaults = { timezone: tour.record.defaultTimezone, sortIndex: tour.legs.size };
    const decision = editLeg({
      id,
      tourId,
      current: tour.legs.get(id) ?? null,
      defaults,
      edit,
      ...arrivalFrom(caller),
    });
    tour.legs.set(id, decision);
    if (decision.changed) beginWrite(caller, tour);
    return decision.conflicts;
  });
  return { leg: found(tour.legs.get(id)).record, conflicts };
}

function saveEvent(caller: Caller, tourId: string, id: string, sent: EventEdit) {
  const { tour, viewer } = accessTo(caller, tourId);
  const { legId = "" } = sent.set;
  const conflicts = decideOnce({ tour, viewer }, { kind: "events", id }, sent, () => {
    const current = tour.events.get(id) ?? null;
    const people = [...tour.members.values()];
    const edit = withPresentPeople(
      parseOrRefuse(eventEditInput, sent),
      people,
      current?.record.connectedUserIds ?? [],
    );
    const changedAt = nextCursor(tour.cursor, caller.world.now());
    const legTimezone = tour.legs.get(legId)?.record.timezone;
    const decision = editEvent({ id, tourId, current, edit, legTimezone, changedAt, ...arrivalFrom(caller) });
    const { record, stamps } = decision;

    const connections = record.connectedUserIds.map((userId) => [
      userId,
      current?.connectedAt[userId] ?? changedAt,
    ]);
    tour.events.set(id, { record, stamps, connectedAt: Object.fromEntries(connections) });
    for (const document of documentsOf(tour, id)) {
      if (document.record.date === current?.record.date)
        document.record = { ...document.record, date: record.date };
    }
    if (decision.changed) tour.cursor = changedAt;
    log(tour, decision.entries);
    return decision.conflicts;
  });
  return { event: found(tour.events.get(id)).record, conflicts };
}

const documentsOf = (tour: HeldTour, eventId: string) =>
  [...tour.documents.values()].filter(({ record }) => record.eventId === eventId);

function removeEvent(tour: HeldTour, event: TourEvent, save: Save): void {
  tour.events.delete(event.id);
  tour.deletedIds.add(event.id);
  for (const document of documentsOf(tour, event.id)) document.record = { ...document.record, eventId: null };
  log(tour, [removalEntry(event, save)]);
}

/** A leg takes its events along. */
function remove(caller: Caller, tourId: string, kind: EditedKind, id: string): void {
  const { tour, viewer } = accessTo(caller, tourId);
  const presence = presenceOf({ tour, viewer }, kind, id);
  checkDeletion({ role: viewer.role, tourStatus: tour.record.status, presence });
  if (presence === "deleted") return;
  const save = beginWrite(caller, tour);
  for (const event of recordsOf(tour.events))
    if (event.id === id || event.legId === id) removeEvent(tour, event, save);
  tour.legs.delete(id);
  tour.deletedIds.add(id);
}

export function itineraryResources(caller: Caller): Pick<Backend, "legs" | "events"> {
  return {
    legs: {
      edit: async (tourId, id, edit) => saveLeg(caller, tourId, id, edit),
      delete: async (tourId, id) => remove(caller, tourId, "legs", id),
    },
    events: {
      edit: async (tourId, id, edit) => saveEvent(caller, tourId, id, edit),
      delete: async (tourId, id) => remove(caller, tourId, "events", id),
    },
  };
}
