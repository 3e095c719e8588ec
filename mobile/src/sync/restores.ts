import { restoreThatTook } from "@lobbycall/domain/rollback/rollback";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";

import type { Outbox } from "./outbox";
import { itemsThatAre, type OutboxItem } from "./outboxItems";
import { idOf } from "./records";
import type { Rollbacks } from "./rollbacks";
import type { Backend } from "../../api/backend";
import type { Account } from "../store/account";

/** Asks the server after the losses of a restore that no read of a tour tells of. */
export function createRestoreChecks(
  { userId, getState, outbox, rollbacks }: Account & { outbox: Outbox; rollbacks: Rollbacks },
  backend: Backend,
  unlessAbandoned: <T>(request: Promise<T>) => Promise<T>,
) {
  return {
    /** A tour that was made or joined after a restored backup is gone from the list, though nobody took it away. */
    async keepIfLost(gone: TourCopy[]): Promise<void> {
      const server = gone.length > 0 && (await unlessAbandoned(backend.server.info()));
      if (!server || server.restores.length === 0) return;
      const departures = await unlessAbandoned(backend.members.listDepartures());
      for (const copy of gone) {
        const me = copy.members.find((member) => member.userId === userId);
        if (!me || departures.some(({ tourId }) => tourId === copy.tour.id)) continue;
        // For a mailed invite, `invitedAt` is when it was sent: the person may have joined after the backup.
        const restore =
          restoreThatTook(server, me.invitedAt) ??
          (me.formerIds.length > 0 && restoreThatTook(server, copy.cursor));
        if (restore) await rollbacks.keep(getState().copies[copy.tour.id] ?? copy, null, restore.backupAt);
      }
    },

    /** An edit that was answered but never read back is in no copy, so no list would have it. It takes effect once. */
    async queueAgainIfLost(sent: OutboxItem[]): Promise<void> {
      const [last] = (await unlessAbandoned(backend.server.info())).restores;
      if (!last) return;
      const ids = sent
        .filter(
          ({ lastContact, madeAt }) => (lastContact?.serverTime ?? madeAt) < Date.parse(last.restoredAt),
        )
        .map(idOf);
      await outbox.change((items) => ({
        put: itemsThatAre("sent", items)
          .filter(({ id }) => ids.includes(id))
          .map((item) => ({ ...item, status: "waiting" })),
      }));
    },
  };
}
