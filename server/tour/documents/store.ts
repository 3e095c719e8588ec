import { documentSchema } from "@lobbycall/domain/schemas/document";
import { and, eq, inArray, sql } from "drizzle-orm";

import { type DocumentRow, documents } from "./tables";
import { recordColumns } from "../../platform/db/columns";
import { events } from "../events/tables";
import type { TourWrite } from "../writing/tourWrite";

const recordOf = (row: DocumentRow) => recordColumns(row, documentSchema);

export function resizeByDocuments(
  write: TourWrite,
  going: DocumentRow[],
  coming: DocumentRow[],
): Promise<void> {
  return write.resize([
    ...going.map((row) => ({ before: recordOf(row), after: null })),
    ...coming.map((row) => ({ before: null, after: recordOf(row) })),
  ]);
}

/** The people on the events that these documents are attached to at this point of the write. */
async function peopleOnTheirEvents({ tx }: TourWrite, documentIds: string[]): Promise<string[]> {
  if (documentIds.length === 0) return [];
  const found = await tx
    .select({ people: events.connectedUserIds })
    .from(documents)
    .innerJoin(events, and(eq(events.id, documents.eventId), eq(events.tourId, documents.tourId)))
    .where(inArray(documents.id, documentIds));
  return found.flatMap(({ people }) => people);
}

export async function storeDocument(
  write: TourWrite,
  before: DocumentRow | null,
  after: DocumentRow,
): Promise<void> {
  const isMoved = before !== null && before.eventId !== after.eventId;
  if (isMoved) write.resetPromoters(await peopleOnTheirEvents(write, [after.id]));
  await resizeByDocuments(write, before ? [before] : [], [after]);
  await write.put("documents", [after]);
  const people = await peopleOnTheirEvents(write, [after.id]);
  // A file that comes back to an event brings its old entries along, which no delta holds.
  if (isMoved) write.resetPromoters(people);
  else write.tellPromoters(people);
}

export async function removeDocument(write: TourWrite, document: DocumentRow): Promise<void> {
  const { id } = document;
  await resizeByDocuments(write, [document], []);
  write.resetPromoters(await peopleOnTheirEvents(write, [id]));
  await write.delete("documents", [id]);
}

export async function readdressDocuments(write: TourWrite, from: string, to: string): Promise<void> {
  const ids = await write.update("documents", { forUserId: to }, eq(documents.forUserId, from));
  write.tellPromoters(await peopleOnTheirEvents(write, ids));

  const ofDeletedEvents = await write.tx
    .select()
    .from(documents)
    .where(and(eq(documents.tourId, write.tour.id), sql`${documents.formerTravellerIds} ? ${from}`));
  await write.put(
    "documents",
    ofDeletedEvents.map((row) => ({
      ...row,
      formerTravellerIds: row.formerTravellerIds.map((id) => (id === from ? to : id)),
    })),
  );
}
