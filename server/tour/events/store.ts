import { removalEntry } from "@lobbycall/domain/changes/entries";
import type { Stamps } from "@lobbycall/domain/edits/merge";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { and, eq, getTableColumns, inArray, sql } from "drizzle-orm";

import { eventConnections, events } from "./tables";
import { given, givenRow, prepared } from "../../platform/db/prepared";
import { noticeIfUrgent } from "../changes/urgentNotices";
import { isRecord } from "../conditions";
import { detachDocuments, moveDocuments } from "../documents/store";
import { flightKeyOf } from "../flights/reports";
import type { TourWrite } from "../writing/tourWrite";

const ROW = givenRow(getTableColumns(events));

const insertEvent = prepared("insert_event", (db) => db.insert(events).values(ROW));

const updateEvent = prepared("update_event", (db) =>
  db
    .update(events)
    .set({ ...ROW, stamps: sql`coalesce(${given("stamps")}, ${events.stamps})` })
    .where(isRecord(events)),
);

export const restampEvent = prepared("restamp_event", (db) =>
  db.update(events).set({ stamps: ROW.stamps }).where(isRecord(events)),
);

/** Stores a new version of an event, and brings along all that follows from it. Left out, the stamps stay. */
export async function storeEvent(
  write: TourWrite,
  before: TourEvent | null,
  after: TourEvent,
  stamps: Stamps | null = null,
): Promise<void> {
  const row = { ...after, stamps, flightKey: flightKeyOf(after), changedAt: write.cursor };
  await (before ? updateEvent : insertEvent)(write.tx, row);
  write.touch("events");
  if (before && before.date !== after.date) await moveDocuments(write, before, after.date);

  const connectedBefore = before?.connectedUserIds ?? [];
  const hasOtherPeople = await storeConnections(write, after, connectedBefore);
  // Other people or another leg change which members and legs its promoters may see.
  if (hasOtherPeople || before?.legId !== after.legId) {
    write.resetPromoters([...connectedBefore, ...after.connectedUserIds]);
  } else {
    write.tellPromoters(after.connectedUserIds);
  }
}

/** Returns whether any changed. */
async function storeConnections(
  { tx, cursor }: TourWrite,
  { id: eventId, tourId, connectedUserIds }: TourEvent,
  connectedBefore: string[],
): Promise<boolean> {
  const added = connectedUserIds.filter((id) => !connectedBefore.includes(id));
  const dropped = connectedBefore.filter((id) => !connectedUserIds.includes(id));
  if (added.length > 0) {
    const rows = added.map((userId) => ({ tourId, eventId, userId, connectedAt: cursor }));
    await tx.insert(eventConnections).values(rows).onConflictDoNothing();
  }
  if (dropped.length > 0) {
    const isOfEvent = and(eq(eventConnections.tourId, tourId), eq(eventConnections.eventId, eventId));
    await tx.delete(eventConnections).where(and(isOfEvent, inArray(eventConnections.userId, dropped)));
  }
  return added.length + dropped.length > 0;
}

export async function removeEvents(write: TourWrite, removed: TourEvent[]): Promise<void> {
  if (removed.length === 0) return;
  const { tx, tour } = write;
  const ids = removed.map((event) => event.id);
  await tx.delete(events).where(and(eq(events.tourId, tour.id), inArray(events.id, ids)));
  await tx
    .delete(eventConnections)
    .where(and(eq(eventConnections.tourId, tour.id), inArray(eventConnections.eventId, ids)));
  await detachDocuments(write, ids);
  await write.markDeleted(ids);
  for (const event of removed) {
    const entries = [removalEntry(event, write.save)];
    write.log(entries);
    write.resetPromoters(event.connectedUserIds);
    await noticeIfUrgent(write, { before: event, after: null, entries });
  }
}
