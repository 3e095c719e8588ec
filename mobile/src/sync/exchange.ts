import { LIMITS } from "@lobbycall/domain/limits";
import { Refusal } from "@lobbycall/domain/refusal";
import { withGapsFilled } from "@lobbycall/domain/rollback/earlierApp";
import type { TourRead } from "@lobbycall/domain/schemas/tourRead";
import type { Locale, Me } from "@lobbycall/domain/schemas/user";

import { afterAnswer } from "./afterAnswer";
import { applyRead } from "./applyRead";
import type { Copies } from "./copies";
import { deliver } from "./deliver";
import type { Outbox } from "./outbox";
import { awaitsRead, editsIn, itemsThatAre, type OutboxItem } from "./outboxItems";
import { afterFailing, afterRefusal } from "./outboxRules";
import { idOf, withOrWithout } from "./records";
import { createRestoreChecks } from "./restores";
import type { Rollbacks } from "./rollbacks";
import type { ClockReading } from "./serverClock";
import type { Backend } from "../../api/backend";
import { Unreachable } from "../../api/unreachable";
import { Unreadable } from "../../api/unreadable";
import { logError } from "../device/errorLog";
import type { Account } from "../store/account";
import { ACCOUNT } from "../store/state";

export type Replica = Account & { copies: Copies; outbox: Outbox; rollbacks: Rollbacks };

/** Signed out, too slow, too often, or a gateway with no server behind it: none says anything of the edit. */
const isOutageStatus = (status: number) => status < 400 || status > 500 || [401, 408, 429].includes(status);

/** A 500 may be this edit's own fault. So may a proxy's 403 or 413, and an error in the app itself. */
function isOutage(error: unknown): boolean {
  return (error instanceof Refusal || error instanceof Unreachable) && isOutageStatus(error.status ?? 0);
}

/** The single requests that keep a device in step. Once `signal` aborts, no answer to any of them is used. */
export function createExchange(replica: Replica, backend: Backend, signal: AbortSignal) {
  const { copies, rollbacks, outbox, device, getState, update } = replica;
  const beingRead = new Set<string>();
  /** The items that were answered with no outage since, and so with no restore. */
  const justSent = new Set<string>();

  const unlessAbandoned = <T>(request: Promise<T>) =>
    request
      .catch((error: unknown) => {
        if (isOutage(error)) justSent.clear();
        throw error;
      })
      .finally(() => {
        if (signal.aborted) throw new Unreachable();
      });
  const restores = createRestoreChecks(replica, backend, unlessAbandoned);

  /** Notes whether the answer about a tour or the account could be read, and resolves to it if so. */
  async function ifReadable<T>(about: string, request: Promise<T>): Promise<T | undefined> {
    const answer = await unlessAbandoned(request).catch((error: unknown) => {
      if (!(error instanceof Unreadable)) throw error;
      logError("reading an answer", error);
      return undefined;
    });
    update({ unreadableAnswers: withOrWithout(getState().unreadableAnswers, about, !answer) });
    return answer;
  }

  /** Asks from the cursor first, since only that tells whether the tour went back. */
  async function readInFull(tourId: string, since?: string): Promise<TourRead> {
    const answer = await backend.tours.read(tourId, { since });
    return answer.full ? answer : backend.tours.read(tourId, {});
  }

  /** With `until`, the server holds the request until there is news or that signal aborts. Resolves to whether there was. */
  async function read(tourId: string, until?: AbortSignal): Promise<boolean> {
    const sentEarlier = itemsThatAre("sent", getState().outbox).filter(
      (item) => item.tourId === tourId && !justSent.has(item.id) && editsIn(item.change).length > 0,
    );
    if (sentEarlier.length > 0) await restores.queueAgainIfLost(sentEarlier);

    const copy = getState().confirmed[tourId];
    const since = copy?.cursor;
    const isOfEarlierApp = getState().needFullRead.includes(tourId);
    const finished = getState().outbox.filter((item) => awaitsRead(item) && item.tourId === tourId);
    const options = until ? { since, wait: LIMITS.waitSeconds, signal: until } : { since };
    beingRead.add(tourId);
    try {
      const asking = isOfEarlierApp ? readInFull(tourId, since) : backend.tours.read(tourId, options);
      const answer = await ifReadable(tourId, asking);
      if (!answer) return false;
      const newCopy = applyRead(copy, answer);
      if (copy && answer.wentBackTo)
        await rollbacks.keep(
          isOfEarlierApp ? withGapsFilled(copy, newCopy) : copy,
          newCopy,
          answer.wentBackTo,
        );
      await copies.keep(newCopy, finished);
      await rollbacks.follow(newCopy);
      return answer.cursor !== since;
    } catch (error) {
      if (!(error instanceof Refusal) || error.code !== "not_found") throw error;
      await restores.keepIfLost(copy ? [copy] : []);
      await copies.drop(tourId);
      await outbox.change(() => ({ drop: finished }));
      return true;
    } finally {
      beingRead.delete(tourId);
    }
  }

  return {
    read,

    /** Resolves to the user, and to the tours whose copies are behind, the active ones first. */
    async list(): Promise<{ me?: Me; behind: string[] }> {
      // Without signal this is tried every few seconds, so a clock step is stored before the app is closed.
      void outbox.followClock();
      let clocks: ClockReading | undefined;
      const listing = backend.tours.list((serverTime) => (clocks = { serverTime, deviceTime: device.now() }));
      const answers = await ifReadable(ACCOUNT, Promise.all([listing, backend.me.read()]));
      if (clocks) await unlessAbandoned(outbox.followServerTime(clocks));
      if (!answers)
        return { behind: (getState().listed ?? []).filter(({ status }) => status === "active").map(idOf) };

      const [tours, me] = answers;
      const gone = Object.values(getState().confirmed).filter(
        ({ tour }) => !tours.some(({ id }) => id === tour.id),
      );
      await restores.keepIfLost(gone);
      const { confirmed, needFullRead, unreadableAnswers } = getState();
      // Storing again a copy that is being read could put it over the newer one.
      const inDoubt = [...needFullRead, ...unreadableAnswers, ...beingRead];
      const behind = tours.filter(
        ({ id, cursor }) => confirmed[id]?.cursor !== cursor || inDoubt.includes(id),
      );
      const current = tours.flatMap((tour) => (behind.includes(tour) ? [] : (confirmed[tour.id] ?? [])));
      await unlessAbandoned(
        Promise.all([copies.setList(tours), ...current.map((copy) => copies.keep(copy))]),
      );
      behind.sort((a, b) => Number(a.status === "archived") - Number(b.status === "archived"));
      return { me, behind: behind.map(idOf) };
    },

    /** Resolves to false if the item failed in a way that may be its own fault. An outage rejects. */
    async send(queued: OutboxItem): Promise<boolean> {
      await outbox.followClock();
      const item = getState().outbox.find(({ id }) => id === queued.id) ?? queued;
      try {
        const results = await unlessAbandoned(deliver(backend, item, device.now));
        justSent.add(item.id);
        await outbox.settle(item, (items) => afterAnswer(items, item, results));
      } catch (error) {
        if (isOutage(error)) throw error;
        logError("sending an edit", error);
        if (!(error instanceof Refusal) || error.code === "internal") return false;
        await outbox.settle(item, (items) => afterRefusal(items, item, error.code));
      }
      update({ online: true });
      return true;
    },

    giveUp: (item: OutboxItem) => outbox.settle(item, (items) => afterFailing(items, item)),

    sendLocale: (locale: Locale) => unlessAbandoned(backend.me.update({ locale })),
  };
}
