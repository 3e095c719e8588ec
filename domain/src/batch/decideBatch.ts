import { eventEditing } from "./eventEditing";
import { legEditing } from "./legEditing";
import type { Paced } from "./paced";
import { partyEditing } from "./partyEditing";
import { tryingRebooking } from "./rebooking";
import type { BatchStep } from "./steps";
import { keepMoveWhole } from "./undoing";
import { stagingWithinSize } from "./withinSize";
import { type Editing, type EditOf, restorableOf, stageRestored, type Workspace } from "./workspace";
import { may } from "../access/permissions";
import { checkDeletion, checkEdit, checkRestoring, type Presence } from "../edits/checks";
import { isMadeAfter, isUnread, type Stamped, stampOf, stampsOn } from "../edits/merge";
import { LIMITS } from "../limits";
import { Refusal } from "../refusal";
import type { EditResult } from "../schemas/batch";
import type { Conflict } from "../schemas/edit";
import { fitted } from "../schemas/otherVersions";
import { tourReadSchema } from "../schemas/tourRead";
import { DAY } from "../time/dates";
import { EDITED_KINDS, type EditedKind, type RecordOf, requireRoom } from "../tours/kinds";

const EDITING: { [K in EditedKind]: Editing<K> } = {
  legs: legEditing,
  parties: partyEditing,
  events: eventEditing,
};

type Target<K extends EditedKind = EditedKind> = { kind: K; id: string };
type StepTo<Action extends BatchStep["action"], K extends EditedKind> = Target<K> &
  Omit<Extract<BatchStep, { action: Action }>, "kind">;

function find<K extends EditedKind>(space: Workspace, { kind, id }: Target<K>): Stamped<RecordOf<K>> | null {
  return space.records[kind].get(id);
}

function presenceOf<K extends EditedKind>(space: Workspace, target: Target<K>): Presence {
  const current = find(space, target);
  if (!current) return space.deletedIds.has(target.id) ? "deleted" : "unused";
  const isSeen =
    may(space.viewer.role, "seeEverything") || EDITING[target.kind].isSeenByPromoter(space, current.record);
  return isSeen ? "present" : "hidden";
}

function attemptOn(space: Workspace, target: Target) {
  return { role: space.viewer.role, tourStatus: space.tour.status, presence: presenceOf(space, target) };
}

function requirePlaceFor(space: Workspace, { kind, id }: Target): void {
  const isTaken =
    space.takenIds.has(id) ||
    space.deletedIds.has(id) ||
    EDITED_KINDS.some((other) => space.records[other].get(id));
  if (isTaken) throw new Refusal("invalid", { field: "id", message: "Something else has this id." });
  requireRoom(kind, space.counts[kind]);
}

/** Refuses if someone else made an edit of these records that `counts`. With `fields`, only edits of those are looked at. */
function requireUnchanged(
  space: Workspace,
  targets: Target[],
  counts: typeof isUnread,
  fields?: string[],
): void {
  const stamp = stampOf(space.arrival, space.terms);
  const stamps = targets.flatMap((target) => stampsOn(find(space, target)?.stamps ?? {}, fields));
  if (stamps.some((earlier) => counts(earlier, stamp))) throw new Refusal("changed_since");
}

/** The checks before an edit's values are read. A repeat that passes is answered as it was the first time. */
export function checkSaving(
  space: Workspace,
  step: Target & { fields: string[]; legId?: string },
  isRepeat: boolean,
): void {
  const isLegDeleted = step.legId !== undefined && space.deletedIds.has(step.legId);
  checkEdit({ ...attemptOn(space, step), kind: step.kind, fields: step.fields, isLegDeleted, isRepeat });
}

function* saving<K extends EditedKind>(space: Workspace, step: StepTo<"save", K>): Paced<Conflict[]> {
  const { kind, id } = step;
  checkSaving(space, step, false);
  const edit = step.validated() as EditOf<K>;
  const current = find(space, step);
  if (!current) requirePlaceFor(space, step);
  const fields = space.terms.isUndo ? Object.keys({ ...edit.set, ...edit.base }) : undefined;
  if (space.terms.ifUnchanged) requireUnchanged(space, [step], isUnread, fields);

  const { record, stamps, changed, conflicts } = EDITING[kind].decide(space, id, current, edit);
  space.records[kind].set(id, { record: current && !changed ? current.record : record, stamps });
  if (current) yield* EDITING[kind].spreading?.(space, current.record, record) ?? [];
  else space.counts[kind]++;
  return conflicts;
}

function stageDeletion<K extends EditedKind>(space: Workspace, { kind, id }: Target<K>): void {
  const record = find(space, { kind, id })?.record;
  if (!record) return;
  const ties = { promoterIds: [], documentIds: [], ...EDITING[kind].release(space, record) };
  space.restorables.set(id, { ...ties, kind, record, restoredAs: null, deletedAt: space.arrival.changedAt });
  space.records[kind].set(id, null);
  space.deletedIds.add(id);
  space.counts[kind]--;
}

function* removing<K extends EditedKind>(
  space: Workspace,
  target: Target<K>,
  refusedIds: Set<string>,
): Paced {
  checkDeletion(attemptOn(space, target));
  const current = find(space, target);
  if (!current) return;
  const going = [...EDITING[target.kind].contentsOf(space, current.record), target];
  // An undo that could not move an event out of a new leg must not delete it with the leg.
  if (space.terms.ifUnchanged && going.some(({ id }) => refusedIds.has(id)))
    throw new Refusal("changed_since");
  if (space.terms.ifUnchanged) requireUnchanged(space, going, isUnread);
  else if (space.terms.ageMs) requireUnchanged(space, going, isMadeAfter);
  yield* EDITING[target.kind].spreading?.(space, current.record, null) ?? [];
  for (const one of going) {
    stageDeletion(space, one);
    yield;
  }
}

function restore<K extends EditedKind>(space: Workspace, step: StepTo<"restore", K>): void {
  const { kind, id, deletedId } = step;
  checkRestoring(attemptOn(space, { kind, id: deletedId }));
  const kept = restorableOf(space, kind, deletedId);
  if (kept?.restoredAs) throw new Refusal("not_deleted");
  if (!kept?.record || Date.parse(kept.deletedAt) < space.arrival.arrivedAt - LIMITS.restorableDays * DAY)
    throw new Refusal("not_restorable");
  requirePlaceFor(space, step);
  // A release with fewer fields may have stored it.
  const record = fitted(tourReadSchema.shape[kind].element, { ...kept.record, id }) as RecordOf<K>;
  stageRestored(space, deletedId, kept, EDITING[kind].readmit(space, record, kept));
}

function* stagingStep(space: Workspace, step: BatchStep, refusedIds: Set<string>): Paced<Conflict[]> {
  yield;
  if (step.action === "refuse") throw step.refusal;
  if (step.action === "save") return yield* saving(space, step);
  if (step.action === "delete") yield* removing(space, step, refusedIds);
  else restore(space, step);
  return [];
}

/** Stages one edit, and returns its conflicts. If it throws a refusal, nothing of it is staged. */
export function decidingStep(
  space: Workspace,
  step: BatchStep,
  refusedIds = new Set<string>(),
): Paced<Conflict[]> {
  return stagingWithinSize(space, stagingStep(space, step, refusedIds));
}

/** Stages the edits in order. A refusal stages nothing, and does not stop the edits after it. */
export function* decidingBatch(space: Workspace, steps: BatchStep[]): Paced<EditResult[]> {
  const results: EditResult[] = [];
  const refusedIds = new Set<string>();
  for (const step of steps) {
    if (!(yield* tryingRebooking(space, step, stagingStep(space, step, refusedIds)))) continue;
    space.arrival = { ...space.arrival, rebooksFlight: true };
    break;
  }
  for (const step of steps) {
    try {
      results.push({ id: step.id, conflicts: yield* decidingStep(space, step, refusedIds) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusedIds.add(step.id);
      results.push({ id: step.id, error: { code: error.code, message: error.message, field: error.field } });
    }
  }
  return space.terms.isUndo ? keepMoveWhole(space, steps, results) : results;
}
