import type { Position } from "@lobbycall/domain/schemas/location";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";

import { POSITION_EVERY_MS, positionOf } from "./position";
import type { Tracker } from "../types/tracker";

const TASK = "share-location";

let listener: ((position: Position) => Promise<void>) | null = null;

// The system can call a task before any screen exists, so it has to be defined as the app loads.
defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
  const latest = error ? undefined : data.locations.at(-1);
  if (latest) await listener?.(positionOf(latest.coords));
});

/** Started on screen, the updates go on in the pocket with while-in-use permission alone. */
export const tracker: Tracker = {
  async locate() {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
    return positionOf((await Location.getCurrentPositionAsync()).coords);
  },
  async start(onPosition, { title, body }) {
    listener = onPosition;
    await Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.High,
      timeInterval: POSITION_EVERY_MS,
      showsBackgroundLocationIndicator: true,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: true },
    });
  },
  async stop() {
    listener = null;
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  },
};
