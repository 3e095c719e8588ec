import { isSame, pick } from "../edits/merge";
import { TIME_FIELDS, unitOf } from "../edits/units";
import { EMPTY_DETAILS, EVENT_FIELD_NAMES, type EventField } from "../events/fields";
import { type End, END_FIELDS } from "../handoff/place";
import { withChecks } from "../imports/checkDraft";
import { doubtsOf, withDoubts } from "../imports/doubts";
import type { EventFields } from "../inputs/event";
import type { LegFields } from "../inputs/leg";
import { except } from "../parties/roster";
import type { Doubt } from "../schemas/doubt";
import type { Draft, DraftEvent, DraftLeg, Review } from "../schemas/import";
import { HOUR, timeOf } from "../time/dates";
import { toInstant, toLocal } from "../time/zones";

export function beginReview<D extends Draft>(draft: D, fileName: string, tourId: string | null): D & Review {
  return { ...draft, fileName, tourId, removedIds: [], newParties: [] };
}

/** A leg as its editor takes it, with what is unknown left blank. */
export function plannedLeg(leg: DraftLeg): LegFields & { id: string } {
  return { ...leg, city: leg.city ?? "", countryCode: leg.countryCode ?? "" };
}

/** Changes some events, and checks the whole draft again. */
export function withEach<D extends Draft>(
  draft: D,
  ids: string[],
  change: (event: DraftEvent) => DraftEvent,
  legs = draft.legs,
): D {
  const chosen = new Set(ids);
  const events = draft.events.map((event) => (chosen.has(event.id) ? change(event) : event));
  return withChecks({ ...draft, legs, events }, draft);
}

export function confirm(event: DraftEvent, ...fields: Doubt["field"][]): DraftEvent {
  const others = doubtsOf(event).filter(({ field }) => !fields.includes(field));
  return withDoubts(event, others);
}

/** Lifts only these doubts: a year that is right says nothing of a weekday that is wrong. */
export function withConfirmed<D extends Draft>(
  draft: D,
  ids: string[],
  isMeant: (doubt: Doubt) => boolean,
): D {
  return withEach(draft, ids, (event) =>
    withDoubts(
      event,
      doubtsOf(event).filter((doubt) => !isMeant(doubt)),
    ),
  );
}

/** The event once a person has turned the values that they were `shown` into `fields`. What they set is sure. */
export function correct(event: DraftEvent, fields: EventFields, shown: EventFields = event): DraftEvent {
  const changed = EVENT_FIELD_NAMES.filter((field) => !isSame(fields[field], shown[field]));
  const has = (...some: EventField[]) => some.some((field) => changed.includes(field));
  const taken = has(...TIME_FIELDS) ? [...changed, ...TIME_FIELDS] : changed;
  const isFlagged = ({ unconfirmedFields }: EventFields, field: string) =>
    unconfirmedFields.some((flag) => flag === field);

  function isSettled({ field }: Pick<Doubt, "field">): boolean {
    if (field === "city") return has("legId") || isSettled({ field: "timezone" });
    if (isFlagged(fields, field) !== isFlagged(shown, field)) return isFlagged(shown, field);
    // Moving 7:30 to another day does not say whether it is morning or evening.
    if (field === "startLocal" || field === "endLocal")
      return timeOf(fields[field] ?? "") !== timeOf(shown[field] ?? "");
    return has(field);
  }

  const edited: DraftEvent = {
    ...event,
    ...pick(fields, taken),
    startCity: has("legId", "timezone") ? null : event.startCity,
    addressCity: has("address") ? null : event.addressCity,
    corrected: [...new Set([...(event.corrected ?? []), ...taken])],
  };
  if (event.row && has("partyIds", "connectedUserIds"))
    edited.row = { ...event.row, unknownNames: [], without: undefined };
  return withDoubts(
    edited,
    doubtsOf(edited).filter((doubt) => !isSettled(doubt)),
  );
}

/** 19:30 for 07:30, and the other way round. The event keeps its length. */
export function inOtherHalf(event: DraftEvent): DraftEvent {
  const shift =
    timeOf(event.startLocal ?? "") < "12:00" && event.startLocal?.startsWith(event.date) ? 12 : -12;
  const shifted = (local: string | null) => local && toLocal(toInstant(local, "UTC") + shift * HOUR, "UTC");
  return correct(event, {
    ...event,
    startLocal: shifted(event.startLocal),
    endLocal: shifted(event.endLocal),
  });
}

export function withEvent<D extends Draft>(
  draft: D,
  id: string,
  fields: EventFields,
  shown?: EventFields,
): D {
  return withEach(draft, [id], (event) => correct(event, fields, shown));
}

/** Settles which event of the tour a row is. Null makes it a new one. */
export function withMatch<D extends Draft>(draft: D, id: string, eventId: string | null): D {
  return { ...draft, events: draft.events.map((event) => (event.id === id ? { ...event, eventId } : event)) };
}

function withEachJudged<D extends Draft, Judged extends { row: DraftEvent }>(
  draft: D,
  verdicts: Judged[],
  change: (event: DraftEvent, verdict: Judged) => Partial<DraftEvent>,
): D {
  const byId = new Map(verdicts.map((verdict) => [verdict.row.id, verdict]));
  const events = draft.events.map((event) => {
    const verdict = byId.get(event.id);
    return verdict ? { ...event, ...change(event, verdict) } : event;
  });
  return { ...draft, events };
}

/** Says whether these rows may put back what their events once were. */
export function withReverts<D extends Draft>(
  draft: D,
  verdicts: { row: DraftEvent; reverts: EventField[] }[],
  areWanted: boolean,
): D {
  const list = areWanted ? "accepted" : "declined";
  return withEachJudged(draft, verdicts, (event, { reverts }) => ({
    [list]: [...(event[list] ?? []), ...reverts],
  }));
}

/** Says whether the address and pin of a renamed place still hold. */
export function withOldAddress<D extends Draft>(
  draft: D,
  verdicts: { row: DraftEvent; after: EventFields }[],
  end: End,
  holds: boolean,
): D {
  const unit = unitOf(END_FIELDS[end].address);
  return withEachJudged(draft, verdicts, ({ corrected = [] }, { after }) => ({
    ...pick(holds ? after : EMPTY_DETAILS, unit),
    corrected: [...corrected, ...unit],
  }));
}

/** Says whom a name in the file means: a party by its id, "everyone", or (with null) no one. */
export function withNameMeaning<D extends Draft>(draft: D, name: string, meaning: string | null): D {
  const events = draft.events.map((event): DraftEvent => {
    if (!event.row?.unknownNames.includes(name)) return event;
    const row = { ...event.row, unknownNames: except(event.row.unknownNames, [name]) };
    const isEveryones = event.partyIds.length + event.connectedUserIds.length === 0;
    if (!meaning || (isEveryones && row.stated.includes("partyIds"))) return { ...event, row };
    const who =
      meaning === "everyone"
        ? { partyIds: [], connectedUserIds: [] }
        : { partyIds: [...new Set([...event.partyIds, meaning])] };
    return { ...event, ...who, row: { ...row, stated: [...row.stated, "partyIds"] } };
  });
  return { ...draft, events };
}

/** Passes over a name that the file leaves out of events, and that the tour lacks. */
export function withoutAbsentee<D extends Draft>(draft: D, name: string): D {
  const events = draft.events.map((event): DraftEvent => {
    const { row } = event;
    if (!row?.without) return event;
    return {
      ...event,
      row: { ...row, without: { ...row.without, unknownNames: except(row.without.unknownNames, [name]) } },
    };
  });
  return { ...draft, events };
}

/** A leg takes its events along. */
export function withoutItem<D extends Draft>(draft: D, ...ids: string[]): D {
  const gone = new Set(ids);
  const legs = draft.legs.filter((leg) => !gone.has(leg.id));
  const events = draft.events.filter((event) => !gone.has(event.id) && !gone.has(event.legId));
  return withChecks({ ...draft, legs, events }, draft);
}
