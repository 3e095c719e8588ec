import { isUnseen } from "@lobbycall/domain/changes/feed";
import { previewEvent, previewLeg } from "@lobbycall/domain/edits/preview";
import type { ChangeEntry } from "@lobbycall/domain/schemas/change";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { Leg } from "@lobbycall/domain/schemas/leg";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { spanOf } from "@lobbycall/domain/tours/summary";

import type { FieldChange, OutboxItem } from "./outboxItems";
import { idOf, keepIfEqual, keepIfSame, withRecords } from "./records";

const previews = new WeakMap<FieldChange, { before: unknown; after: unknown }>();

/** Decides a change once for each version of its record, so a long queue stays cheap and its records keep their identity. */
function previewed<T>(change: FieldChange, before: T | null, decide: () => T | null): T | null {
  const known = previews.get(change);
  if (known?.before === before) return known.after as T | null;
  const after = decide();
  previews.set(change, { before, after });
  return after;
}

function withLeg(copy: TourCopy, id: string, leg: Leg | null): TourCopy {
  const legs = withRecords(copy.legs, new Map([[id, leg]]), idOf);
  return { ...copy, legs, tour: { ...copy.tour, ...spanOf(legs) } };
}

export function unseenEntries({ changes, members }: TourCopy, userId: string): ChangeEntry[] {
  const me = members.find((member) => member.userId === userId);
  return me ? changes.filter((entry) => isUnseen(entry, me)) : [];
}

function withSeenMark(copy: TourCopy, userId: string, seenAt: string): TourCopy {
  const me = copy.members.find((member) => member.userId === userId);
  if (!me || (me.seenAt ?? "") >= seenAt) return copy;
  const seen = {
    ...copy,
    members: copy.members.map((member) => (member === me ? { ...me, seenAt } : member)),
  };
  return { ...seen, unseenChanges: unseenEntries(seen, userId).length };
}

function withItems(confirmed: TourCopy, items: OutboxItem[], userId: string): TourCopy {
  let copy = confirmed;
  const editedIds = new Set(items.flatMap(({ change }) => (change.kind === "event" ? change.id : [])));
  const edited = new Map<string, TourEvent | null>(
    confirmed.events.filter(({ id }) => editedIds.has(id)).map((event) => [event.id, event]),
  );

  for (const { id: editId, madeAt, change } of items) {
    const queued = <Edit extends FieldChange>(edit: Edit) => ({
      id: edit.id,
      edit: { ...edit, editId },
      userId,
      madeAt,
    });
    switch (change.kind) {
      case "event": {
        const event = edited.get(change.id) ?? null;
        if (!event && !change.isNew) break;
        edited.set(
          change.id,
          previewed(change, event, () => previewEvent(copy, event, queued(change))),
        );
        break;
      }
      case "leg": {
        const leg = copy.legs.find(({ id }) => id === change.id) ?? null;
        if (!leg && !change.isNew) break;
        copy = withLeg(
          copy,
          change.id,
          previewed(change, leg, () => previewLeg(copy, leg, queued(change))),
        );
        break;
      }
      case "tour":
        copy = { ...copy, tour: { ...copy.tour, ...change.set } };
        break;
      case "deleteEvent":
        edited.set(change.id, null);
        break;
      case "deleteLeg":
        copy = withLeg(copy, change.id, null);
        for (const { id, legId } of withRecords(copy.events, edited, idOf)) {
          if (legId === change.id) edited.set(id, null);
        }
        break;
      case "seen":
        copy = withSeenMark(copy, userId, change.changedAt);
    }
  }
  return { ...copy, events: withRecords(copy.events, edited, idOf) };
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
    events: keepIfSame(shown?.events, copy.events),
    members: shown?.members === copy.members ? copy.members : keepIfEqual(shown?.members, copy.members),
  });
}
