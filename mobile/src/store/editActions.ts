import { Refusal } from "@lobbycall/domain/refusal";

import type { EditActions } from "./actions";
import type { Core } from "./core";
import type { Session } from "./session";
import { changesOf, type Draft, draftTaking } from "../sync/drafts";
import type { Change } from "../sync/outboxItems";

export function createEditActions({ device, getState }: Core, { open }: Session): EditActions {
  async function enqueue(tourId: string, changes: Change[]): Promise<void> {
    if (!open.replica) throw new Refusal("unauthorized");
    if (changes.length === 0) return;
    await open.replica.outbox.add(tourId, changes);
    open.sync?.wake();
  }

  const save = async (tourId: string, drafts: Draft[]) =>
    enqueue(tourId, changesOf(drafts, tourId, getState().copies[tourId]));

  const dismiss = async (itemId: string) =>
    open.replica?.outbox.change((items) => ({ drop: items.filter(({ id }) => id === itemId) }));

  return {
    newId: device.newId,
    save,
    async markSeen(tourId, changedAt) {
      const me = getState().copies[tourId]?.members.find(({ userId }) => userId === open.replica?.userId);
      if (!me || changedAt <= (me.seenAt ?? "")) return;
      // With a full storage the badge stays, which is the safe way to be wrong.
      await enqueue(tourId, [{ kind: "seen", changedAt }]).catch(() => {});
    },
    async resolveConflict(noticeId, side) {
      const notice = getState().conflicts.find(({ id }) => id === noticeId);
      const copy = notice && getState().copies[notice.tourId];
      const draft = copy && side !== notice.conflict.kept && draftTaking(side, notice, copy);
      if (draft) await save(notice.tourId, [draft]);
      await dismiss(noticeId);
    },
    dismissRefused: dismiss,
  };
}
