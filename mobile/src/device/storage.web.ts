import { createStore, delMany, getMany, keys, setMany } from "idb-keyval";

import type { DeviceStorage } from "./deviceTypes";

const table = createStore("lobbycall", "itinerary");

export const storage: DeviceStorage = {
  keys: () => keys<string>(table),
  read: async (names) => (await getMany<string | undefined>(names, table)).map((value) => value ?? null),
  write: (entries) => setMany(entries, table),
  remove: (names) => delMany([...names], table),
};
