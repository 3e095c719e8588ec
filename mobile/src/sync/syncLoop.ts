import { currentTourOf } from "@lobbycall/domain/day/currentTour";
import { Refusal } from "@lobbycall/domain/refusal";
import type { Me } from "@lobbycall/domain/schemas/user";
import { MINUTE } from "@lobbycall/domain/time/dates";

import { createCatchingUp } from "./catchingUp";
import { createExchange, type Replica } from "./exchange";
import { awaitsRead, type OutboxItem } from "./outboxItems";
import { LONGEST_PAUSE_MS, pause, pauseAfter, SHORTEST_PAUSE_MS } from "./pauses";
import type { Backend } from "../../api/backend";
import { isOffline } from "../../api/transfer";
import { logError } from "../device/errorLog";
import { ACCOUNT } from "../store/state";

const LIST_EVERY_MS = MINUTE;

/** On a signal that carries nothing, the copy's age is shown after this long, while the request goes on. */
const PATIENCE_MS = 4000;

/** How often an edit may fail, with the server answering otherwise in between, before it is set aside. */
const TRIES_PER_EDIT = 5;

export type Sync = {
  /** Looks again for something to do. */
  wake(): void;
  /** The same after an edit, which is drawn before its request is made. */
  wakeSoon(): void;
  /** Abandons the requests under way, which may hang on a network that has gone, and catches up anew. */
  refresh(): Promise<void>;
  stop(): void;
};

type SyncHost = { connect(signal: AbortSignal): Backend; acceptMe(me: Me): void };

/** Sends the queue and follows the current tour, one request after another. The other tours are read beside that. */
export function startSync(replica: Replica, { connect, acceptMe }: SyncHost): Sync {
  const { userId, device, getState, update } = replica;
  let running = new AbortController();
  let resting = new AbortController();
  let failing: { itemId: string; tries: number } | undefined;
  const awaitingCatchUp: (() => void)[] = [];

  const wake = () => resting.abort();
  const release = () => awaitingCatchUp.splice(0).forEach((resolve) => resolve());
  const isUnreadable = (about: string) => getState().unreadableAnswers.includes(about);

  function currentTourId(): string | undefined {
    const { tours, copies, chosenTourId, preferences } = getState();
    const { lastOpenedTourId } = preferences;
    return currentTourOf({ userId, tours, copies, chosenTourId, lastOpenedTourId }, device.now())?.id;
  }

  async function run(signal: AbortSignal): Promise<void> {
    const exchange = createExchange(replica, connect(signal), signal);
    const catchingUp = createCatchingUp(exchange.read, signal, afterAnotherTour);
    /** Set while there is nothing to do but listen to this tour. */
    let idle: { tourId?: string } | undefined;
    let isListDue = true;
    let failures = 0;
    let isReadFailing = false;
    const listTimer = setInterval(() => {
      isListDue = true;
      wake();
    }, LIST_EVERY_MS);
    signal.addEventListener("abort", () => clearInterval(listTimer));

    async function list(): Promise<void> {
      const patience = setTimeout(() => signal.aborted || update({ online: false }), PATIENCE_MS);
      const listed = await exchange.list().finally(() => clearTimeout(patience));
      if (listed.me) acceptMe(listed.me);
      catchingUp.setBehind(listed.behind);
      isListDue = false;
    }

    function afterAnotherTour(): void {
      if (!idle) return;
      if (catchingUp.isFailing()) release();
      else if (catchingUp.isDone() || currentTourId() !== idle.tourId) wake();
    }

    /** Stops waiting when woken, since another tour may have become the current one. The read goes on. */
    function readCurrentIfDue(until: AbortSignal): Promise<unknown> | undefined {
      const tourId = !catchingUp.isDone() && currentTourId();
      if (!tourId || !catchingUp.isDue(tourId)) return undefined;
      const reading = catchingUp.readOrJoin(tourId).then(
        () => (isReadFailing = false),
        (error: unknown) => {
          isReadFailing = !isOffline(error);
          throw error;
        },
      );
      return Promise.race([reading, new Promise((resolve) => until.addEventListener("abort", resolve))]);
    }

    async function send(item: OutboxItem, until: AbortSignal): Promise<void> {
      if (await exchange.send(item)) return;
      const tries = failing?.itemId === item.id ? failing.tries + 1 : 1;
      failing = tries < TRIES_PER_EDIT ? { itemId: item.id, tries } : undefined;
      if (!failing) return exchange.giveUp(item);
      // If the list fails too, this is an outage, and the count starts again.
      isListDue = true;
      await pause(pauseAfter(tries), until);
    }

    /** The current tour is read before a long queue is sent, if it can be: a missed change matters more. */
    function nextRequest(until: AbortSignal): Promise<unknown> | undefined {
      if (isListDue) return list();
      const reading = !isReadFailing && readCurrentIfDue(until);
      if (reading) return reading;
      const { outbox, preferences } = getState();
      const waiting = outbox.find(({ status }) => status === "waiting");
      if (waiting) return send(waiting, until);
      const { unsentLocale } = preferences;
      if (unsentLocale && !isUnreadable(ACCOUNT)) return exchange.sendLocale(unsentLocale).then(acceptMe);
      for (const { tourId } of outbox.filter(awaitsRead))
        if (!isUnreadable(tourId) && !catchingUp.isDue(tourId)) catchingUp.addBehind(tourId);
      return readCurrentIfDue(until);
    }

    async function listen(until: AbortSignal): Promise<void> {
      const tourId = currentTourId();
      idle = { tourId };
      failures = 0;
      update({ online: true });
      if (catchingUp.isDone() || catchingUp.isFailing()) release();
      void catchingUp.readInBackground();
      if (!tourId || !device.isVisible() || until.aborted) return pause(LIST_EVERY_MS, until);
      // A server that is shutting down answers at once, and must not be asked in a spin.
      const soonestRepeat = pause(SHORTEST_PAUSE_MS, until);
      const hadNews = await exchange
        .read(tourId, until)
        .catch((error) => (until.aborted && isOffline(error)) || Promise.reject(error));
      if (!hadNews) await (isUnreadable(tourId) ? pause(LONGEST_PAUSE_MS, until) : soonestRepeat);
    }

    function recover(error: unknown, until: AbortSignal): Promise<void> {
      isListDue = true;
      failing = undefined;
      const mustWait = error instanceof Refusal && error.retryAfterSeconds;
      update({ online: Boolean(mustWait) });
      release();
      return mustWait ? pause(mustWait * 1000, signal) : pause(pauseAfter(failures++), until);
    }

    while (!signal.aborted) {
      resting = new AbortController();
      const until = resting.signal;
      try {
        idle = undefined;
        await (nextRequest(until) ?? listen(until));
      } catch (error) {
        logError("keeping in step", error);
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
    // Android runs no timer of a hidden app.
    wakeSoon: () => (device.isVisible() ? void setTimeout(wake) : wake()),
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
