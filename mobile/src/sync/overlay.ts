import { heldEntries } from "@lobbycall/domain/changes/concern";
import { isUnseen } from "@lobbycall/domain/changes/feed";
import { afterSeeing } from "@lobbycall/domain/changes/seen";
import type { ChangeEntry, Sighting } from "@lobbycall/domain/schemas/change";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { EditedKind, RecordOf } from "@lobbycall/domain/tours/kinds";

import { type KindName, rulesOf } from "./editedKinds";
import { editsIn, type OutboxItem, type SingleEdit } from "./outboxItems";
import { pendingEntries } from "./pendingEntries";
import { idOf, keepIfEqual, keepIfSame, withRecords } from "./records";

type Shown = RecordOf<EditedKind> | null;
type Pending = { edit: SingleEdit; item: OutboxItem };

/** An edit is decided once for each version of its record, so a long queue stays cheap and its records keep their identity. */
const previews = new WeakMap<SingleEdit, { before: Shown; after: Shown }>();

/** Edits of one kind in a row, which are laid over their list in one pass. */
function runsOf(items: OutboxItem[]) {
  const runs: { kind: SingleEdit["kind"]; run: Pending[] }[] = [];
  for (const item of items) {
    for (const edit of editsIn(item.change)) {
      const last = runs.at(-1);
      const standsApart =
        edit.kind !== "tour" && rulesOf(edit.kind).followsEachSave && last?.run[0]?.item !== item;
      if (last?.kind === edit.kind && !standsApart) last.run.push({ edit, item });
      else runs.push({ kind: edit.kind, run: [{ edit, item }] });
    }
  }
  return runs;
}

function withRecordEdits(copy: TourCopy, kind: KindName, run: Pending[], userId: string): TourCopy {
  const { list, preview, followUp } = rulesOf(kind);

  function previewed({ edit, item }: Pending, before: Shown): Shown {
    if (!("isNew" in edit) || !(before || edit.isNew)) return null;
    const known = previews.get(edit);
    if (known?.before === before) return known.after;
    const queued = { id: edit.id, edit: { ...edit, editId: item.id }, userId, madeAt: item.madeAt };
    const after = preview(copy, before, queued);
    previews.set(edit, { before, after });
    return after;
  }

  const records: RecordOf<EditedKind>[] = copy[list];
  const editedIds = new Set(run.map(({ edit }) => edit.id));
  const edited = new Map<string, Shown>(
    records.filter(({ id }) => editedIds.has(id)).map((record) => [record.id, record]),
  );
  for (const pending of run) {
    const { id } = pending.edit;
    edited.set(id, previewed(pending, edited.get(id) ?? null));
  }
  const next = { ...copy, [list]: withRecords(records, edited, idOf) };
  const deletedIds = run.flatMap(({ edit }) => ("delete" in edit ? edit.id : []));
  return { ...next, ...followUp(next, { before: copy, deletedIds, madeAt: run[0]?.item.madeAt ?? 0 }) };
}

function withTourEdits(copy: TourCopy, run: Pending[]): TourCopy {
  return { ...copy, tour: Object.assign({}, copy.tour, ...run.map(({ edit }) => "set" in edit && edit.set)) };
}

export function unseenEntries({ changes, members }: TourCopy, userId: string): ChangeEntry[] {
  const me = members.find((member) => member.userId === userId);
  return me ? changes.filter((entry) => isUnseen(entry, me)) : [];
}

function withSighting(copy: TourCopy, userId: string, sighting: Sighting): TourCopy {
  const before = copy.members.find((member) => member.userId === userId);
  const marks = before && afterSeeing(before, sighting, copy.cursor);
  if (!marks) return copy;
  const me = { ...before, ...marks };
  const seen = { ...copy, members: copy.members.map((member) => (member === before ? me : member)) };
  if (!sighting.eventIds) return { ...seen, unseenChanges: unseenEntries(seen, userId).length };
  // Unseen entries of other events may lie behind the page, so they cannot be counted here.
  const cleared = heldEntries(copy).filter((entry) => isUnseen(entry, before) && !isUnseen(entry, me));
  return { ...seen, unseenChanges: copy.unseenChanges - cleared.length };
}

function withItems(confirmed: TourCopy, items: OutboxItem[], userId: string): TourCopy {
  let copy = confirmed;
  for (const { kind, run } of runsOf(items))
    copy = kind === "tour" ? withTourEdits(copy, run) : withRecordEdits(copy, kind, run, userId);
  for (const { change } of items) if (change.kind === "seen") copy = withSighting(copy, userId, change);
  // They join the entries behind the page, since the feed shows only what the crew can see too.
  const entries = pendingEntries(copy, items, userId);
  return entries.length > 0 ? { ...copy, earlierChanges: [...entries, ...copy.earlierChanges] } : copy;
}

/** The tour as it will be once the server has these items, sharing all that it can with the copy `shown` until now. */
export function overlaid(
  confirmed: TourCopy,
  items: OutboxItem[],
  userId: string,
  shown?: TourCopy,
): TourCopy {
  const copy = items.length > 0 ? withItems(confirmed, items, userId) : confirmed;
  return keepIfSame(shown, {
    ...copy,
    tour: keepIfEqual(shown?.tour, copy.tour),
    legs: keepIfSame(shown?.legs, copy.legs),
    parties: keepIfSame(shown?.parties, copy.parties),
    events: keepIfSame(shown?.events, copy.events),
    members: keepIfEqual(shown?.members, copy.members),
    earlierChanges: keepIfEqual(shown?.earlierChanges, copy.earlierChanges),
  });
}
