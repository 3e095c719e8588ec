import { watchClock } from "./clockSteps";
import { inPieces } from "./inPieces";
import { outboxFormat } from "./outboxFormat";
import { type Change, isLaidOver, itemsThatAre, type OutboxItem } from "./outboxItems";
import { afterDiscarding, afterMaking, type OutboxStep, stepped } from "./outboxRules";
import { idOf, keepIfEqual } from "./records";
import { type ClockReading, madeAtByServer, readingFormat } from "./serverClock";
import { StorageFull } from "./storageFull";
import { folderOf } from "./stored";
import { logged } from "../device/errorLog";
import type { Account } from "../store/account";

export type Outbox = ReturnType<typeof createOutbox>;

/** Each item has a key of its own, apart from the cache, so neither another tab nor a damaged neighbour can cost one. */
export function createOutbox({ storage, device, getState, update, inTurn }: Account) {
  const folder = inPieces(folderOf(storage, "outbox"), folderOf(storage, "outboxPieces"), device.newId);
  const lookAtClock = watchClock(device);
  /** The ids of the items for which no setting of the clock can have gone unnoticed. */
  const watched = new Set<string>();
  let lastReading: ClockReading | undefined;
  const store = (items: OutboxItem[] = [], write = folder.write) =>
    write(items.map((item) => [item.id, outboxFormat.encode(item)]));
  const forget = (items: OutboxItem[] = []) => folder.remove(items.map(idOf));

  function show(step: OutboxStep): void {
    update({ outbox: stepped(getState().outbox, step) });
    device.tabs.announce();
  }

  /** Goes on when the storage is full: the stored item is still "waiting", and sending it again does no harm. */
  async function take(step: OutboxStep): Promise<void> {
    if (!step.put?.length && !step.drop?.length) return;
    await store(step.put).catch(logged("storing an edit"));
    await forget(step.drop).catch(logged("forgetting an edit"));
    show(step);
  }

  const change = (decide: (items: OutboxItem[]) => OutboxStep) =>
    inTurn(() => take(decide(getState().outbox)));

  /** Keeps the age of the waiting items, if the clock was set. */
  async function followClock(): Promise<void> {
    const { moved, hadGap } = lookAtClock(getState().outbox);
    if (hadGap) watched.clear();
    if (moved.size === 0) return;
    await change((items) => ({
      put: itemsThatAre("waiting", items).map((item) => ({
        ...item,
        madeAt: moved.get(item.id) ?? item.madeAt,
      })),
    }));
  }

  /** The server's time shows a step that was taken while the app was closed or asleep. */
  async function followServerTime(reading: ClockReading): Promise<void> {
    lastReading = reading;
    await followClock();
    await change((items) => ({
      put: itemsThatAre("waiting", items)
        .filter((item) => !watched.has(item.id) && madeAtByServer(item, reading) !== item.madeAt)
        .map((item) => ({ ...item, madeAt: madeAtByServer(item, reading) })),
    }));
    void inTurn(() => storage.write([["clocks", readingFormat.encode(reading)]])).catch(
      logged("storing the server's time"),
    );
  }

  return {
    change,
    followClock,
    followServerTime,

    /** Takes up what is stored: on launch, and after another tab has written. Call it in a turn, and then `followClock`. */
    async load(): Promise<void> {
      const keys = [...(await folder.keys())];
      const decoded = (await folder.read(keys)).map((text) => outboxFormat.decode(text));
      const unreadable = keys.filter((_, index) => !decoded[index]);
      const known = new Map(getState().outbox.map((item) => [item.id, item]));
      const stored = decoded.flatMap((item) => item ?? []);
      // What another tab has finished with is not in this tab's copy until it has read the tour too.
      const finished = [...known.values()]
        .filter(isLaidOver)
        .map((item): OutboxItem => ({ ...item, status: "sent" }));
      update({
        outbox: stepped(finished, { put: stored.map((item) => keepIfEqual(known.get(item.id), item)) }),
        unreadableEdits: keepIfEqual(getState().unreadableEdits, unreadable),
      });
      lastReading = readingFormat.decode((await storage.read(["clocks"]))[0]) ?? lastReading;
      await folder.sweep();
    },

    async add(tourId: string, changes: Change[], cursor: string | null): Promise<void> {
      const madeAt = device.now();
      const lastContact = lastReading && {
        serverTime: lastReading.serverTime,
        agoMs: madeAt - lastReading.deviceTime,
      };
      const made = changes.map((change) => ({
        id: device.newId(),
        tourId,
        madeAt,
        lastContact,
        cursor,
        change,
      }));
      await inTurn(async () => {
        const step = afterMaking(getState().outbox, made);
        try {
          await store(step.put, folder.writeNew);
          await forget(step.drop);
        } catch (cause) {
          await forget(step.put).then(folder.sweep).catch(logged("forgetting an edit"));
          throw new StorageFull(cause);
        }
        show(step);
      });
      await followClock();
      for (const { id } of made) watched.add(id);
    },

    /** Unlike other steps it fails on a full storage, or the edit would be sent after the next launch. */
    discard: (itemId: string) =>
      inTurn(async () => {
        const step = afterDiscarding(getState().outbox, itemId);
        await store(step.put).catch((cause) => Promise.reject(new StorageFull(cause)));
        await forget(step.drop);
        show(step);
      }),

    discardUnreadable: () =>
      inTurn(async () => {
        await folder.remove(getState().unreadableEdits);
        update({ unreadableEdits: [] });
        device.tabs.announce();
      }),

    /** Records the server's answer to an item, unless it was discarded, or another tab sent it too and was quicker. */
    settle: (item: OutboxItem, decide: (items: OutboxItem[]) => OutboxStep) =>
      inTurn(async () => {
        const stored = outboxFormat.decode((await folder.read([item.id]))[0]);
        if (stored?.status === "waiting") return take(decide(getState().outbox));
        update({ outbox: stepped(getState().outbox, { put: [stored ?? { ...item, status: "sent" }] }) });
      }),

    /** For items whose read has been stored. */
    forget,
  };
}
