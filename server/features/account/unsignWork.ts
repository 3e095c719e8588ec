import { and, eq, inArray, ne, or } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";

import { readChanges, readEarlierChanges } from "../../tour/changes/queries";
import { changes } from "../../tour/changes/tables";
import { isAnyOf } from "../../tour/conditions";
import { documents } from "../../tour/documents/tables";
import { eventConnections, events } from "../../tour/events/tables";
import { promoterIds } from "../../tour/members/queries";
import { memberships } from "../../tour/members/tables";
import type { TourWrite } from "../../tour/writing/tourWrite";

/** A copy has only the newest entries, and those that still mark an event. */
async function isInCrewsCopies({ tx, tour }: TourWrite, userId: string): Promise<boolean> {
  const scope = { tourId: tour.id };
  const { changes: page } = await readChanges(tx, scope);
  const earlier = await readEarlierChanges(tx, scope, page, tour.cursor);
  return [...page, ...earlier].some(({ changedBy }) => changedBy === userId);
}

async function promotersWhoSawWorkOf({ tx, tour }: TourWrite, userId: string): Promise<string[]> {
  const { tourId, userId: promoterId, eventId } = eventConnections;
  const withEntryOrFile = union(
    tx
      .select({ id: changes.eventId })
      .from(changes)
      .where(and(eq(changes.tourId, tour.id), eq(changes.changedBy, userId))),
    tx
      .select({ id: documents.eventId })
      .from(documents)
      .where(and(eq(documents.tourId, tour.id), eq(documents.uploadedBy, userId))),
  );
  const lastEdited = tx
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.tourId, tour.id), eq(events.updatedBy, userId)));
  const isPromoters = and(eq(tourId, tour.id), isAnyOf(promoterId, await promoterIds(tx, tour.id)));
  const found = await tx
    .selectDistinct({ promoterId })
    .from(eventConnections)
    .where(and(isPromoters, or(inArray(eventId, withEntryOrFile), inArray(eventId, lastEdited))));
  return found.map((row) => row.promoterId);
}

/**
 * Takes a deleted account's id off its work. No delta can change an old entry, so whoever holds one of theirs reads
 * the tour afresh.
 */
export async function unsignWork(write: TourWrite, userId: string): Promise<void> {
  const { tx, tour } = write;
  if (await isInCrewsCopies(write, userId)) await write.resetEveryone(ne(memberships.role, "promoter"));
  const promoters = await promotersWhoSawWorkOf(write, userId);
  if (promoters.length > 0) await write.resetEveryone(isAnyOf(memberships.userId, promoters));
  await tx
    .update(changes)
    .set({ changedBy: null })
    .where(and(eq(changes.tourId, tour.id), eq(changes.changedBy, userId)));
  await write.update("events", { updatedBy: null }, eq(events.updatedBy, userId));
  await write.update("documents", { uploadedBy: null }, eq(documents.uploadedBy, userId));
}
