import { type Tour, tourSchema } from "@lobbycall/domain/schemas/tour";
import type { TourCopy, TourRead } from "@lobbycall/domain/schemas/tourRead";

import type { Account } from "../store/account";
import { applyRead } from "./applyRead";
import type { Outbox } from "./outbox";
import type { OutboxItem } from "./outboxItems";
import { afterLosingTour, stepped } from "./outboxRules";
import { unseenEntries } from "./overlay";
import { keepIfEqual } from "./records";
import { folderOf } from "./stored";
import { type CachedTour, createTourCache } from "./tourCache";

export type Copies = ReturnType<typeof createCopies>;

/** Keeps what the server has said of the user's tours, in the state and on the device. */
export function createCopies(account: Account, outbox: Outbox) {
  const { userId, device, getState, update, inTurn, listeners } = account;
  const cache = createTourCache(folderOf(account.storage, "cache"), device.newId);

  /** A full storage keeps its older copy, with that copy's time, while the screen shows the newer one. */
  const storeIfPossible = (write: () => Promise<void>) => inTurn(write).catch(() => {});

  function holding({ copy, updatedAt }: CachedTour) {
    const state = getState();
    const { id } = copy.tour;
    return {
      confirmed: { ...state.confirmed, [id]: copy },
      updatedAt: { ...state.updatedAt, [id]: updatedAt },
    };
  }

  function isMissing(tourId: string): boolean {
    const { listed, confirmed } = getState();
    return !confirmed[tourId] && (listed ?? []).some(({ id }) => id === tourId);
  }

  /** `included` are the sent items that the copy already shows. */
  function keep(copy: TourCopy, included: OutboxItem[] = []): Promise<void> {
    const cached = { copy, updatedAt: device.now() };
    update({ ...holding(cached), outbox: stepped(getState().outbox, { drop: included }) });
    return storeIfPossible(async () => {
      await cache.save(cached);
      await outbox.forget(included);
    });
  }

  /** Wipes every tour that is not on the list. */
  async function setList(tours: Tour[]): Promise<void> {
    const before = getState();
    const listed = keepIfEqual(
      before.listed ?? undefined,
      tours.map((tour) => tourSchema.parse(tour)),
    );
    if (listed === before.listed) return;
    const isListed = (tourId: string) => listed.some(({ id }) => id === tourId);
    const ofListed = <T>(byId: Record<string, T>) =>
      Object.fromEntries(Object.entries(byId).filter(([id]) => isListed(id)));
    update({ listed, confirmed: ofListed(before.confirmed), updatedAt: ofListed(before.updatedAt) });

    for (const { id } of before.tours.filter((tour) => !isListed(tour.id))) {
      await outbox.change((items) => afterLosingTour(items, id));
      await listeners.wipe.tell(id);
    }
    await storeIfPossible(() => cache.saveList(getState().listed ?? listed));
  }

  return {
    loadList: () => inTurn(async () => update({ listed: await cache.loadList() })),

    load: (tours: Tour[]) =>
      inTurn(async () => {
        for (const cached of await Promise.all(tours.map(({ id }) => cache.load(id)))) {
          if (cached && isMissing(cached.copy.tour.id)) update(holding(cached));
        }
      }),

    setList,

    drop: (tourId: string) => setList((getState().listed ?? []).filter(({ id }) => id !== tourId)),

    /** Notes that a copy is still current. */
    confirm: (copy: TourCopy) => keep(copy),

    accept(tourId: string, read: TourRead, included: OutboxItem[]): Promise<void> {
      const before = getState().confirmed[tourId];
      const stored = keep(applyRead(before, read), included);
      const shown = getState().copies[tourId];
      const news =
        before && shown
          ? unseenEntries(shown, userId).filter((entry) => entry.changedAt > before.cursor)
          : [];
      if (news.length > 0) void listeners.changes.tell(tourId, news);
      return stored;
    },
  };
}
