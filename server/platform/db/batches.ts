import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises";

const LOOK_UP_PATIENCE_MS = 20;

type Batch<Item, Result> = { items: Item[]; results: Promise<(Result | Error)[]> };

/**
 * Gathers the items of one key into batches, and runs one batch of a key at a time. An item only ever joins
 * a batch that has not started, so its result is never older than its asking. With `patienceMs`, a batch waits
 * no longer than that for the one before, so a stuck one holds up no other.
 */
export function inBatches<Item, Result>(
  run: (key: string, items: Item[]) => Promise<(Result | Error)[]>,
  patienceMs?: number,
): (key: string, item: Item) => Promise<Result> {
  const gathering = new Map<string, Batch<Item, Result>>();
  const running = new Map<string, Promise<unknown>>();

  async function runInTurn(key: string, items: Item[]): Promise<(Result | Error)[]> {
    const earlier = running.get(key);
    if (earlier)
      await Promise.allSettled([patienceMs ? Promise.race([earlier, sleep(patienceMs)]) : earlier]);
    await nextTurn();
    gathering.delete(key);
    const results = run(key, items).finally(() => {
      if (running.get(key) === results) running.delete(key);
    });
    running.set(key, results);
    return results;
  }

  function open(key: string): Batch<Item, Result> {
    const items: Item[] = [];
    const batch = { items, results: runInTurn(key, items) };
    gathering.set(key, batch);
    return batch;
  }

  return async (key, item) => {
    const { items, results } = gathering.get(key) ?? open(key);
    const index = items.push(item) - 1;
    const result = (await results)[index] as Result | Error;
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
