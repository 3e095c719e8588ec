import { may, requireActive, requirePermission } from "@lobbycall/domain/access/permissions";
import { maySeeEvent } from "@lobbycall/domain/access/visibility";
import { withPresentPeople } from "@lobbycall/domain/edits/connections";
import { editEvent, requireMayEditEvent } from "@lobbycall/domain/edits/editEvent";
import type { Stamped } from "@lobbycall/domain/edits/merge";
import { LIMITS } from "@lobbycall/domain/limits";
import { Refusal } from "@lobbycall/domain/refusal";
import type { Conflict } from "@lobbycall/domain/schemas/edit";
import type { EventEdit, TourEvent } from "@lobbycall/domain/schemas/event";
import { idInput } from "@lobbycall/domain/schemas/fields";

import { countEvents, stampedEvent } from "./queries";
import { removeEvents, restampEvent, storeEvent } from "./store";
import { type LateChecked, validBody } from "../../platform/http/validation";
import { noticeIfUrgent } from "../changes/urgentNotices";
import { flightKeyOf, withKnownStatus } from "../flights/reports";
import { stampedLeg } from "../legs/queries";
import { listPeople } from "../members/queries";
import { firstConflicts, outlineOf } from "../writing/edits";
import { requireFreeId, requireNeverUsed, requireWasDeleted, wasDeleted } from "../writing/recordIds";
import type { MemberWrite } from "../writing/writeTour";

async function visibleEvent(
  { tx, tour, viewer }: MemberWrite,
  id: string,
): Promise<Stamped<TourEvent> | null> {
  const [current = null] = await stampedEvent(tx, { tourId: tour.id, id });
  if (current && !maySeeEvent(viewer, current.record)) throw new Refusal("not_found");
  return current;
}

async function zoneOfLeg(write: MemberWrite, legId: unknown): Promise<string | undefined> {
  const { data: id } = idInput.optional().safeParse(legId);
  if (!id) return undefined;
  const [leg] = await stampedLeg(write.tx, { tourId: write.tour.id, id });
  if (!leg && (await wasDeleted(write, id))) throw new Refusal("leg_deleted", { field: "legId" });
  return leg?.record.timezone;
}

async function requireRoomForEvent({ tx, tour }: MemberWrite): Promise<void> {
  // Adding an event writes an entry, so a tour with few entries needs no counting.
  if (tour.entryCount < LIMITS.eventsPerTour) return;
  const [events] = await countEvents(tx, { tourId: tour.id });
  if (events && events.count >= LIMITS.eventsPerTour) throw new Refusal("too_many_events");
}

export async function saveEvent(
  write: MemberWrite,
  id: string,
  request: LateChecked<EventEdit>,
): Promise<{ event: TourEvent; conflicts: Conflict[] }> {
  const { tx, tour, viewer, author } = write;
  const { editId, set } = outlineOf(request.body);
  const current = await visibleEvent(write, id);
  if (!current) await requireNeverUsed(write, id, { isAdding: "legId" in set, ifDeleted: "event_deleted" });
  const legTimezone = await zoneOfLeg(write, may(viewer.role, "seeEverything") ? set.legId : undefined);

  const repeated = await firstConflicts(write, editId);
  if (repeated && current) return { event: current.record, conflicts: repeated };
  if (repeated) throw new Refusal("not_found");

  requireMayEditEvent(viewer.role, !current, Object.keys(set));
  requireActive(tour.status);
  const sent = validBody(request);
  if (!current) {
    await requireFreeId(write, id);
    await requireRoomForEvent(write);
  }

  const before = current?.record ?? null;
  const people = sent.set.connectedUserIds ? await listPeople(tx, { tourId: tour.id }) : [];
  const edit = withPresentPeople(sent, people, before?.connectedUserIds ?? []);
  const when = { arrivedAt: write.now, changedAt: write.cursor };
  const decision = editEvent({ id, tourId: tour.id, current, edit, author, legTimezone, ...when });
  const { record, stamps, entries, conflicts } = decision;
  write.remember(edit.editId, conflicts);
  if (!decision.changed) {
    await restampEvent(tx, { tourId: tour.id, id, stamps });
    return { event: record, conflicts };
  }

  const isSameFlight = before && flightKeyOf(before) === flightKeyOf(record);
  const after = isSameFlight ? record : await withKnownStatus(tx, record);
  await storeEvent(write, before, after, stamps);
  write.log(entries);
  await noticeIfUrgent(write, { before, after, entries });
  return { event: after, conflicts };
}

export async function deleteEvent(write: MemberWrite, id: string): Promise<void> {
  const current = await visibleEvent(write, id);
  if (!current) await requireWasDeleted(write, id);
  requirePermission(write.viewer.role, "plan");
  if (!current) return;
  requireActive(write.tour.status);
  await removeEvents(write, [current.record]);
}
