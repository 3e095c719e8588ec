import { pause, pauseAfter } from "./pauses";
import { logError } from "../device/errorLog";

/**
 * Reads the tours whose copies are behind. Each has one read at a time, so that no answer can overtake an older one.
 * `onProgress` is called whenever a read in the background has ended, well or not.
 */
export function createCatchingUp(
  read: (tourId: string) => Promise<unknown>,
  signal: AbortSignal,
  onProgress: () => void,
) {
  let behind = new Set<string>();
  const underWay = new Map<string, Promise<void>>();
  let isInBackground = false;
  let failures = 0;

  const nextDue = () => [...underWay.keys(), ...behind][0];

  async function start(tourId: string): Promise<void> {
    behind.delete(tourId);
    try {
      await read(tourId);
    } catch (error) {
      behind.add(tourId);
      throw error;
    } finally {
      underWay.delete(tourId);
    }
  }

  function readOrJoin(tourId: string): Promise<void> {
    const reading = underWay.get(tourId) ?? start(tourId);
    underWay.set(tourId, reading);
    return reading;
  }

  /** One after another, so that they leave most of a slow link to the current tour. One that fails goes last. */
  async function readInBackground(): Promise<void> {
    if (isInBackground) return;
    isInBackground = true;
    for (let tourId = nextDue(); tourId && !signal.aborted; tourId = nextDue()) {
      try {
        await readOrJoin(tourId);
        failures = 0;
      } catch (error) {
        logError("reading another tour", error);
        failures++;
      }
      if (!signal.aborted) onProgress();
      if (failures > 0) await pause(pauseAfter(failures), signal);
    }
    isInBackground = false;
    failures = 0;
  }

  return {
    readOrJoin,
    readInBackground,
    setBehind: (tourIds: string[]) => void (behind = new Set(tourIds)),
    addBehind: (tourId: string) => void behind.add(tourId),
    isDue: (tourId: string) => behind.has(tourId) || underWay.has(tourId),
    isDone: () => !nextDue(),
    isFailing: () => failures > 0,
  };
}
