import { type Tour, tourSchema } from "@lobbycall/domain/schemas/tour";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";

import { afterReading } from "./forgetting";
import type { Outbox } from "./outbox";
import type { OutboxItem } from "./outboxItems";
import { afterLosingTour, stepped } from "./outboxRules";
import { unseenEntries } from "./overlay";
import { keepIfEqual, withOrWithout } from "./records";
import type { Rollbacks } from "./rollbacks";
import { folderOf } from "./stored";
import { type CachedTour, createTourCache } from "./tourCache";
import { logged } from "../device/errorLog";
import type { Account } from "../store/account";

export type Copies = ReturnType<typeof createCopies>;

/** Keeps what the server has said of the user's tours, in the state and on the device. */
export function createCopies(account: Account, outbox: Outbox, rollbacks: Rollbacks) {
  const { userId, device, getState, update, inTurn, listeners } = account;
  const cache = createTourCache(folderOf(account.storage, "cache"), device.newId);

  /** A full storage keeps its older copy, with that copy's time, while the screen shows the newer one. */
  const storeIfPossible = (write: () => Promise<void>) => inTurn(write).catch(logged("storing a tour"));

  function holding({ copy, updatedAt, needsFullRead }: CachedTour) {
    const state = getState();
    const { id } = copy.tour;
    return {
      confirmed: { ...state.confirmed, [id]: copy },
      updatedAt: { ...state.updatedAt, [id]: updatedAt },
      needFullRead: withOrWithout(state.needFullRead, id, needsFullRead ?? false),
    };
  }

  const isWanted = (tourId: string) => (getState().listed ?? []).some(({ id }) => id === tourId);

  /**
   * Stores a copy and then shows it, so that what someone has seen is still there if the app is closed that instant.
   * `included` are the items that were only waiting for this read.
   */
  async function keep(copy: TourCopy, included: OutboxItem[] = []): Promise<void> {
    const { id } = copy.tour;
    const cached = { copy, updatedAt: device.now() };
    await storeIfPossible(async () => {
      // The tour may have been wiped while its answer was on the way.
      if (isWanted(id)) await cache.save(cached);
      await outbox.forget(included);
    });
    if (!isWanted(id)) return;

    const before = getState().confirmed[id];
    update({ ...holding(cached), outbox: stepped(getState().outbox, { drop: included }) });
    const unseen = unseenEntries(getState().copies[id] ?? copy, userId);
    const news = before ? unseen.filter(({ changedAt }) => changedAt > before.cursor) : [];
    if (news.length > 0) void listeners.changes.tell(id, news);
    if (getState().outbox.length > 0) await outbox.change((items) => afterReading(items, copy));
  }

  async function load({ id }: Tour): Promise<void> {
    const cached = await cache.load(id);
    if (cached && isWanted(id) && !getState().confirmed[id]) update(holding(cached));
  }

  async function loadThoseThatAre(status: Tour["status"]): Promise<void> {
    await Promise.all((getState().listed ?? []).filter((tour) => tour.status === status).map(load));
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

    const gone = before.tours.filter((tour) => !isListed(tour.id));
    for (const { id } of gone) {
      await outbox.change((items) => afterLosingTour(items, id));
      if (getState().rollbacks[id]?.cursor) await rollbacks.forget(id);
      await listeners.wipe.tell(id);
    }
    await listeners.list.tell(gone);
    await storeIfPossible(() => cache.saveList(getState().listed ?? listed));
  }

  return {
    /** The list, and the tours that a launch can open on. Call it in a turn. */
    async loadActive(): Promise<void> {
      update({ listed: await cache.loadList() });
      await loadThoseThatAre("active");
    },
    loadArchived: () => inTurn(() => loadThoseThatAre("archived")),
    setList,
    drop: (tourId: string) => setList((getState().listed ?? []).filter(({ id }) => id !== tourId)),
    keep,
  };
}
