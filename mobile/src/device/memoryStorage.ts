import type { DeviceStorage, Secret } from "./deviceTypes";

export function memoryStorage(values = new Map<string, string>()): DeviceStorage {
  return {
    keys: async () => [...values.keys()],
    read: async (keys) => keys.map((key) => values.get(key) ?? null),
    write: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function memorySecret(secret: string | null = null): Secret {
  return {
    read: async () => secret,
    write: async (value) => void (secret = value),
    remove: async () => void (secret = null),
  };
}
