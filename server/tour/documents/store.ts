import type { TourDocument } from "@lobbycall/domain/schemas/document";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { and, eq, inArray, type SQL } from "drizzle-orm";

import { documents } from "./tables";
import { events } from "../events/tables";
import type { TourWrite } from "../writing/tourWrite";

type Link = Pick<TourDocument, "id" | "eventId">;

async function peopleOnEvents({ tx, tour }: TourWrite, links: Link[]): Promise<string[]> {
  const eventIds = links.flatMap(({ eventId }) => eventId ?? []);
  if (eventIds.length === 0) return [];
  const found = await tx
    .select({ people: events.connectedUserIds })
    .from(events)
    .where(and(eq(events.tourId, tour.id), inArray(events.id, eventIds)));
  return found.flatMap(({ people }) => people);
}

/** Tells the readers of a document whose row was just added (`before` null), changed, or deleted (`after` null). */
export async function noteDocument(write: TourWrite, before: Link | null, after: Link | null): Promise<void> {
  if (after) {
    write.touch("documents");
    write.tellPromoters(await peopleOnEvents(write, [after]));
  }
  if (before && before.eventId !== after?.eventId)
    write.resetPromoters(await peopleOnEvents(write, [before]));
  if (before && !after) await write.markDeleted([before.id]);
}

async function changeDocuments(write: TourWrite, set: Partial<TourDocument>, ...which: SQL[]): Promise<void> {
  const changed = await write.tx
    .update(documents)
    .set({ ...set, changedAt: write.cursor })
    .where(and(eq(documents.tourId, write.tour.id), ...which))
    .returning({ id: documents.id, eventId: documents.eventId });
  if (changed.length === 0) return;
  write.touch("documents");
  write.tellPromoters(await peopleOnEvents(write, changed));
}

/** Those dated on the event's day move with it. One that was given another date on purpose stays. */
export function moveDocuments(write: TourWrite, event: TourEvent, date: string): Promise<void> {
  return changeDocuments(write, { date }, eq(documents.eventId, event.id), eq(documents.date, event.date));
}

export function detachDocuments(write: TourWrite, eventIds: string[]): Promise<void> {
  return changeDocuments(write, { eventId: null }, inArray(documents.eventId, eventIds));
}

export function readdressDocuments(write: TourWrite, from: string, to: string): Promise<void> {
  return changeDocuments(write, { forUserId: to }, eq(documents.forUserId, from));
}
