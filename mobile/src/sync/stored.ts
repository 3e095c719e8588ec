import { parseAnyVersion } from "@lobbycall/domain/schemas/otherVersions";
import * as z from "zod";

import type { DeviceStorage } from "../device/deviceTypes";
import { logError } from "../device/errorLog";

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

/** Turns a stored value into that of the next version. A field that is only added needs none: it reads as empty. */
type Upgrade = (value: unknown) => unknown;

/**
 * Writes a value with its format's version, which is 1 and rises with each of the `upgrades`.
 * A text that is missing reads as undefined. So does one that is damaged or of a later version, which is logged.
 */
export function storedFormat<T>(name: string, schema: z.ZodType<T>, upgrades: Upgrade[] = []) {
  const version = upgrades.length + 1;
  const envelope = z.object({ version: z.int().min(1).max(version), value: z.unknown() });
  return {
    encode: (value: T): string => JSON.stringify({ version, value }),
    decode(text?: string | null): T | undefined {
      if (!text) return undefined;
      try {
        const stored = envelope.parse(JSON.parse(text));
        const due = upgrades.slice(stored.version - 1);
        const upgraded = due.reduce((value, upgrade) => upgrade(value), stored.value);
        const { data, error } = parseAnyVersion(schema, upgraded);
        if (error) throw error;
        return data;
      } catch (error) {
        logError(`reading a stored ${name}`, error);
        return undefined;
      }
    },
  };
}
