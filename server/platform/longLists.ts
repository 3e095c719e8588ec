import type { Paced } from "@lobbycall/domain/batch/paced";
import { setImmediate as nextTurn } from "node:timers/promises";

// One thread serves every tour, so work on a list that may be long is done a little at a time.

/** Another tour's save needs a turn for each of its statements, and so waits about ten times this. */
const LONGEST_TURN_MS = 3;

/** The result lets other requests go on, whenever it is called after a long enough turn. */
function startTurn(): () => Promise<unknown> | undefined {
  let began = performance.now();
  const beginNext = () => (began = performance.now());
  return () => (performance.now() - began > LONGEST_TURN_MS ? nextTurn().then(beginNext) : undefined);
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
