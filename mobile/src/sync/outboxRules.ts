import type { RefusalCode } from "@lobbycall/domain/refusal";

import { shownNotices, supersedes } from "./conflictNotices";
import { dependantsOf, lostWithout, rebasedWithout } from "./dependants";
import { withOnlyTyped } from "./forgetting";
import {
  awaitsRead,
  type Change,
  editsIn,
  holdsText,
  isEdit,
  isUnknownToServer,
  itemsThatAre,
  mayRetry,
  type OutboxItem,
} from "./outboxItems";
import { idOf } from "./records";

/** One step of the outbox: the items to store, in place of any with their ids, and the items to forget. */
export type OutboxStep = { put?: OutboxItem[]; drop?: OutboxItem[] };

const itemsAfter = (items: OutboxItem[], { id }: OutboxItem) =>
  items.slice(items.findIndex((item) => item.id === id) + 1);
const waitingAfter = (items: OutboxItem[], item: OutboxItem) =>
  itemsThatAre("waiting", itemsAfter(items, item));
const alikeAfter = (items: OutboxItem[], item: OutboxItem) =>
  itemsAfter(items, item).filter(({ status }) => status === item.status);

type Made = Pick<OutboxItem, "id" | "tourId" | "madeAt" | "lastContact" | "cursor"> & { change: Change };

export function afterMaking(items: OutboxItem[], made: Made[]): OutboxStep {
  const first = (items.at(-1)?.order ?? 0) + 1;
  return {
    put: made.map((item, index) => ({ status: "waiting", ...item, order: first + index })),
    drop: shownNotices(items).filter((notice) =>
      made.some(({ change }) => editsIn(change).some((edit) => supersedes(edit, notice))),
    ),
  };
}

/** Moves the items that are worth telling of to Not saved, and forgets the rest. */
function settingAside(
  items: OutboxItem[],
  reason: RefusalCode,
  isWorthTelling: (item: OutboxItem) => boolean,
  cause?: OutboxItem,
): Required<OutboxStep> {
  return {
    put: items.filter(isWorthTelling).map((item) => ({
      ...item,
      status: "refused",
      reason,
      reasons: {},
      isUntold: reason === "changed_since",
      setAsideWith: cause && cause !== item ? cause.id : null,
    })),
    drop: items.filter((item) => !isWorthTelling(item)),
  };
}

/** Sets an item aside, and with it those that are lost without it. Nobody need hear of deleting what is not there. */
export function afterRefusal(
  items: OutboxItem[],
  item: OutboxItem,
  reason: RefusalCode,
): Required<OutboxStep> {
  const { lost, left } = lostWithout(item, waitingAfter(items, item));
  const refused = [item, ...lost];
  const edits = refused.flatMap(({ change }) => editsIn(change));
  const neverAdded = new Set(edits.filter((edit) => "isNew" in edit && edit.isNew).map(idOf));
  const isWorthTelling = (one: OutboxItem) =>
    holdsText(one) ||
    ((reason !== "not_found" || isUnknownToServer(item, reason)) &&
      editsIn(one.change).some(({ id }) => !neverAdded.has(id)));
  const { put, drop } = settingAside(refused, reason, isWorthTelling, item);
  return { put: [...put, ...left], drop };
}

/** Sets aside an item that the server keeps failing on, with all that builds on it, so that the rest can leave. */
export function afterFailing(items: OutboxItem[], item: OutboxItem): OutboxStep {
  return settingAside([item, ...dependantsOf(item, waitingAfter(items, item))], "internal", isEdit, item);
}

/** Those that were set aside together wait again, with their ids and places, so each still takes effect once. */
export function afterRetrying(items: OutboxItem[], itemId: string): OutboxStep {
  const failed = itemsThatAre("refused", items).filter(mayRetry);
  const causeId = failed.find(({ id }) => id === itemId)?.setAsideWith ?? itemId;
  const together = failed.filter(({ id, setAsideWith }) => (setAsideWith ?? id) === causeId);
  return {
    put: together.map(({ reason, reasons, isUntold, setAsideWith, ...item }) => ({
      ...item,
      status: "waiting",
    })),
  };
}

/** Their author has read of these. Only a refused text stays, under Not saved. */
export function afterTelling(items: OutboxItem[], itemIds: string[]): OutboxStep {
  const told = items.filter(({ id }) => itemIds.includes(id));
  const kept = itemsThatAre("refused", told).filter(holdsText);
  return {
    put: kept.map((item) => ({ ...item, isUntold: false })),
    drop: told.filter((item) => !kept.some(({ id }) => id === item.id)),
  };
}

/** An unsaved item and those that go if it is discarded. Empty if it has been sent meanwhile. */
export function discardedWith(items: OutboxItem[], itemId: string): OutboxItem[] {
  const item = items.find(({ id }) => id === itemId);
  // What the server refused is never sent again, and each such item may hold the only copy of a text.
  if (item?.status === "refused" && !mayRetry(item)) return [item];
  if (item?.status !== "waiting" && item?.status !== "refused") return [];
  return [item, ...lostWithout(item, alikeAfter(items, item)).lost];
}

export function afterDiscarding(items: OutboxItem[], itemId: string): OutboxStep {
  const going = discardedWith(items, itemId);
  const [first] = going;
  if (!first) return {};
  const later = alikeAfter(items, first);
  const left = going.length > 1 ? lostWithout(first, later).left : [];
  const staying = stepped(later, { put: left, drop: going });
  const takenBack = itemsThatAre("waiting", going).map((item): OutboxItem => ({
    ...item,
    status: "discarded",
  }));
  return {
    put: [...takenBack, ...stepped(left, { put: rebasedWithout(first, staying) })],
    drop: itemsThatAre("refused", going),
  };
}

/** All of a lost tour goes, except what the person typed and the server never took. */
export function afterLosingTour(items: OutboxItem[], tourId: string): OutboxStep {
  const ofTour = items.filter((item) => item.tourId === tourId);
  const unsaved = ofTour.filter(({ status }) => status === "waiting" || status === "refused");
  const { put, drop } = settingAside(unsaved, "not_found", holdsText);
  return {
    put: put.map(withOnlyTyped),
    drop: [...drop, ...ofTour.filter(awaitsRead), ...itemsThatAre("conflict", ofTour)],
  };
}

export function stepped(items: OutboxItem[], { put = [], drop = [] }: OutboxStep): OutboxItem[] {
  const replaced = new Set([...put, ...drop].map(({ id }) => id));
  return [...items.filter(({ id }) => !replaced.has(id)), ...put].sort(
    (a, b) => a.order - b.order || a.madeAt - b.madeAt || (a.id < b.id ? -1 : 1),
  );
}
