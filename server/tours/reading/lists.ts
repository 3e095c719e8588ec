import { LRUCache } from "lru-cache";
import type { TourRead } from "@lobbycall/domain/schemas/tourRead";

/** Room for a few dozen tours of the usual size. */
const KEPT_JSON_BYTES = 24 * 2 ** 20;

const jsonOfLists = new WeakMap<unknown[], Buffer>();

function toJson(value: unknown): Buffer {
  if (!Array.isArray(value)) return Buffer.from(JSON.stringify(value));
  const json = jsonOfLists.get(value) ?? Buffer.from(JSON.stringify(value));
  jsonOfLists.set(value, json);
  return json;
}

/** `version` comes from the tour's row, so a list that another server has changed is never taken for current. */
export type ListCache = <T>(name: string, version: string, read: () => Promise<T[]>) => Promise<T[]>;

/** Keeps the long lists of recent full reads, which are the same for a whole crew. */
export function createListCache(): ListCache {
  const kept = new LRUCache<string, { version: string; list: unknown[] }>({
    max: 1000,
    maxSize: KEPT_JSON_BYTES,
    sizeCalculation: ({ list }) => toJson(list).length,
  });
  return async <T>(name: string, version: string, read: () => Promise<T[]>) => {
    const found = kept.get(name);
    if (found?.version === version) return found.list as T[];
    const list = await read();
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
