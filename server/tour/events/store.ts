import { isSame, type Stamps } from "@lobbycall/domain/edits/merge";
import { flightKeyOf } from "@lobbycall/domain/flights/hop";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { and, eq, sql } from "drizzle-orm";

import { eventConnections } from "./tables";
import { mapGivingWay, slicesOf } from "../../platform/longLists";
import { isAnyOf } from "../conditions";
import { promoterIds } from "../members/queries";
import type { TourWrite } from "../writing/tourWrite";

type EventVersion = { before: TourEvent | null; after: TourEvent; stamps: Stamps };
type Connection = { userId: string; eventId: string };

function connectionsOnlyIn(event: TourEvent | null, other: TourEvent | null): Connection[] {
  if (!event) return [];
  const shared = new Set(other?.connectedUserIds);
  return event.connectedUserIds.flatMap((userId) =>
    shared.has(userId) ? [] : { userId, eventId: event.id },
  );
}

/** Stores a new version of each event, with its connections. */
export async function storeEvents(write: TourWrite, versions: EventVersion[]): Promise<void> {
  await mapGivingWay(slicesOf(versions), (slice) => storeSlice(write, slice));
}

async function storeSlice(write: TourWrite, versions: EventVersion[]): Promise<void> {
  const rows = versions.map(({ after, stamps }) => ({ ...after, stamps, flightKey: flightKeyOf(after) }));
  await write.resize(versions);
  await write.put("events", rows);

  const added = versions.flatMap(({ before, after }) => connectionsOnlyIn(after, before));
  const dropped = versions.flatMap(({ before, after }) => connectionsOnlyIn(before, after));
  await storeConnections(write, added, dropped);

  const haveOtherPeople = new Set([...added, ...dropped].map(({ eventId }) => eventId));
  for (const { before, after } of versions) {
    // Its people, parties and leg decide which of those its promoters may see.
    const pointsElsewhere = before?.legId !== after.legId || !isSame(before.partyIds, after.partyIds);
    if (haveOtherPeople.has(after.id) || pointsElsewhere) {
      write.resetPromoters([...(before?.connectedUserIds ?? []), ...after.connectedUserIds]);
    } else {
      write.tellPromoters(after.connectedUserIds);
    }
  }
}

function asRows(connections: Connection[]) {
  const column = (key: keyof Connection) => sql.param(connections.map((connection) => connection[key]));
  return sql`unnest(${column("userId")}::uuid[], ${column("eventId")}::uuid[])`;
}

async function storeConnections(
  { tx, tour, cursor }: TourWrite,
  added: Connection[],
  dropped: Connection[],
): Promise<void> {
  const { tourId, userId, eventId } = eventConnections;
  if (added.length > 0) {
    await tx
      .insert(eventConnections)
      .select(sql`select ${tour.id}::uuid, *, ${cursor}::timestamptz from ${asRows(added)}`)
      .onConflictDoNothing();
  }
  if (dropped.length > 0) {
    const isDropped = sql`(${userId}, ${eventId}) in (select * from ${asRows(dropped)})`;
    await tx.delete(eventConnections).where(and(eq(tourId, tour.id), isDropped));
  }
}

export async function removeEvents(write: TourWrite, removed: TourEvent[]): Promise<void> {
  if (removed.length === 0) return;
  const { tx, tour } = write;
  const ids = removed.map((event) => event.id);
  await write.resize(removed.map((before) => ({ before, after: null })));
  await write.delete("events", ids);
  // The crew's rows are never read again, and can be hundreds for each event.
  const { tourId, userId, eventId } = eventConnections;
  const promoters = await tx
    .update(eventConnections)
    .set({ connectedAt: write.cursor })
    .where(and(eq(tourId, tour.id), isAnyOf(userId, await promoterIds(tx, tour.id)), isAnyOf(eventId, ids)))
    .returning({ userId });
  write.resetPromoters(promoters.map((promoter) => promoter.userId));
}
