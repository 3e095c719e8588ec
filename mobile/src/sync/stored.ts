import * as z from "zod";

import type { DeviceStorage } from "../device/deviceTypes";

/** The part of a storage whose keys begin with `name/`, as a storage of its own. */
export function folderOf(storage: DeviceStorage, name: string): DeviceStorage {
  const prefix = `${name}/`;
  const whole = (key: string) => prefix + key;
  return {
    keys: async () =>
      (await storage.keys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
    read: (keys) => storage.read(keys.map(whole)),
    write: (entries) => storage.write(entries.map(([key, value]) => [whole(key), value])),
    remove: (keys) => storage.remove(keys.map(whole)),
  };
}

/** Writes a value with its format's version. A text that is missing, damaged or of another version reads as undefined. */
export function storedFormat<T>(version: number, schema: z.ZodType<T>) {
  const envelope = z.object({ version: z.literal(version), value: schema });
  return {
    encode: (value: T): string => JSON.stringify({ version, value }),
    decode(text?: string | null): T | undefined {
      try {
        return text ? envelope.parse(JSON.parse(text)).value : undefined;
      } catch {
        return undefined;
      }
    },
  };
}
