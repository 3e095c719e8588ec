import { MEMBER_DETAILS } from "../crew/details";
import { LEG_FIELDS } from "../edits/editLeg";
import { PARTY_FIELDS } from "../edits/editParty";
import { isSame } from "../edits/merge";
import { LEG_DATES, TIME_FIELDS, UNITS_BESIDE_TIMES } from "../edits/units";
import { EVENT_FIELD_NAMES } from "../events/fields";
import type { FlightStatus } from "../schemas/flight";
import type { Kind, RecordOf } from "../tours/kinds";

/** What is compared of each kind after a restore. */
const COMPARED: { [K in Kind]: readonly (keyof RecordOf<K> & string)[] } = {
  legs: LEG_FIELDS.filter((field) => field !== "sortIndex"),
  members: ["role", ...MEMBER_DETAILS],
  parties: PARTY_FIELDS,
  events: [...EVENT_FIELD_NAMES, "flightStatus"],
  documents: ["sha256", "date", "eventId", "forUserId"],
};

export const valueIn = (record: object, field: string) => (record as Record<string, unknown>)[field];

/** A flight's status is the same however often it was reported. */
function comparable(record: object, field: string): unknown {
  if (field !== "flightStatus") return valueIn(record, field);
  const flight = valueIn(record, field) as FlightStatus | null;
  return flight && `${flight.status} ${flight.estDeparture}`;
}

export function differingFields(kind: Kind, a: object, b: object): string[] {
  return COMPARED[kind].filter((field) => !isSame(comparable(a, field), comparable(b, field)));
}

const UNITS: (readonly string[])[] = [TIME_FIELDS, ...UNITS_BESIDE_TIMES, LEG_DATES];

/** The field, with those that only make sense beside it. */
export const wholeOf = (field: string) => UNITS.find((unit) => unit.includes(field)) ?? [field];

/** The record with these fields as `source` has them. A time is taken whole, as is a place. */
export function withFieldsOf<T extends object>(record: T, source: T, fields: string[]): T {
  const taken = fields.flatMap(wholeOf).filter((field) => field in source);
  return { ...record, ...Object.fromEntries(taken.map((field) => [field, valueIn(source, field)])) };
}
