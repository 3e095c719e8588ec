import { and, eq } from "drizzle-orm";

import { connectedEvents } from "../events/queries";
import { storeEvent } from "../events/store";
import { eventConnections } from "../events/tables";
import type { TourWrite } from "../writing/tourWrite";

// These follow from a change in the crew. Nobody edited the events, so the feed gets no entries.

async function replaceOnEvents(write: TourWrite, userId: string, replacements: string[]): Promise<void> {
  for (const { record } of await connectedEvents(write.tx, { tourId: write.tour.id, userId })) {
    const ids = record.connectedUserIds.flatMap((id) => (id === userId ? replacements : id));
    await storeEvent(write, record, { ...record, connectedUserIds: [...new Set(ids)] });
  }
}

export function dropConnections(write: TourWrite, userId: string): Promise<void> {
  return replaceOnEvents(write, userId, []);
}

/** Each connection keeps its time, so a promoter sees what changed while they were only invited. */
export async function passConnections(write: TourWrite, from: string, to: string): Promise<void> {
  const { tx, tour } = write;
  const held = await tx
    .select()
    .from(eventConnections)
    .where(and(eq(eventConnections.tourId, tour.id), eq(eventConnections.userId, from)));
  for (const connection of held) {
    await tx
      .insert(eventConnections)
      .values({ ...connection, userId: to })
      .onConflictDoNothing();
  }
  await replaceOnEvents(write, from, [to]);
}
