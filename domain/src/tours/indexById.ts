import { onceEach } from "../onceEach";

type Identified = { id: string };

const indexOf = onceEach((records: Identified[]) => {
  const index = new Map<string, Identified>();
  for (const record of records) index.set(record.id, record);
  return index;
});

/** For a list of a copy. All who ask about the same list share one index. */
export function indexById<T extends Identified>(records: T[]): ReadonlyMap<string, T> {
  return indexOf(records) as Map<string, T>;
}
