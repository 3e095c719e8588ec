export const SHORTEST_PAUSE_MS = 1000;
export const LONGEST_PAUSE_MS = 15_000;

/** Grows slowly, since most outages are a lift or a tunnel. The random part spreads a whole crew's retries. */
export function pauseAfter(failures: number): number {
  return Math.min(SHORTEST_PAUSE_MS * 1.1 ** failures, LONGEST_PAUSE_MS) * (0.6 + 0.4 * Math.random());
}

/** Ends early when the signal aborts. */
export function pause(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(end, ms);
    function end() {
      clearTimeout(timer);
      signal.removeEventListener("abort", end);
      resolve();
    }
    signal.addEventListener("abort", end);
    if (signal.aborted) end();
  });
}
