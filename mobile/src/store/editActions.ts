import { afterSeeing } from "@lobbycall/domain/changes/seen";
import { Refusal } from "@lobbycall/domain/refusal";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { indexById } from "@lobbycall/domain/tours/indexById";

import type { EditActions } from "./actions";
import type { Core } from "./core";
import type { SessionKeeper } from "./session";
import { logged } from "../device/errorLog";
import { type Change, heldBackIn, type OutboxItem, withEdits } from "../sync/outboxItems";
import { afterRetrying, afterTelling } from "../sync/outboxRules";
import { overlaid } from "../sync/overlay";
import { changesOf, type Revision, revisionTaking } from "../sync/revisions";
import { formerReason, revisionsBack, type Undo } from "../sync/undo";

export function createEditActions({ device, getState }: Core, { open }: SessionKeeper): EditActions {
  async function enqueue(
    tourId: string,
    changes: Change[],
    cursor = getState().copies[tourId]?.cursor,
  ): Promise<void> {
    if (!open.replica) throw new Refusal("unauthorized");
    if (changes.length === 0) return;
    await open.replica.outbox.add(tourId, changes, cursor ?? null);
    open.sync?.wakeSoon();
  }

  function laidOver(copy: TourCopy, changes: Change[]): TourCopy {
    const made = { id: "", tourId: copy.tour.id, order: 0, madeAt: device.now(), cursor: copy.cursor };
    const items = changes.map((change): OutboxItem => ({ status: "waiting", ...made, change }));
    return open.replica ? overlaid(copy, items, open.replica.userId) : copy;
  }

  function undoOf(tourId: string, changes: Change[]): Undo | null {
    const before = getState().copies[tourId];
    if (!before) return null;
    const saved = laidOver(before, changes);
    const copyAfter = (back: Revision[]) => laidOver(saved, changesOf(back, {}, tourId, saved));
    const revisions = revisionsBack(copyAfter, before, device.newId);
    return revisions.length > 0 ? { tourId, cursor: before.cursor, revisions } : null;
  }

  const save: EditActions["save"] = async (tourId, revisions, { cursor, ...terms } = {}) => {
    const changes = changesOf(revisions, terms, tourId, getState().copies[tourId]);
    const undo = undoOf(tourId, changes);
    await enqueue(tourId, changes, cursor);
    return undo;
  };

  const acknowledge = async (itemIds: string[]) =>
    open.replica?.outbox.change((items) => afterTelling(items, itemIds));

  return {
    newId: device.newId,
    save,
    prepareSave(tourId, revision) {
      const copy = getState().copies[tourId];
      const event = copy && revision.kind === "event" && indexById(copy.events).get(revision.id);
      if (event) laidOver({ ...copy, events: [event] }, changesOf([revision], {}, tourId, copy));
    },
    acknowledge,
    async undo({ tourId, cursor, revisions }) {
      const copy = getState().copies[tourId];
      const terms = { ifUnchanged: true, maySplit: true, reason: copy && formerReason(revisions, copy) };
      await enqueue(tourId, changesOf(revisions, terms, tourId, copy), cursor);
    },
    async undoRest(itemId) {
      const item = getState().refused.find(({ id }) => id === itemId);
      if (item?.cursor) await enqueue(item.tourId, [withEdits(item, heldBackIn(item)).change], item.cursor);
      await acknowledge([itemId]);
    },
    async markSeen(tourId, changedAt, eventIds) {
      const copy = getState().copies[tourId];
      const me = copy?.members.find(({ userId }) => userId === open.replica?.userId);
      if (!copy || !me || !afterSeeing(me, { changedAt, eventIds }, copy.cursor)) return;
      // With a full storage the badge stays, which is the safe way to be wrong.
      await enqueue(tourId, [{ kind: "seen", changedAt, eventIds }]).catch(logged("storing a seen mark"));
    },
    async resolveConflict(noticeId, side) {
      const notice = getState().conflicts.find(({ id }) => id === noticeId);
      const copy = notice && getState().copies[notice.tourId];
      const revision = copy && side !== notice.conflict.kept && revisionTaking(side, notice, copy);
      if (revision) await save(notice.tourId, [revision]);
      await acknowledge([noticeId]);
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
