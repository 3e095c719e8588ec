import { startTransition, useEffect, useState } from "react";

/** Half a frame. */
const TURN_MS = 8;

/**
 * Calls `prepare`, which keeps what it works out, on each of a long list in short turns, so that no key has to wait.
 * It goes through each new list, and is true from when it has been through one.
 */
export function usePrepared<Item>(items: Item[] | null, prepare: (item: Item) => unknown): boolean {
  const [isPrepared, setIsPrepared] = useState(false);
  useEffect(() => {
    if (!items) return;
    const left = items.values();
    let timer: ReturnType<typeof setTimeout> | undefined;
    function takeTurn(): void {
      const end = performance.now() + TURN_MS;
      for (let next = left.next(); !next.done; next = left.next()) {
        prepare(next.value);
        if (performance.now() > end) return void (timer = setTimeout(takeTurn));
      }
      startTransition(() => setIsPrepared(true));
    }
    takeTurn();
    return () => clearTimeout(timer);
  }, [items, prepare]);
  return isPrepared;
}
