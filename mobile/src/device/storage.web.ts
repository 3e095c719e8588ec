import { createStore, delMany, keys, promisifyRequest, setMany } from "idb-keyval";

import type { DeviceStorage } from "./deviceTypes";

const table = createStore("lobbycall", "itinerary");

/** Names that are read together lie side by side, so two requests fetch a whole group of a tour's pieces. */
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

/** The same text. Chromium stores one that was made from Korean at two bytes a character, until it is parsed anew. */
const narrowed = ([name, text]: [string, string]): [string, string] => [
  name,
  JSON.parse(JSON.stringify(text)),
];

export const storage: DeviceStorage = {
  keys: () => keys<string>(table),
  read,
  write: (entries) => setMany(entries.map(narrowed), table),
  remove: (names) => delMany([...names], table),
};
