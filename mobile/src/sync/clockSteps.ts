import { itemsThatAre, type OutboxItem } from "./outboxItems";
import type { Device } from "../store/core";

/** The two clocks are not read at the same instant, and browsers blur them on purpose. */
const TOLERANCE_MS = 2000;

/**
 * Notices that the clock was set, by comparing it with the time that has really passed since the last look.
 * Each look returns the new `madeAt` of the items that were waiting then, which keeps their age as it was.
 * It also tells of a gap in the watch, in which the clock may have been set unseen.
 */
export function watchClock({ now, elapsed, isVisible }: Pick<Device, "now" | "elapsed" | "isVisible">) {
  const read = () => ({ startedAt: now() - elapsed(), isVisible: isVisible() });
  let last = { ...read(), madeAt: new Map<string, number>() };

  return function look(items: OutboxItem[]): { moved: Map<string, number>; hadGap: boolean } {
    const reading = read();
    const step = Math.round(reading.startedAt - last.startedAt);
    // `elapsed` stands still while a phone sleeps, which looks like a step forward.
    const wasSet = step < -TOLERANCE_MS || (step > TOLERANCE_MS && last.isVisible);
    const moved = new Map(wasSet ? [...last.madeAt].map(([id, madeAt]) => [id, madeAt + step]) : []);
    const waiting = itemsThatAre("waiting", items);
    last = { ...reading, madeAt: new Map(waiting.map(({ id, madeAt }) => [id, moved.get(id) ?? madeAt])) };
    return { moved, hadGap: !wasSet && step > TOLERANCE_MS };
  };
}
