import { LIMITS } from "@lobbycall/domain/limits";
import { Refusal } from "@lobbycall/domain/refusal";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { Locale, Me } from "@lobbycall/domain/schemas/user";

import { afterAnswer } from "./afterAnswer";
import { applyRead } from "./applyRead";
import type { Copies } from "./copies";
import { deliver } from "./deliver";
import type { Outbox } from "./outbox";
import { awaitsRead, type OutboxItem } from "./outboxItems";
import { afterFailing, afterRefusal } from "./outboxRules";
import { idOf, withOrWithout } from "./records";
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

  const unlessAbandoned = <T>(request: Promise<T>) =>
    request.finally(() => {
      if (signal.aborted) throw new Unreachable();
    });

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

  /** A tour that was made or joined after a restored backup is gone from the list, though nobody took it away. */
  async function keepIfLostInRestore(gone: TourCopy[]): Promise<void> {
    const restore = gone.length > 0 && (await unlessAbandoned(backend.server.info())).restore;
    if (!restore) return;
    const wasLost = (time = "") => restore.backupAt < time && time < restore.restoredAt;
    const departures = await unlessAbandoned(backend.members.listDepartures());
    for (const copy of gone) {
      if (departures.some(({ tourId }) => tourId === copy.tour.id)) continue;
      const me = copy.members.find((member) => member.userId === replica.userId);
      // For a mailed invite, `invitedAt` is when it was sent: the person may have joined after the backup.
      if (wasLost(me?.invitedAt) || (me?.formerIds.length && wasLost(copy.cursor)))
        await rollbacks.keep(getState().copies[copy.tour.id] ?? copy, null, restore.backupAt);
    }
  }

  /** With `until`, the server holds the request until there is news or that signal aborts. Resolves to whether there was. */
  async function read(tourId: string, until?: AbortSignal): Promise<boolean> {
    const copy = getState().confirmed[tourId];
    const since = getState().needFullRead.includes(tourId) ? undefined : copy?.cursor;
    const finished = getState().outbox.filter((item) => awaitsRead(item) && item.tourId === tourId);
    const options = until ? { since, wait: LIMITS.waitSeconds, signal: until } : { since };
    beingRead.add(tourId);
    try {
      const answer = await ifReadable(tourId, backend.tours.read(tourId, options));
      if (!answer) return false;
      const newCopy = applyRead(copy, answer);
      if (copy && answer.wentBackTo) await rollbacks.keep(copy, newCopy, answer.wentBackTo);
      await copies.keep(newCopy, finished);
      await rollbacks.follow(newCopy);
      return answer.cursor !== since;
    } catch (error) {
      if (!(error instanceof Refusal) || error.code !== "not_found") throw error;
      await keepIfLostInRestore(copy ? [copy] : []);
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
      await keepIfLostInRestore(gone);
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
