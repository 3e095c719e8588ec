import { eventEditBetween, legEditBetween, tourEditBetween } from "@lobbycall/domain/edits/editBetween";
import type { EventFields } from "@lobbycall/domain/schemas/event";
import type { LegFields } from "@lobbycall/domain/schemas/leg";
import type { TourFields } from "@lobbycall/domain/schemas/tour";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";

import type { Change, ConflictNotice, Subject } from "./outboxItems";

/** What an editor hands in. `before` is what its author saw when they began, or null for a new record. */
export type Draft =
  | { kind: "event"; id: string; before: EventFields | null; after: EventFields }
  | { kind: "leg"; id: string; before: LegFields | null; after: LegFields }
  | { kind: "tour"; before: TourFields; after: TourFields }
  | { kind: "deleteEvent" | "deleteLeg"; id: string };

const eventSubject = ({ title, date, type }: EventFields): Subject => ({ title, date, type });
const legSubject = (leg: LegFields): Subject => ({ title: leg.city, date: leg.startDate, type: null });

const withId = <T extends { id: string }>(id: string, records?: T[]) =>
  records?.find((record) => record.id === id);

function changeOf(draft: Draft, tourId: string, copy?: TourCopy): Change | undefined {
  switch (draft.kind) {
    case "event": {
      const { kind, id, before, after } = draft;
      return { kind, id, subject: eventSubject(after), isNew: !before, ...eventEditBetween(before, after) };
    }
    case "leg": {
      const { kind, id, before, after } = draft;
      return { kind, id, subject: legSubject(after), isNew: !before, ...legEditBetween(before, after) };
    }
    case "tour": {
      const { kind, before, after } = draft;
      const subject = { title: after.name, date: null, type: null };
      return { kind, id: tourId, subject, ...tourEditBetween(before, after) };
    }
    case "deleteEvent": {
      const event = withId(draft.id, copy?.events);
      return event && { kind: "deleteEvent", id: event.id, subject: eventSubject(event) };
    }
    case "deleteLeg": {
      const leg = withId(draft.id, copy?.legs);
      return leg && { kind: "deleteLeg", id: leg.id, subject: legSubject(leg) };
    }
  }
}

/** Leaves out the drafts that change nothing. */
export function changesOf(drafts: Draft[], tourId: string, copy?: TourCopy): Change[] {
  return drafts
    .flatMap((draft) => changeOf(draft, tourId, copy) ?? [])
    .filter((change) => !("set" in change) || Object.keys(change.set).length > 0);
}

/** The draft that gives a record one side of a conflict, unless the record has gone. */
export function draftTaking(
  side: "yours" | "theirs",
  { change: { kind, id }, conflict }: ConflictNotice,
  copy: TourCopy,
): Draft | undefined {
  const fields = side === "yours" ? conflict.yourFields : conflict.theirFields;
  const taken = <T>(before: T) => ({ before, after: { ...before, ...fields } });
  if (kind === "tour") return { kind, ...taken(copy.tour) };
  if (kind === "leg") {
    const leg = withId(id, copy.legs);
    return leg && { kind, id, ...taken(leg) };
  }
  const event = withId(id, copy.events);
  return event && { kind, id, ...taken(event) };
}
