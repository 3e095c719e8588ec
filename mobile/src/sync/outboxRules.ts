import type { RefusalCode } from "@lobbycall/domain/refusal";
import type { Conflict } from "@lobbycall/domain/schemas/edit";

import { type Change, type ConflictNotice, itemsThatAre, type OutboxItem } from "./outboxItems";

/** One step of the outbox: the items to store, in place of any with their ids, and the items to forget. */
export type Step = { put?: OutboxItem[]; drop?: OutboxItem[] };

function withdraws(change: Change, { change: disputed, conflict }: ConflictNotice): boolean {
  if (change.kind === "seen" || change.id !== disputed.id) return false;
  return !("set" in change) || Object.keys(change.set).some((field) => field in conflict.yourFields);
}

const waitingAfter = (items: OutboxItem[], { id }: OutboxItem) =>
  itemsThatAre("waiting", items.slice(items.findIndex((item) => item.id === id) + 1));

type Made = Pick<OutboxItem, "id" | "tourId" | "madeAt"> & { change: Change };

export function afterMaking(items: OutboxItem[], made: Made[]): Step {
  const first = (items.at(-1)?.order ?? 0) + 1;
  return {
    put: made.map((item, index) => ({ status: "waiting", ...item, order: first + index })),
    drop: itemsThatAre("conflict", items).filter((notice) =>
      made.some(({ change }) => withdraws(change, notice)),
    ),
  };
}

export function afterAnswer(items: OutboxItem[], item: OutboxItem, conflicts: Conflict[]): Step {
  const { change } = item;
  if (!("set" in change) || conflicts.length === 0) return { put: [{ ...item, status: "sent" }] };

  const later = waitingAfter(items, item);
  const isDisputed = (field: string) => conflicts.some(({ yourFields }) => field in yourFields);
  const shared = {
    ...item,
    status: "conflict",
    change,
    isRestSaved: !Object.keys(change.set).every(isDisputed),
  } as const;
  const notices = conflicts
    .map((conflict, index) => ({ ...shared, id: `${item.id}.${index}`, conflict }))
    .filter((notice) => !later.some((edit) => withdraws(edit.change, notice)));
  // The connection may drop before the next read, and a value that lost must not stay on show until then.
  const lost = conflicts.filter(({ kept }) => kept === "theirs").map(({ theirFields }) => theirFields);
  const decided = { ...change, set: Object.assign({}, change.set, ...lost) };
  return { put: [...notices, { ...item, status: "sent", change: decided }] };
}

function needs(change: Change, recordIds: Set<string>): boolean {
  if (change.kind === "seen") return false;
  return recordIds.has(change.id) || (change.kind === "event" && recordIds.has(change.set.legId ?? ""));
}

function settingAside(
  items: OutboxItem[],
  reason: RefusalCode,
  isWorthTelling: (change: Change) => boolean,
): Required<Step> {
  return {
    put: items
      .filter(({ change }) => isWorthTelling(change))
      .map((item) => ({ ...item, status: "refused", reason })),
    drop: items.filter(({ change }) => !isWorthTelling(change)),
  };
}

const holdsText = (change: Change) => "set" in change;

/** Sets an item aside, and with it the edits of whatever it would have created. */
export function afterRefusal(items: OutboxItem[], item: OutboxItem, reason: RefusalCode): Step {
  const neverCreated = new Set<string>();
  const refused = [item, ...waitingAfter(items, item)].filter(({ id, change }) => {
    if (id !== item.id && !needs(change, neverCreated)) return false;
    if ("isNew" in change && change.isNew) neverCreated.add(change.id);
    return true;
  });
  const isFailedDeletion = (change: Change) =>
    change === item.change && change.kind !== "seen" && reason !== "not_found";
  return settingAside(refused, reason, (change) => holdsText(change) || isFailedDeletion(change));
}

/** All of a lost tour goes, except what the person typed and the server never took. */
export function afterLosingTour(items: OutboxItem[], tourId: string): Step {
  const ofTour = items.filter((item) => item.tourId === tourId);
  const { put, drop } = settingAside(itemsThatAre("waiting", ofTour), "not_found", holdsText);
  return { put, drop: [...drop, ...itemsThatAre("sent", ofTour), ...itemsThatAre("conflict", ofTour)] };
}

export function stepped(items: OutboxItem[], { put = [], drop = [] }: Step): OutboxItem[] {
  const replaced = new Set([...put, ...drop].map(({ id }) => id));
  return [...items.filter(({ id }) => !replaced.has(id)), ...put].sort(
    (a, b) => a.order - b.order || a.madeAt - b.madeAt || (a.id < b.id ? -1 : 1),
  );
}
