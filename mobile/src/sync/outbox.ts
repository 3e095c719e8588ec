import { type Change, isLaidOver, type OutboxItem, outboxItemSchema } from "./outboxItems";
import { afterMaking, type Step, stepped } from "./outboxRules";
import { idOf, keepIfEqual } from "./records";
import { StorageFull } from "./storageFull";
import { folderOf, storedFormat } from "./stored";
import type { Account } from "../store/account";

const OUTBOX_VERSION = 1;
const format = storedFormat(OUTBOX_VERSION, outboxItemSchema);

export type Outbox = ReturnType<typeof createOutbox>;

/** Each item has a key of its own, apart from the cache, so neither another tab nor a damaged neighbour can cost one. */
export function createOutbox({ storage, device, getState, update, inTurn }: Account) {
  const folder = folderOf(storage, "outbox");
  const store = (items: OutboxItem[] = []) =>
    folder.write(items.map((item) => [item.id, format.encode(item)]));
  const forget = (items: OutboxItem[] = []) => folder.remove(items.map(idOf));

  function show(step: Step): void {
    update({ outbox: stepped(getState().outbox, step) });
    device.tabs.announce();
  }

  /** Goes on when the storage is full: the stored item is still "waiting", and sending it again does no harm. */
  async function take(step: Step): Promise<void> {
    if (!step.put?.length && !step.drop?.length) return;
    await Promise.allSettled([store(step.put), forget(step.drop)]);
    show(step);
  }

  return {
    /** Takes up what is stored: on launch, and after another tab has written. */
    load: () =>
      inTurn(async () => {
        const texts = await folder.read([...(await folder.keys())]);
        const known = new Map(getState().outbox.map((item) => [item.id, item]));
        const stored = texts.flatMap((text) => format.decode(text) ?? []);
        // What another tab has finished with is not in this tab's copy until it has read the tour too.
        const finished = [...known.values()]
          .filter(isLaidOver)
          .map((item): OutboxItem => ({ ...item, status: "sent" }));
        update({
          outbox: stepped(finished, { put: stored.map((item) => keepIfEqual(known.get(item.id), item)) }),
        });
      }),

    add(tourId: string, changes: Change[]): Promise<void> {
      const made = changes.map((change) => ({ id: device.newId(), tourId, madeAt: device.now(), change }));
      return inTurn(async () => {
        const step = afterMaking(getState().outbox, made);
        try {
          await store(step.put);
          await forget(step.drop);
        } catch (cause) {
          await Promise.allSettled([forget(step.put)]);
          throw new StorageFull(cause);
        }
        show(step);
      });
    },

    change: (decide: (items: OutboxItem[]) => Step) => inTurn(() => take(decide(getState().outbox))),

    /** Records the server's answer to an item, unless another tab has sent it too and was quicker. */
    settle: (item: OutboxItem, decide: (items: OutboxItem[]) => Step) =>
      inTurn(async () => {
        const stored = format.decode((await folder.read([item.id]))[0]);
        if (stored?.status === "waiting") return take(decide(getState().outbox));
        update({ outbox: stepped(getState().outbox, { put: [stored ?? { ...item, status: "sent" }] }) });
      }),

    /** For sent items that a stored copy now includes. */
    forget,
  };
}
