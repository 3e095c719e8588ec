import { setImmediate as nextTurn } from "node:timers/promises";

// One thread serves every tour, so work on a list that may be long is done a little at a time.

const LONGEST_TURN_MS = 10;

export function slicesOf<T>(items: T[], length = 250): T[][] {
  const count = Math.ceil(items.length / length);
  return Array.from({ length: count }, (_, index) => items.slice(index * length, (index + 1) * length));
}

/** Works on one item after another, and lets other requests go on in between. */
export async function mapGivingWay<T, Result>(
  items: T[],
  work: (item: T) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  let turnBegan = performance.now();
  for (const item of items) {
    if (performance.now() - turnBegan > LONGEST_TURN_MS) {
      await nextTurn();
      turnBegan = performance.now();
    }
    results.push(await work(item));
  }
  return results;
}
