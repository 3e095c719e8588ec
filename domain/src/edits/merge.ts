import type { Edit } from "../inputs/edit";
import type { Conflict, FieldValue } from "../schemas/edit";

/** When a field's last edit was made, and by whom. */
export type Stamp = {
  madeAt: number;
  /** The cursor of its write, as a number. Release 1.0 stored none. */
  writtenAt?: number;
  sessionId: string;
  name: string | null;
};
/** The stamp of an edit that is being decided. `readUpTo` is the cursor that its author had read. */
export type NewStamp = Stamp & { readUpTo: number };
/**
 * By field name, or `field:element` for a list. `created` stands in for fields that nobody has edited since.
 * `added` and `field:overruled` decide no field: they only witness that someone worked on the record.
 * `rebooked` is the last edit of an event's times that went with the rebooking of a flight.
 */
export type Stamps = Record<string, Stamp>;
export type Stamped<T> = { record: T; stamps: Stamps };

export type Author = { userId: string; sessionId: string; name: string | null };

type Fields<Key extends string> = Record<Key, FieldValue>;

/** One edit against the present record. `seen` is what its author saw, and `proposed` what they made of it. */
export type Contest<F> = { current: F; seen: F; proposed: F; stamps: Stamps; stamp: NewStamp };

/** `changedAt` is the tour's cursor after this write, and `rebooksFlight` whether one of its edits rebooks a flight. */
export type Arrival = { author: Author; arrivedAt: number; changedAt: string; rebooksFlight?: boolean };

export function stampOf(
  { author, arrivedAt, changedAt }: Arrival,
  { ageMs, cursor }: Pick<Edit<unknown>, "ageMs" | "cursor"> = {},
): NewStamp {
  return {
    madeAt: Math.max(0, arrivedAt - Math.max(0, ageMs ?? 0)),
    writtenAt: Date.parse(changedAt),
    readUpTo: cursor ? Date.parse(cursor) : -Infinity,
    sessionId: author.sessionId,
    name: author.name,
  };
}

/** No edit can precede the record, so none loses to its creation. */
export function firstStamps({ readUpTo, ...stamp }: NewStamp): Stamps {
  return { created: { ...stamp, madeAt: 0 }, added: stamp };
}

/** The stamps of these fields, or of all fields if none are given. */
export function stampsOn(stamps: Stamps, fields?: string[]): Stamp[] {
  return Object.entries(stamps).flatMap(([key, stamp]) =>
    !fields || fields.includes(key.split(":")[0] ?? key) ? stamp : [],
  );
}

/** Whether an earlier edit is someone else's, and had not reached the author of the new one. */
export function isUnread(earlier: Stamp, { sessionId, readUpTo }: NewStamp): boolean {
  return earlier.sessionId !== sessionId && (earlier.writtenAt ?? earlier.madeAt) > readUpTo;
}

/** An edit that its author had read came before theirs, whatever the clocks say. */
export function isMadeAfter(earlier: Stamp, stamp: NewStamp): boolean {
  return isUnread(earlier, stamp) && earlier.madeAt > stamp.madeAt;
}

export function pick<T, Key extends keyof T>(record: T, keys: readonly Key[]): Pick<T, Key> {
  return Object.fromEntries(keys.map((key) => [key, record[key]])) as Pick<T, Key>;
}

/** Whether the edit wins these keys, the stamps that follow, and the other person whose edit it met. */
function contend(keys: readonly string[], stamps: Stamps, stamp: NewStamp) {
  const earlier = keys
    .flatMap((key) => stamps[key] ?? stamps.created ?? [])
    .sort((a, b) => b.madeAt - a.madeAt);
  const winner = earlier.find((other) => isMadeAfter(other, stamp));
  if (winner) return { wins: false, rival: winner, stamps };

  const rival = earlier.find(({ sessionId }) => sessionId !== stamp.sessionId);
  const { readUpTo, ...latest } = { ...stamp, madeAt: Math.max(stamp.madeAt, earlier[0]?.madeAt ?? 0) };
  const next: Stamps = { ...stamps, ...Object.fromEntries(keys.map((key) => [key, latest])) };
  if (rival && isUnread(rival, stamp)) next[`${keys[0]}:overruled`] = rival;
  return { wins: true, rival, stamps: next };
}

/** Merges each unit, a list of fields that stand or fall together, in favour of the edit made last. */
export function mergeUnits<Key extends string, F extends Fields<Key>>(
  units: (readonly Key[])[],
  { current, seen, proposed, stamps, stamp }: Contest<F>,
): { fields: F; stamps: Stamps; conflicts: Conflict[] } {
  const merged = { fields: { ...current }, stamps, conflicts: [] as Conflict[] };
  for (const unit of units) {
    const { wins, rival, stamps: next } = contend(unit, merged.stamps, stamp);
    merged.stamps = next;
    if (wins) Object.assign(merged.fields, pick(proposed, unit));

    const disputed = unit.filter((key) => proposed[key] !== current[key]);
    const [field] = disputed;
    const replacesUnseen = disputed.some((key) => seen[key] !== current[key]);
    if (!rival || !field || (wins && !replacesUnseen)) continue;
    merged.conflicts.push({
      field,
      kept: wins ? "yours" : "theirs",
      yours: proposed[field],
      theirs: current[field],
      changedByName: rival.name,
      yourFields: pick<Fields<Key>, Key>(proposed, unit),
      theirFields: pick<Fields<Key>, Key>(current, unit),
    });
  }
  return merged;
}

/** Merges a list element by element: only what the author added or took out is contended. */
export function mergeList<Element extends string>(
  field: string,
  { current, seen, proposed, stamps, stamp }: Contest<Element[]>,
): { list: Element[]; stamps: Stamps } {
  const list = new Set(current);
  let merged = stamps;
  for (const element of new Set([...proposed, ...seen])) {
    const isWanted = proposed.includes(element);
    if (isWanted === seen.includes(element)) continue;
    const { wins, stamps: next } = contend([`${field}:${element}`], merged, stamp);
    merged = next;
    if (wins && isWanted) list.add(element);
    else if (wins) list.delete(element);
  }
  return { list: [...list], stamps: merged };
}

export function touchedUnits<Key extends string>(
  units: readonly (readonly Key[])[],
  set: Partial<Record<Key, unknown>>,
): (readonly Key[])[] {
  return units.filter((unit) => unit.some((key) => set[key] !== undefined));
}

/** Like a spread, but a key that holds undefined changes nothing. */
export function withChanges<F extends object>(fields: F, changes?: Partial<F> | null): F {
  const given = Object.entries(changes ?? {}).filter(([, value]) => value !== undefined);
  return { ...fields, ...Object.fromEntries(given) };
}

/** Lists are sets: their order means nothing. */
export function isSame(a: unknown, b: unknown): boolean {
  if (!Array.isArray(a) || !Array.isArray(b)) return a === b;
  return a.every((element) => b.includes(element)) && b.every((element) => a.includes(element));
}
