import { differingFields, valueIn, wholeOf, withFieldsOf } from "./fields";
import { recordsById } from "./rollback";
import { isSame } from "../edits/merge";
import type { TourCopy } from "../schemas/tourRead";
import { type Kind, listsOf, type RecordOf } from "../tours/kinds";

const isEmpty = (value: unknown) => value === null || value === false || isSame(value, []);

/**
 * An earlier app left out the fields and kinds that it did not know, such as `cancelled` and parties. They read as
 * empty, and would count as cleared after the backup. So whatever is empty in its copy is filled from the restored one.
 */
export function withGapsFilled(held: TourCopy, restored: TourCopy): TourCopy {
  function filled<K extends Kind>(kind: K): RecordOf<K>[] {
    const [known, whole] = [recordsById(held, kind), recordsById(restored, kind)];
    if (known.size === 0) return [...whole.values()];
    return [...known].map(([id, record]) => {
      const other = whole.get(id) ?? record;
      const differing = differingFields(kind, record, other);
      const edited = differing.filter((field) => !isEmpty(valueIn(record, field))).flatMap(wholeOf);
      const gaps = differing.filter((field) => !edited.includes(field));
      return withFieldsOf(record, other, gaps);
    });
  }
  return { ...held, ...listsOf(filled) };
}
