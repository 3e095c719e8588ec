import { eventEditBetween } from "../../edits/editBetween";
import type { TourEvent } from "../../schemas/event";
import type { TourCopy } from "../../schemas/tourRead";
import { aCopy, uuid } from "../../testing/records";
import { decidingBatch } from "../decideBatch";
import { runAtOnce } from "../paced";
import { Staged } from "../staged";
import { readingSteps } from "../steps";
import type { Workspace } from "../workspace";

/** The edit of someone who saw an event as `before`. */
export const editOf = (before: TourEvent, set: Partial<TourEvent>) => ({
  kind: "event",
  id: before.id,
  ...eventEditBetween(before, { ...before, ...set }),
});

const staged = (stamped) => new Staged(new Map(stamped.map((one) => [one.record.id, one])));
const forEachKind = (make) => ({ legs: make("legs"), parties: make("parties"), events: make("events") });

/** A tour that takes batches by the rules alone, with no server. */
export function holdTour(records: Partial<TourCopy>) {
  const copy = aCopy(records);
  let stored = forEachKind((kind) => copy[kind].map((record) => ({ record, stamps: {} })));

  function send(name: string, arrivedAt: number, edits: unknown[], terms = {}) {
    const batch = { editId: name, ...terms, edits };
    const author = { userId: name, sessionId: name, name };
    const space: Workspace = {
      tour: copy.tour,
      viewer: { userId: name, role: copy.members.find(({ userId }) => userId === name)?.role ?? "editor" },
      arrival: { author, arrivedAt, changedAt: new Date(arrivedAt).toISOString() },
      terms: batch,
      records: forEachKind((kind) => staged(stored[kind])),
      counts: forEachKind(() => 0),
      sizeBytes: 0,
      partyReach: 0,
      documents: new Staged(new Map()),
      attachments: new Map(),
      restorables: new Staged(new Map()),
      deletedIds: new Set(),
      takenIds: new Set(),
      people: copy.members,
      newId: () => uuid(999),
    };
    const results = runAtOnce(decidingBatch(space, runAtOnce(readingSteps(batch))));
    stored = forEachKind((kind) => space.records[kind].values());
    return results.map((result) =>
      "error" in result ? result.error.code : (result.conflicts[0]?.kept ?? "ok"),
    );
  }

  return { send, events: (): TourEvent[] => stored.events.map(({ record }) => record) };
}
