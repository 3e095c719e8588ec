import { LIMITS } from "@lobbycall/domain/limits";
import { Refusal } from "@lobbycall/domain/refusal";
import type { Conflict } from "@lobbycall/domain/schemas/edit";
import type { Locale, Me } from "@lobbycall/domain/schemas/user";

import { applyRead } from "./applyRead";
import type { Copies } from "./copies";
import type { Outbox } from "./outbox";
import { itemsThatAre, type OutboxItem } from "./outboxItems";
import { afterAnswer, afterRefusal } from "./outboxRules";
import type { Backend } from "../../api/backend";
import { Unreachable } from "../../api/unreachable";
import type { Account } from "../store/account";

export type Replica = Account & { copies: Copies; outbox: Outbox };

async function deliver(
  backend: Backend,
  { id, tourId, madeAt, change }: OutboxItem,
  now: number,
): Promise<Conflict[]> {
  const edit = <Fields>({ set, base }: { set: Fields; base: Fields }) => ({
    editId: id,
    ageMs: Math.max(0, now - madeAt),
    set,
    base,
  });
  switch (change.kind) {
    case "event":
      return (await backend.events.edit(tourId, change.id, edit(change))).conflicts;
    case "leg":
      return (await backend.legs.edit(tourId, change.id, edit(change))).conflicts;
    case "tour":
      return (await backend.tours.edit(tourId, edit(change))).conflicts;
    case "deleteEvent":
      return backend.events.delete(tourId, change.id).then(() => []);
    case "deleteLeg":
      return backend.legs.delete(tourId, change.id).then(() => []);
    case "seen":
      return backend.changes.markSeen(tourId, change.changedAt).then(() => []);
  }
}

/** A 401 or a 429 says nothing of the request itself, which is worth making again. */
function isFinal(error: unknown): error is Refusal {
  return error instanceof Refusal && error.status !== 401 && error.status !== 429;
}

/** The single requests that keep a device in step. Once `signal` aborts, no answer to any of them is used. */
export function createExchange(replica: Replica, backend: Backend, signal: AbortSignal) {
  const { copies, outbox, device, getState, update } = replica;

  const unlessAbandoned = <T>(request: Promise<T>) =>
    request.finally(() => {
      if (signal.aborted) throw new Unreachable();
    });

  /** With `until`, the server holds the request until there is news or that signal aborts. Resolves to whether there was. */
  async function read(tourId: string, until?: AbortSignal): Promise<boolean> {
    const copy = getState().confirmed[tourId];
    const since = copy?.cursor;
    const sent = itemsThatAre("sent", getState().outbox).filter((item) => item.tourId === tourId);
    const options = until ? { since, wait: LIMITS.waitSeconds, signal: until } : { since };
    try {
      const answer = await unlessAbandoned(backend.tours.read(tourId, options));
      await copies.keep(applyRead(copy, answer), sent);
      return answer.cursor !== since;
    } catch (error) {
      if (!isFinal(error) || error.code !== "not_found") throw error;
      await copies.drop(tourId);
      await outbox.change(() => ({ drop: sent }));
      return true;
    }
  }

  return {
    read,

    /** Resolves to the user, and to the tours whose copies are behind, the active ones first. */
    async list(): Promise<{ me: Me; behind: string[] }> {
      const [tours, me] = await unlessAbandoned(Promise.all([backend.tours.list(), backend.me.read()]));
      const { confirmed } = getState();
      const behind = tours.filter(({ id, cursor }) => confirmed[id]?.cursor !== cursor);
      const current = tours.flatMap((tour) => (behind.includes(tour) ? [] : (confirmed[tour.id] ?? [])));
      await unlessAbandoned(
        Promise.all([copies.setList(tours), ...current.map((copy) => copies.keep(copy))]),
      );
      behind.sort((a, b) => Number(a.status === "archived") - Number(b.status === "archived"));
      return { me, behind: behind.map(({ id }) => id) };
    },

    async send(item: OutboxItem): Promise<void> {
      try {
        const conflicts = await unlessAbandoned(deliver(backend, item, device.now()));
        await outbox.settle(item, (items) => afterAnswer(items, item, conflicts));
      } catch (error) {
        if (!isFinal(error)) throw error;
        await outbox.settle(item, (items) => afterRefusal(items, item, error.code));
      }
      update({ online: true });
    },

    sendLocale: (locale: Locale) => unlessAbandoned(backend.me.update({ locale })),
  };
}
