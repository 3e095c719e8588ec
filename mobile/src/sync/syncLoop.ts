import { currentTourOf } from "@lobbycall/domain/day/currentTour";
import { Refusal } from "@lobbycall/domain/refusal";
import type { Me } from "@lobbycall/domain/schemas/user";
import { MINUTE } from "@lobbycall/domain/time/dates";

import { createExchange, type Replica } from "./exchange";
import type { Backend } from "../../api/backend";
import { Unreachable } from "../../api/unreachable";

const LIST_EVERY_MS = MINUTE;

/** On a signal that carries nothing, the copy's age is shown after this long, while the request goes on. */
const PATIENCE_MS = 4000;

const SHORTEST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 15_000;

/** Grows slowly, since most outages are a lift or a tunnel. The chance keeps a whole crew from returning at once. */
function pauseAfter(failures: number): number {
  return Math.min(SHORTEST_PAUSE_MS * 1.1 ** failures, LONGEST_PAUSE_MS) * (0.6 + 0.4 * Math.random());
}

/** Ends early when the signal aborts. */
function pause(ms: number, signal: AbortSignal): Promise<void> {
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

export type Sync = {
  /** Looks again for something to do. */
  wake(): void;
  /** Abandons the requests under way, which may hang on a network that has gone, and catches up anew. */
  refresh(): Promise<void>;
  stop(): void;
};

type Session = { connect(signal: AbortSignal): Backend; acceptMe(me: Me): void };

/** Makes one request after another, so that no answer can overtake an older one. */
export function startSync(replica: Replica, { connect, acceptMe }: Session): Sync {
  const { userId, device, getState, update } = replica;
  let running = new AbortController();
  let resting = new AbortController();
  const awaitingCatchUp: (() => void)[] = [];

  const wake = () => resting.abort();
  const release = () => awaitingCatchUp.splice(0).forEach((resolve) => resolve());
  const firstItem = (status: "waiting" | "sent") => getState().outbox.find((item) => item.status === status);

  function currentTourId(): string | undefined {
    const { tours, copies, chosenTourId, preferences } = getState();
    const { lastOpenedTourId } = preferences;
    return currentTourOf({ userId, tours, copies, chosenTourId, lastOpenedTourId }, device.now())?.id;
  }

  async function run(signal: AbortSignal): Promise<void> {
    const exchange = createExchange(replica, connect(signal), signal);
    let behind = new Set<string>();
    let isListDue = true;
    let failures = 0;
    const listTimer = setInterval(() => {
      isListDue = true;
      wake();
    }, LIST_EVERY_MS);
    signal.addEventListener("abort", () => clearInterval(listTimer));

    async function list(): Promise<void> {
      const patience = setTimeout(() => signal.aborted || update({ online: false }), PATIENCE_MS);
      const listed = await exchange.list().finally(() => clearTimeout(patience));
      acceptMe(listed.me);
      behind = new Set(listed.behind);
      isListDue = false;
    }

    /** The current tour is read before a long queue is sent: a missed change matters more. */
    function nextRequest(): Promise<unknown> | undefined {
      if (isListDue) return list();
      const read = (tourId: string) => exchange.read(tourId).then(() => behind.delete(tourId));
      const currentId = behind.size > 0 && currentTourId();
      if (currentId && behind.has(currentId)) return read(currentId);
      const waiting = firstItem("waiting");
      if (waiting) return exchange.send(waiting);
      const { unsentLocale } = getState().preferences;
      if (unsentLocale) return exchange.sendLocale(unsentLocale).then(acceptMe);
      const tourId = firstItem("sent")?.tourId ?? [...behind][0];
      return tourId ? read(tourId) : undefined;
    }

    async function listen(until: AbortSignal): Promise<void> {
      const tourId = device.isVisible() && !until.aborted && currentTourId();
      if (!tourId) return pause(LIST_EVERY_MS, until);
      // A server that is shutting down answers at once, and must not be asked in a spin.
      const soonestRepeat = pause(SHORTEST_PAUSE_MS, until);
      const hadNews = await exchange
        .read(tourId, until)
        .catch((error) => until.aborted || Promise.reject(error));
      if (!hadNews) await soonestRepeat;
    }

    function recover(error: unknown, until: AbortSignal): Promise<void> {
      isListDue = true;
      const mustWait = error instanceof Refusal && error.retryAfterSeconds;
      if (!(error instanceof Unreachable || error instanceof Refusal)) console.error(error);
      update({ online: Boolean(mustWait) });
      release();
      return mustWait ? pause(mustWait * 1000, signal) : pause(pauseAfter(failures++), until);
    }

    while (!signal.aborted) {
      resting = new AbortController();
      const until = resting.signal;
      try {
        const request = nextRequest();
        if (!request) {
          failures = 0;
          update({ online: true });
          release();
        }
        await (request ?? listen(until));
      } catch (error) {
        if (!signal.aborted) await recover(error, until);
      }
    }
  }

  function abandon(): void {
    running.abort();
    wake();
  }

  void run(running.signal);
  return {
    wake,
    refresh() {
      abandon();
      running = new AbortController();
      void run(running.signal);
      return new Promise((resolve) => awaitingCatchUp.push(resolve));
    },
    stop() {
      abandon();
      release();
    },
  };
}
