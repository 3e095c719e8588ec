import { Refusal } from "@lobbycall/domain/refusal";
import * as z from "zod";
import { createStore } from "zustand/vanilla";

import { describeError } from "./describeError";
import type { DeviceStorage } from "./deviceTypes";
import { Unreachable } from "../../api/unreachable";

const ERRORS_KEPT = 30;
const KEY = "errors";

const entriesSchema = z.array(z.object({ lastAt: z.string(), times: z.number(), text: z.string() }));
type Entry = z.infer<typeof entriesSchema>[number];

/** The last unexpected errors, newest first. They belong to the running app, whichever store or screen met them. */
export const errorLog = createStore<Entry[]>(() => []);

/** A fault that repeats is counted, so that it does not push the others out. */
function withEntry(entries: Entry[], entry: Entry): Entry[] {
  const same = entries.find(({ text }) => text === entry.text);
  const others = entries.filter((other) => other !== same);
  return [{ ...entry, times: entry.times + (same?.times ?? 0) }, ...others].slice(0, ERRORS_KEPT);
}

/** Being refused and being offline are part of normal use. */
const isExpected = (error: unknown) =>
  error instanceof Refusal || (error instanceof Unreachable && error.status !== 500);

/** Keeps an error, unless it is an expected one. `doing` is a fixed text, such as "storing a tour". */
export function logError(doing: string, error: unknown): void {
  if (isExpected(error)) return;
  if (process.env.NODE_ENV === "development") console.warn(doing, error);
  const entry = { lastAt: new Date().toISOString(), times: 1, text: `${doing}: ${describeError(error)}` };
  errorLog.setState((entries) => withEntry(entries, entry), true);
}

/** A handler for a promise's `catch`, which keeps the error and goes on with `fallback`. */
export function logged<T = undefined>(doing: string, fallback?: T): (error: unknown) => T {
  return (error) => {
    logError(doing, error);
    return fallback as T;
  };
}

/** Takes up the errors of earlier launches, and stores each new one. */
export async function keepErrorsIn(storage: DeviceStorage): Promise<void> {
  const earlier = await storage
    .read([KEY])
    .then(([text]) => entriesSchema.parse(JSON.parse(text ?? "[]")))
    .catch(logged<Entry[]>("reading the error log", []));
  const sinceLaunch = [...errorLog.getState()].reverse();
  if (earlier.length > 0) errorLog.setState(earlier, true);

  const stopStoring = errorLog.subscribe((entries) => {
    storage.write([[KEY, JSON.stringify(entries)]]).catch((error: unknown) => {
      // Otherwise the entry about this failure would be written, and fail, without end.
      stopStoring();
      logError("storing the error log", error);
    });
  });
  if (sinceLaunch.length > 0) errorLog.setState(sinceLaunch.reduce(withEntry, earlier), true);
}

export function errorLogText(): string {
  return errorLog
    .getState()
    .map(({ lastAt, times, text }) => `${lastAt} ×${times} ${text}`)
    .join("\n\n");
}
