import { eventEditBetween } from "../edits/editBetween";
import { previewEvent } from "../edits/preview";
import type { EventFields } from "../inputs/event";
import type { LegFields } from "../inputs/leg";
import type { Detour } from "../moves/move";
import type { TourEvent } from "../schemas/event";
import type { TourCopy } from "../schemas/tourRead";

/** `before` is what the author saw, or null for a new record. */
export type EventRevision = { kind: "event"; id: string; before: EventFields | null; after: EventFields };
export type LegRevision = { kind: "leg"; id: string; before: LegFields | null; after: LegFields };

/** What someone is about to save, and the tour as it stands without it. */
export type PlannedSave = {
  copy: TourCopy;
  events: EventRevision[];
  leg?: LegRevision;
  /** The tour's cursor when the form was opened, if `copy` has followed the news since. */
  cursor?: string;
  /** Its events were picked one by one, so the others were left out on purpose. */
  isSelection?: boolean;
};

/** A further change that could be part of a save. `event` is as the save itself leaves it. */
export type Proposal = {
  id: string;
  event: EventFields;
  set: Partial<EventFields>;
  detours?: Detour[];
  isTickedAtFirst: boolean;
};

export function revisionOf(event: TourEvent, set: Partial<EventFields>): EventRevision {
  return { kind: "event", id: event.id, before: event, after: { ...event, ...set } };
}

/** Each event stays one revision, however many proposals change it. */
export function withProposals(save: PlannedSave, accepted: Proposal[]): PlannedSave {
  if (accepted.length === 0) return save;
  const revisions = new Map(save.events.map((revision) => [revision.id, revision]));
  for (const { id, event, set } of accepted) {
    const { before, after } = revisions.get(id) ?? { before: event, after: event };
    revisions.set(id, { kind: "event", id, before, after: { ...after, ...set } });
  }
  return { ...save, events: [...revisions.values()] };
}

/** The same save on a tour of only its own events, and those others that matter. */
export function narrowed(save: PlannedSave, matters?: (event: TourEvent) => boolean): PlannedSave {
  const ids = new Set(save.events.map(({ id }) => id));
  const events = save.copy.events.filter((event) => ids.has(event.id) || matters?.(event));
  return { ...save, copy: { ...save.copy, events } };
}

const previews = new WeakMap<EventRevision, { sources: unknown[]; event: TourEvent | null }>();

/** Worked out once, for a save's warnings and for the words that tell of it. */
function eventAfter(revision: EventRevision, current: TourEvent | null, { tour, legs, members }: TourCopy) {
  const sources = [current, tour, legs, members];
  const known = previews.get(revision);
  if (known?.sources.every((source, index) => source === sources[index])) return known.event;
  const { id, before, after } = revision;
  const edit = { editId: "", ...eventEditBetween(before, after) };
  const event = previewEvent({ tour, legs, members }, current, { id, edit, userId: "", madeAt: 0 });
  previews.set(revision, { sources, event });
  return event;
}

export function eventsAfter({ copy, events }: PlannedSave): TourEvent[] {
  const byId = new Map(copy.events.map((event) => [event.id, event]));
  for (const revision of events) {
    const event = eventAfter(revision, byId.get(revision.id) ?? null, copy);
    if (event) byId.set(revision.id, event);
  }
  return [...byId.values()];
}
