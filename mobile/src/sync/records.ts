// Screens memoise on records and lists, so whatever has not changed has to stay the same object.

export function keepIfEqual<T>(known: T | undefined, next: T): T {
  if (known === next) return next;
  return known !== undefined && JSON.stringify(known) === JSON.stringify(next) ? known : next;
}

export function haveSameElements(a: readonly unknown[], b: readonly unknown[]): boolean {
  return a.length === b.length && a.every((element, index) => element === b[index]);
}

/** For a list or a small object whose parts already keep their identity. */
export function keepIfSame<T extends object>(known: T | undefined, next: T): T {
  const parts = (value: T) => (Array.isArray(value) ? value : Object.entries(value).flat());
  return known && (known === next || haveSameElements(parts(known), parts(next))) ? known : next;
}

/**
 * The list with some records replaced, added, or (for null) removed.
 * The last record fills a gap, so that the rest stay in their places and in their stored pieces.
 */
export function withRecords<T>(
  list: T[],
  changes: Map<string, T | null>,
  idOf: (record: T) => string,
  choose = (_known: T, next: T) => next,
): T[] {
  if (changes.size === 0) return list;
  const left = new Map(changes);
  const next = [...list];
  for (let index = list.length - 1; index >= 0 && left.size > 0; index--) {
    const known = list[index] as T;
    const record = left.get(idOf(known));
    if (record === undefined) continue;
    left.delete(idOf(known));
    if (record) next[index] = choose(known, record);
    else next.copyWithin(index, -1).pop();
  }
  for (const added of left.values()) if (added) next.push(added);
  return keepIfSame(list, next);
}

export function withOrWithout(list: string[], element: string, isIn: boolean): string[] {
  if (list.includes(element) === isIn) return list;
  return isIn ? [...list, element] : list.filter((other) => other !== element);
}

export const idOf = ({ id }: { id: string }) => id;
