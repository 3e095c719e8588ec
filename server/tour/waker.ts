import { sql } from "drizzle-orm";
import { EventEmitter } from "node:events";

import { tours } from "./tables";
import type { Context } from "../platform/context";
import type { Engine } from "../platform/db/engine";

const TOUR_CHANNEL = "tour_written";

/** For the `returning` of a statement on `tours`. The database delivers it to every server, on commit. */
export const wakeReaders = sql`pg_notify(${TOUR_CHANNEL}, ${tours.id}::text)`;

export type Waker = {
  /** Calls `wake` whenever the tour may have been written to, on any server. Returns the way to stop that. */
  watch(tourId: string, wake: () => void): () => void;
};

export type ContextWithWaker = Context & { waker: Waker };

export async function openWaker(engine: Engine): Promise<Waker> {
  const watchers = new EventEmitter().setMaxListeners(0);
  await engine.listen(TOUR_CHANNEL, {
    onMessage: (tourId) => watchers.emit(tourId),
    onGap: () => watchers.eventNames().forEach((tourId) => watchers.emit(tourId)),
  });
  return {
    watch(tourId, wake) {
      watchers.on(tourId, wake);
      return () => watchers.off(tourId, wake);
    },
  };
}
