import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises";

import { mapGivingWay } from "../longLists";

const LOOK_UP_PATIENCE_MS = 20;

type Asker<Item, Result> = { item: Item; settle(result: Result | Error): void };

/**
 * Gathers the items of one key into batches, and runs one batch of a key at a time. An item only ever joins
 * a batch that has not started, so its result is never older than its asking. With `patienceMs`, a batch waits
 * no longer than that for the one before, so a stuck one holds up no other.
 */
export function inBatches<Item, Result>(
  run: (key: string, items: Item[]) => Promise<(Result | Error)[]>,
  patienceMs?: number,
): (key: string, item: Item) => Promise<Result> {
  const gathering = new Map<string, Asker<Item, Result>[]>();
  const running = new Map<string, Promise<unknown>>();

  async function runInTurn(key: string, askers: Asker<Item, Result>[]): Promise<void> {
    const earlier = running.get(key);
    if (earlier)
      await Promise.allSettled([patienceMs ? Promise.race([earlier, sleep(patienceMs)]) : earlier]);
    await nextTurn();
    gathering.delete(key);
    const items = askers.map(({ item }) => item);
    const results = run(key, items).finally(() => {
      if (running.get(key) === results) running.delete(key);
    });
    running.set(key, results);
    // Each asker goes on to send its answer, and there can be hundreds.
    await mapGivingWay(await results, (result, index) => askers[index]?.settle(result));
  }

  function open(key: string): Asker<Item, Result>[] {
    const askers: Asker<Item, Result>[] = [];
    gathering.set(key, askers);
    runInTurn(key, askers).catch((error: Error) => askers.forEach(({ settle }) => settle(error)));
    return askers;
  }

  return async (key, item) => {
    const askers = gathering.get(key) ?? open(key);
    const result = await new Promise<Result | Error>((settle) => askers.push({ item, settle }));
    if (result instanceof Error) throw result;
    return result;
  };
}

/** Whoever asks during a look-up shares the next, so the busier the server is, the fewer it makes for each. */
export function sharedLookUp<Item, Result>(
  run: (items: Item[]) => Promise<Result[]>,
): (item: Item) => Promise<Result> {
  const gather = inBatches<Item, Result>((_, items) => run(items), LOOK_UP_PATIENCE_MS);
  return (item) => gather("all", item);
}
