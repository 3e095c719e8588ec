import { setImmediate as nextTurn } from "node:timers/promises";

type Batch<Item, Result> = { items: Item[]; results: Promise<(Result | Error)[]> };

/**
 * Gathers the items of one key into batches, and runs one batch of a key at a time. An item only ever joins
 * a batch that has not started, so its result is never older than its asking.
 */
export function inBatches<Item, Result>(
  run: (key: string, items: Item[]) => Promise<(Result | Error)[]>,
): (key: string, item: Item) => Promise<Result> {
  const gathering = new Map<string, Batch<Item, Result>>();
  const running = new Map<string, Promise<unknown>>();

  async function runInTurn(key: string, items: Item[]): Promise<(Result | Error)[]> {
    await Promise.allSettled([running.get(key)]);
    await nextTurn();
    gathering.delete(key);
    const results = run(key, items).finally(() => running.delete(key));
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

/** Gathers the items of one moment into a batch that waits for no earlier one, so a stuck batch holds up no other. */
export function inOverlappingBatches<Item, Result>(
  run: (items: Item[]) => Promise<Result[]>,
): (item: Item) => Promise<Result> {
  let started = 0;
  const gather = inBatches<Item, Result>((_, items) => {
    started++;
    return run(items);
  });
  return (item) => gather(`batch ${started}`, item);
}
