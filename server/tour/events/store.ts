import { isSame, type Stamps } from "@lobbycall/domain/edits/merge";
import { flightKeyOf } from "@lobbycall/domain/flights/hop";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { slicesOf } from "@lobbycall/domain/slicesOf";
import { and, eq, sql } from "drizzle-orm";

import { eventConnections } from "./tables";
import { mapGivingWay } from "../../platform/longLists";
import { isAnyOf } from "../conditions";
import { promoterIds } from "../members/queries";
import type { TourWrite } from "../writing/tourWrite";

const CONNECTIONS_AT_ONCE = 5_000;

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

  const added: Connection[] = [];
  const dropped: Connection[] = [];
  await mapGivingWay(versions, ({ before, after }) => {
    const [coming, going] = [connectionsOnlyIn(after, before), connectionsOnlyIn(before, after)];
    added.push(...coming);
    dropped.push(...going);
    // Its people, parties and leg decide which of those its promoters may see.
    const pointsElsewhere = before?.legId !== after.legId || !isSame(before.partyIds, after.partyIds);
    if (coming.length + going.length > 0 || pointsElsewhere) {
      write.resetPromoters([...(before?.connectedUserIds ?? []), ...after.connectedUserIds]);
    } else {
      write.tellPromoters(after.connectedUserIds);
    }
  });
  await storeConnections(write, added, dropped);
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
  await mapGivingWay(slicesOf(added, CONNECTIONS_AT_ONCE), (slice) =>
    tx
      .insert(eventConnections)
      .select(sql`select ${tour.id}::uuid, *, ${cursor}::timestamptz from ${asRows(slice)}`)
      .onConflictDoNothing(),
  );
  await mapGivingWay(slicesOf(dropped, CONNECTIONS_AT_ONCE), (slice) => {
    const isDropped = sql`(${userId}, ${eventId}) in (select * from ${asRows(slice)})`;
    return tx.delete(eventConnections).where(and(eq(tourId, tour.id), isDropped));
  });
}

export async function removeEvents(write: TourWrite, removed: TourEvent[]): Promise<void> {
  if (removed.length === 0) return;
  const { tx, tour } = write;
  const ids = removed.map((event) => event.id);
  await write.resize(removed.map((before) => ({ before, after: null })));
  await write.delete("events", ids);
  // The crew's rows are never read again, and can be hundreds for each event.
  const { tourId, userId, eventId } = eventConnections;
  const marked = tx.$with("marked").as(
    tx
      .update(eventConnections)
      .set({ connectedAt: write.cursor })
      .where(and(eq(tourId, tour.id), isAnyOf(userId, await promoterIds(tx, tour.id)), isAnyOf(eventId, ids)))
      .returning({ userId }),
  );
  const promoters = await tx.with(marked).selectDistinct().from(marked);
  write.resetPromoters(promoters.map((promoter) => promoter.userId));
}
