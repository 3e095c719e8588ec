import type { Paced } from "@lobbycall/domain/batch/paced";
import { setImmediate as nextTurn } from "node:timers/promises";

// One thread serves every tour, so work on a list that may be long is done a little at a time.

const LONGEST_TURN_MS = 10;

export function slicesOf<T>(items: T[], length = 250): T[][] {
  const count = Math.ceil(items.length / length);
  return Array.from({ length: count }, (_, index) => items.slice(index * length, (index + 1) * length));
}

/** The result lets other requests go on, whenever it is called after a long enough turn. */
function startTurn(): () => Promise<void> {
  let began = performance.now();
  return async () => {
    if (performance.now() - began <= LONGEST_TURN_MS) return;
    await nextTurn();
    began = performance.now();
  };
}

/** Works on one item after another, and lets other requests go on in between. */
export async function mapGivingWay<T, Result>(
  items: T[],
  work: (item: T, index: number) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const giveWay = startTurn();
  for (const item of items) {
    await giveWay();
    results.push(await work(item, results.length));
  }
  return results;
}

export async function runGivingWay<Result>(work: Paced<Result>): Promise<Result> {
  for (const giveWay = startTurn(); ; await giveWay()) {
    const next = work.next();
    if (next.done) return next.value;
  }
}
