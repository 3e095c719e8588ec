import pLimit, { type LimitFunction } from "p-limit";

/** One write holds the tour's lock, and the next stands ready for it. */
const AT_ONCE = 2;

const queues = new Map<string, { limit: LimitFunction; size: number }>();

/** A tour's writes wait here, and not on its lock, where each would keep a connection from every other tour. */
export async function inTurn<T>(tourId: string, work: () => Promise<T>): Promise<T> {
  const queue = queues.get(tourId) ?? { limit: pLimit(AT_ONCE), size: 0 };
  queues.set(tourId, queue);
  queue.size++;
  try {
    return await queue.limit(work);
  } finally {
    if (--queue.size === 0) queues.delete(tourId);
  }
}
