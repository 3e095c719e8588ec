import { EVENT_FIELDS, type EventField, fieldsWhere } from "../events/fields";
import type { EventFields } from "../inputs/event";

type ListField = { [Field in EventField]: EventFields[Field] extends unknown[] ? Field : never }[EventField];

const isList = (field: EventField): field is ListField => Array.isArray(EVENT_FIELDS[field].empty);

/** A field, and then those that stand or fall with it when two edits meet. */
export function unitOf<First extends EventField>(first: First) {
  return [first, ...fieldsWhere("mergesWith", first)] as const;
}

export const TIME_UNITS = [unitOf("startLocal"), unitOf("endLocal")];
export const TIME_FIELDS = TIME_UNITS.flat();

/** Each address with what is true of that address only, such as its pin. */
export const ADDRESS_UNITS = [unitOf("address"), unitOf("destinationAddress")];

export const UNITS_BESIDE_TIMES = fieldsWhere("mergesWith", null)
  .filter((field) => !isList(field) && field !== "startLocal" && field !== "endLocal")
  .map(unitOf);

/** The flags are a list too, but have rules of their own. */
export const ID_LISTS = fieldsWhere("mergesWith", null)
  .filter(isList)
  .filter((field) => field !== "unconfirmedFields");

export const LEG_DATES = ["startDate", "endDate"] as const;

/** Whether to set it moves an event or a leg. */
export const isMovedField = (field: string) => [...TIME_FIELDS, ...LEG_DATES].some((one) => one === field);
