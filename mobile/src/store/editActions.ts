import { Refusal } from "@lobbycall/domain/refusal";

import type { EditActions } from "./actions";
import type { Core } from "./core";
import type { SessionKeeper } from "./session";
import { logged } from "../device/errorLog";
import type { Change } from "../sync/outboxItems";
import { afterRetrying } from "../sync/outboxRules";
import { changesOf, type Revision, revisionTaking } from "../sync/revisions";

export function createEditActions({ device, getState }: Core, { open }: SessionKeeper): EditActions {
  async function enqueue(tourId: string, changes: Change[]): Promise<void> {
    if (!open.replica) throw new Refusal("unauthorized");
    if (changes.length === 0) return;
    await open.replica.outbox.add(tourId, changes);
    open.sync?.wake();
  }

  const save = async (tourId: string, revisions: Revision[]) =>
    enqueue(tourId, changesOf(revisions, tourId, getState().copies[tourId]));

  return {
    newId: device.newId,
    save,
    async markSeen(tourId, changedAt) {
      const me = getState().copies[tourId]?.members.find(({ userId }) => userId === open.replica?.userId);
      if (!me || changedAt <= (me.seenAt ?? "")) return;
      // With a full storage the badge stays, which is the safe way to be wrong.
      await enqueue(tourId, [{ kind: "seen", changedAt }]).catch(logged("storing a seen mark"));
    },
    async resolveConflict(noticeId, side) {
      const notice = getState().conflicts.find(({ id }) => id === noticeId);
      const copy = notice && getState().copies[notice.tourId];
      const revision = copy && side !== notice.conflict.kept && revisionTaking(side, notice, copy);
      if (revision) await save(notice.tourId, [revision]);
      await open.replica?.outbox.change((items) => ({ drop: items.filter(({ id }) => id === noticeId) }));
    },
    async retryEdit(editId) {
      await open.replica?.outbox.change((items) => afterRetrying(items, editId));
      open.sync?.wake();
    },
    async discardEdit(editId) {
      await open.replica?.outbox.discard(editId);
      open.sync?.wake();
    },
    discardUnreadableEdits: async () => open.replica?.outbox.discardUnreadable(),
  };
}
