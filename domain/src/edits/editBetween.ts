import { LEG_FIELDS } from "./editLeg";
import { PARTY_FIELDS } from "./editParty";
import { TOUR_FIELDS } from "./editTour";
import { AUTOMATIC_FLAGS, followThrough } from "./eventRules";
import { isSame, pick, touchedUnits } from "./merge";
import { LEG_DATES, TIME_FIELDS, UNITS_BESIDE_TIMES } from "./units";
import { EVENT_FIELD_NAMES } from "../events/fields";
import type { EventFields } from "../inputs/event";
import type { LegFields } from "../inputs/leg";
import type { PartyFields } from "../inputs/party";
import type { TourFields } from "../inputs/tour";

/** The `set` and `base` of an edit. An empty `set` means that nothing changed. */
export type Difference<Fields> = { set: Partial<Fields>; base: Partial<Fields> };

function changedBetween<F>(before: F | null, after: F, keys: readonly (keyof F)[]): Partial<F> {
  return pick(
    after,
    keys.filter((key) => !before || !isSame(before[key], after[key])),
  );
}

function withBase<F>(
  before: F | null,
  set: Partial<F>,
  units: (readonly (keyof F & string)[])[],
): Difference<F> {
  const keys = [...(Object.keys(set) as (keyof F)[]), ...touchedUnits<keyof F & string>(units, set).flat()];
  return { set, base: before ? pick(before, keys) : {} };
}

/** The edit that turns what its author saw (null for a new event) into exactly `after`. */
export function eventEditBetween(before: EventFields | null, after: EventFields): Difference<EventFields> {
  const set = changedBetween(before, after, EVENT_FIELD_NAMES);
  if (before) {
    // A date, pin or flag that the author kept has to be sent, or it would follow the field that they changed.
    Object.assign(set, changedBetween(followThrough(before, set), after, EVENT_FIELD_NAMES));
    const keepsFlag = AUTOMATIC_FLAGS.some(
      (flag) => set[flag] && !before[flag] && after.unconfirmedFields.includes(flag),
    );
    if (keepsFlag) set.unconfirmedFields = after.unconfirmedFields;
    // New parties are sent with the people, or the server would take off those whom the author kept.
    if (set.partyIds) set.connectedUserIds = after.connectedUserIds;
  }
  // The server has to know which flight the times were typed for, in case it has been rebooked since.
  const times = before?.flightNumber ? [...TIME_FIELDS, "flightNumber" as const] : TIME_FIELDS;
  return withBase(before, set, [times, ...UNITS_BESIDE_TIMES]);
}

export function legEditBetween(before: LegFields | null, after: LegFields): Difference<LegFields> {
  return withBase(before, changedBetween(before, after, LEG_FIELDS), [LEG_DATES]);
}

export function partyEditBetween(before: PartyFields | null, after: PartyFields): Difference<PartyFields> {
  return withBase(before, changedBetween(before, after, PARTY_FIELDS), []);
}

export function tourEditBetween(before: TourFields, after: TourFields): Difference<TourFields> {
  return withBase(before, changedBetween(before, after, TOUR_FIELDS), []);
}
