import type { PeopledEdit } from "./connections";
import { followThrough, pinProblem, timeProblem, withAutomaticFlags } from "./eventRules";
import {
  firstStamps,
  isSame,
  withChanges,
  type NewStamp,
  type Stamped,
  stampOf,
  touchedUnits,
} from "./merge";
import { mayEditField, requirePermission } from "../access/permissions";
import { type EntryDraft, eventEntries } from "../changes/entries";
import { settlePeople } from "../crew/nobody";
import { Refusal } from "../refusal";
import { mergeEvent } from "./mergeEvent";
import { type Decision, type EditRequest, required } from "./request";
import { ID_LISTS, TIME_UNITS } from "./units";
import { EMPTY_DETAILS, EVENT_FIELD_NAMES } from "../events/fields";
import { hopKeyOf } from "../flights/hop";
import type { EventFields } from "../inputs/event";
import type { TourEvent } from "../schemas/event";
import type { Role } from "../schemas/member";
import { dateOf } from "../time/dates";

export type EventRequest = EditRequest<EventFields> & {
  id: string;
  tourId: string;
  edit: PeopledEdit;
  current: Stamped<TourEvent> | null;
  /** The zone of the leg that `set.legId` names. Left out, that leg does not exist. */
  legTimezone?: string;
  /** The tour's cursor after this write. */
  changedAt: string;
};

/** Takes the keys of `set` as they were sent, since a forbidden edit is refused before a malformed one. */
export function requireMayEditEvent(role: Role, isNew: boolean, keys: string[]): void {
  requirePermission(role, isNew ? "plan" : "editEvent");
  const field = EVENT_FIELD_NAMES.find((name) => keys.includes(name) && !mayEditField(role, name));
  if (field) throw new Refusal("forbidden", { field });
}

function propose(seen: EventFields, set: Partial<EventFields>): EventFields {
  const proposed = followThrough(seen, set);
  // Stored times are not judged again: newer zone rules must not block an edit of the notes.
  const problem = (touchedUnits(TIME_UNITS, set).length > 0 && timeProblem(proposed)) || pinProblem(proposed);
  if (problem) throw problem;
  return proposed;
}

function create({ edit: { set }, legTimezone }: EventRequest, stamp: NewStamp) {
  const blank: EventFields = {
    ...EMPTY_DETAILS,
    legId: required(set, "legId"),
    type: required(set, "type"),
    title: required(set, "title"),
    date: set.startLocal ? dateOf(set.startLocal) : required(set, "date"),
    timezone: legTimezone ?? required(set, "timezone"),
  };
  const fields = propose(blank, set);
  fields.unconfirmedFields = withAutomaticFlags(fields.unconfirmedFields, fields);
  for (const field of ID_LISTS) fields[field] = [...new Set(fields[field])];
  return { fields, stamps: firstStamps(stamp), conflicts: [] };
}

function update(
  { edit: { set, base }, rebooksFlight }: EventRequest,
  { record, stamps }: Stamped<TourEvent>,
  stamp: NewStamp,
) {
  const seen = withChanges<EventFields>(record, base);
  return mergeEvent(
    set,
    { current: record, seen, proposed: propose(seen, set), stamps, stamp },
    rebooksFlight,
  );
}

/** Decides an edit of an event: the new record, its change entries, and the conflicts to tell its author of. */
export function editEvent(request: EventRequest): Decision<TourEvent> & { entries: EntryDraft[] } {
  const { id, tourId, current, edit, author, changedAt } = request;
  if (edit.set.legId && !request.legTimezone) throw new Refusal("unknown_leg", { field: "legId" });
  const stamp = stampOf(request, edit);
  const { fields, stamps, conflicts } = current ? update(request, current, stamp) : create(request, stamp);
  const meant = edit.meant ?? edit.set.connectedUserIds;
  if (meant) {
    const people = { before: current?.record.connectedUserIds ?? [], after: fields.connectedUserIds, meant };
    fields.connectedUserIds = settlePeople({ ...people, partyIds: fields.partyIds }, edit.promoterIds ?? []);
  }

  // A new number or start is a rebooking, so what was reported of the old one does not hold.
  const status = current?.record.flightStatus;
  const flightStatus = status && hopKeyOf(current.record) === hopKeyOf({ ...fields, id }) ? status : null;
  const record = { ...fields, id, tourId, flightStatus, updatedBy: author.userId, updatedAt: changedAt };
  const entries = eventEntries(current?.record ?? null, record, { editId: edit.editId, author, changedAt });
  const changed = entries.length > 0 || !isSame(current?.record.partyIds, record.partyIds);
  return { record: current && !changed ? current.record : record, stamps, changed, conflicts, entries };
}
