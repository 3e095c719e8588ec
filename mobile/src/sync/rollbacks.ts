import { rollbackAfter } from "@lobbycall/domain/rollback/losses";
import { type Rollback, rollbackBetween, rollbackSchema } from "@lobbycall/domain/rollback/rollback";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import * as z from "zod";

import { inPieces } from "./inPieces";
import { keepIfEqual } from "./records";
import { folderOf, storedFormat } from "./stored";
import { logged } from "../device/errorLog";
import type { Account } from "../store/account";

export type Rollbacks = ReturnType<typeof createRollbacks>;

/** Few devices ever hold one, so a launch does not build its schema. */
const format = storedFormat(
  "rollback",
  z.lazy(() => rollbackSchema),
);

/** Keeps what restored backups took from the user's tours, until it is put right or they have dismissed it. */
export function createRollbacks({ storage: ofAccount, device, getState, update, inTurn }: Account) {
  const storage = inPieces(
    folderOf(ofAccount, "rollbacks"),
    folderOf(ofAccount, "rollbackPieces"),
    device.newId,
  );

  /** With a full storage, it is on show until the app restarts. */
  async function change(
    tourId: string,
    next: (known?: Rollback) => Rollback | null | undefined,
  ): Promise<void> {
    const { [tourId]: known, ...others } = getState().rollbacks;
    const rollback = keepIfEqual(known, next(known) ?? undefined);
    if (rollback === known) return;
    update({ rollbacks: rollback ? { ...others, [tourId]: rollback } : others });
    await inTurn(() =>
      rollback ? storage.write([[tourId, format.encode(rollback)]]) : storage.remove([tourId]),
    )
      .then(device.tabs.announce)
      .catch(logged("storing a rollback"));
  }

  return {
    /** Call it in a turn. */
    async load(): Promise<void> {
      const stored = (await storage.read([...(await storage.keys())])).flatMap(
        (text) => format.decode(text) ?? [],
      );
      const byTour = Object.fromEntries(stored.map((rollback) => [rollback.tour.id, rollback]));
      update({ rollbacks: keepIfEqual(getState().rollbacks, byTour) });
    },

    /** Call it before the copy that was held is replaced or wiped. */
    keep: (held: TourCopy, restored: TourCopy | null, backupAt: string) =>
      change(held.tour.id, (earlier) => {
        const rollback = rollbackBetween(held, restored, backupAt, earlier);
        return restored ? rollbackAfter(rollback, restored) : rollback;
      }),

    follow: (copy: TourCopy) => change(copy.tour.id, (known) => known && rollbackAfter(known, copy)),
    forget: (tourId: string) => change(tourId, () => null),
  };
}
