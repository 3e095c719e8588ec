import { Refusal } from "../refusal";
import type { Arrival, Stamped } from "./merge";
import type { Edit } from "../inputs/edit";
import type { Conflict } from "../schemas/edit";

export type EditRequest<Fields> = Arrival & { edit: Edit<Fields> };

/** The stamps are to be stored even when `changed` is false: an edit that changed nothing was still made. */
export type Decision<T> = Stamped<T> & { changed: boolean; conflicts: Conflict[] };

export function required<Fields, Key extends keyof Fields & string>(
  set: Fields,
  field: Key,
): NonNullable<Fields[Key]> {
  const value = set[field];
  if (value == null) throw new Refusal("required", { field });
  return value;
}
