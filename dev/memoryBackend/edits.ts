import { may, requireActive, requirePermission, type Viewer } from "@lobbycall/domain/access/permissions";
import { removalEntry, type Save } from "@lobbycall/domain/changes/entries";
import { withPresentPeople } from "@lobbycall/domain/edits/connections";
import { editEvent, requireMayEditEvent } from "@lobbycall/domain/edits/editEvent";
import { editLeg } from "@lobbycall/domain/edits/editLeg";
import { editTour } from "@lobbycall/domain/edits/editTour";
import { Refusal } from "@lobbycall/domain/refusal";
import type { Conflict } from "@lobbycall/domain/schemas/edit";
import { type EventEdit, eventEditInput, type TourEvent } from "@lobbycall/domain/schemas/event";
import { parseOrRefuse } from "@lobbycall/domain/schemas/fields";
import { type LegEdit, legEditInput } from "@lobbycall/domain/schemas/leg";
import { type TourEdit, tourEditInput } from "@lobbycall/domain/schemas/tour";
import { nextCursor } from "@lobbycall/domain/tours/cursor";

import { copyFor } from "./reading";
import { accessTo, beginWrite, type Caller, found, type HeldTour, log, recordsOf } from "./world";
import type { Backend } from "../../mobile/api/backend";

/** Decides an edit the first time that it arrives, and only repeats its conflicts after that. */
function once(tour: HeldTour, { userId }: Viewer, editId: string, decide: () => Conflict[]): Conflict[] {
  const key = `${userId} ${editId}`;
  const conflicts = tour.receipts.get(key) ?? decide();
  tour.receipts.set(key, conflicts);
  return conflicts;
}

const arrivalFrom = ({ world, author }: Caller) => ({ author: author(), arrivedAt: world.now() });

/** To a promoter, whatever is not theirs is not there. */
function accessToRecord(
  caller: Caller,
  tourId: string,
  list: "legs" | "events",
  id: string,
  isAdding = false,
) {
  const access = accessTo(caller, tourId);
  if (isAdding && !access.tour[list].has(id) && !access.tour.deletedIds.has(id)) return access;
  found(may(access.viewer.role, "seeEverything") || copyFor(access)[list].some((record) => record.id === id));
  return access;
}

export function saveTour(caller: Caller, tourId: string, sent: TourEdit) {
  const { tour, viewer } = accessTo(caller, tourId);
  const conflicts = once(tour, viewer, sent.editId, () => {
    requirePermission(viewer.role, "editTour");
    requireActive(tour.record.status);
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
  const { tour, viewer } = accessToRecord(caller, tourId, "legs", id, "city" in sent.set);
  if (tour.deletedIds.has(id)) throw new Refusal("leg_deleted");
  const conflicts = once(tour, viewer, sent.editId, () => {
    requirePermission(viewer.role, "plan");
    requireActive(tour.record.status);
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
  const { tour, viewer } = accessToRecord(caller, tourId, "events", id, "legId" in sent.set);
  const { legId = "" } = sent.set;
  if (tour.deletedIds.has(id)) throw new Refusal("event_deleted");
  if (tour.deletedIds.has(legId)) throw new Refusal("leg_deleted", { field: "legId" });
  const conflicts = once(tour, viewer, sent.editId, () => {
    const current = tour.events.get(id) ?? null;
    requireMayEditEvent(viewer.role, !current, Object.keys(sent.set));
    requireActive(tour.record.status);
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
function remove(caller: Caller, tourId: string, list: "legs" | "events", id: string): void {
  const { tour, viewer } = accessToRecord(caller, tourId, list, id);
  found(tour[list].has(id) || tour.deletedIds.has(id));
  requirePermission(viewer.role, "plan");
  if (tour.deletedIds.has(id)) return;
  requireActive(tour.record.status);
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
