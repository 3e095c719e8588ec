import type { TourRead } from "@lobbycall/domain/schemas/tourRead";
import { LRUCache } from "lru-cache";

/** Room for a few dozen tours of the usual size. */
const KEPT_JSON_BYTES = 24 * 2 ** 20;

const jsonOfLists = new WeakMap<unknown[], Buffer>();

function toJson(value: unknown): Buffer {
  if (!Array.isArray(value)) return Buffer.from(JSON.stringify(value));
  const json = jsonOfLists.get(value) ?? Buffer.from(JSON.stringify(value));
  jsonOfLists.set(value, json);
  return json;
}

type Kept<T> = { version: string; list: T[] };
type ReadList<T> = (outdated?: Kept<T>) => Promise<T[]>;

/** `version` comes from the tour's row, so a list that another server has changed is never taken for current. */
export type ListCache = <T>(name: string, version: string, read: ReadList<T>) => Promise<T[]>;

/** Keeps the long lists of recent full reads, which are the same for a whole crew. */
export function createListCache(): ListCache {
  const kept = new LRUCache<string, Kept<unknown>>({
    max: 1000,
    maxSize: KEPT_JSON_BYTES,
    sizeCalculation: ({ list }) => toJson(list).length,
  });
  return async <T>(name: string, version: string, read: ReadList<T>) => {
    const found = kept.get(name) as Kept<T> | undefined;
    if (found?.version === version) return found.list;
    const list = await read(found);
    kept.set(name, { version, list });
    return list;
  };
}

/** As `JSON.stringify` would, but a list that several answers share is turned into text only once. */
export function serializeRead(answer: TourRead): Buffer | string {
  if (!answer.full) return JSON.stringify(answer);
  const pieces = Object.entries(answer).flatMap(([key, value], index) => [
    Buffer.from(`${index === 0 ? "{" : ","}"${key}":`),
    toJson(value),
  ]);
  return Buffer.concat([...pieces, Buffer.from("}")]);
}
