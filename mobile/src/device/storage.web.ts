import { createStore, delMany, keys, promisifyRequest, setMany } from "idb-keyval";

import type { DeviceStorage } from "./deviceTypes";

const table = createStore("lobbycall", "itinerary");

/** Names that are read together lie side by side, so two requests fetch the hundreds of pieces of a large tour. */
async function read(names: string[]): Promise<(string | null)[]> {
  if (names.length === 0) return [];
  const sorted = [...names].sort();
  const range = IDBKeyRange.bound(sorted[0], sorted.at(-1));
  const [found, values] = await table("readonly", (rows) =>
    Promise.all([promisifyRequest(rows.getAllKeys(range)), promisifyRequest<string[]>(rows.getAll(range))]),
  );
  const byName = new Map(found.map((name, index) => [name, values[index]]));
  return names.map((name) => byName.get(name) ?? null);
}

export const storage: DeviceStorage = {
  keys: () => keys<string>(table),
  read,
  write: (entries) => setMany(entries, table),
  remove: (names) => delMany([...names], table),
};
