import { logged } from "./errorLog";
import { POSITION_EVERY_MS, positionOf } from "./position";
import type { Tracker } from "../types/tracker";

let timer: ReturnType<typeof setInterval> | undefined;

/** It asks at intervals, since a watch says nothing of someone who stands still, who would then look stale. */
export const tracker: Tracker = {
  locate: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve(positionOf(coords)),
        (error) => (error.code === error.PERMISSION_DENIED ? resolve(null) : reject(error)),
        { enableHighAccuracy: true, timeout: POSITION_EVERY_MS },
      ),
    ),
  async start(onPosition) {
    // A position that could not be had is simply missed: the crew see the last one age.
    const report = () =>
      tracker.locate().then((position) => position && onPosition(position), logged("finding the position"));
    clearInterval(timer);
    timer = setInterval(report, POSITION_EVERY_MS);
  },
  async stop() {
    clearInterval(timer);
  },
};
