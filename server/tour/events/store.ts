import { removalEntry } from "@lobbycall/domain/changes/entries";
import type { Stamps } from "@lobbycall/domain/edits/merge";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { and, eq, inArray } from "drizzle-orm";

import { eventConnections } from "./tables";
import { noticeIfUrgent } from "../changes/urgentNotices";
import { detachDocuments, moveDocuments } from "../documents/store";
import { flightKeyOf } from "../flights/reports";
import type { TourWrite } from "../writing/tourWrite";

type EventVersion = { before: TourEvent | null; after: TourEvent; stamps: Stamps };

/** Stores a new version of each event, and brings along all that follows from it. */
export async function storeEvents(write: TourWrite, versions: EventVersion[]): Promise<void> {
  const rows = versions.map(({ after, stamps }) => ({ ...after, stamps, flightKey: flightKeyOf(after) }));
  await write.put("events", rows);

  for (const { before, after } of versions) {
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
  await write.delete("events", ids);
  await tx
    .delete(eventConnections)
    .where(and(eq(eventConnections.tourId, tour.id), inArray(eventConnections.eventId, ids)));
  await detachDocuments(write, ids);
  for (const event of removed) {
    const entries = [removalEntry(event, write.save)];
    write.log(entries);
    write.resetPromoters(event.connectedUserIds);
    await noticeIfUrgent(write, { before: event, after: null, entries });
  }
}
