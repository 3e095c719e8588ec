import type { Position } from "@lobbycall/domain/schemas/location";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { PermissionsAndroid, Platform } from "react-native";

import { POSITION_EVERY_MS, positionOf } from "./position";
import type { Tracker } from "../types/tracker";

const TASK = "share-location";

let listener: ((position: Position) => Promise<void>) | null = null;

async function stopUnheardUpdates(): Promise<void> {
  if ((await Location.hasStartedLocationUpdatesAsync(TASK)) && !listener)
    await Location.stopLocationUpdatesAsync(TASK);
}

/** From Android 13, the notice of a running share is hidden without this. The share works either way. */
async function askToShowNotice(): Promise<void> {
  if (Platform.OS === "android" && Platform.Version >= 33)
    await PermissionsAndroid.request("android.permission.POST_NOTIFICATIONS");
}

// The system can call a task before any screen exists, so it has to be defined as the app loads.
defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
  // The system restores the task in a new process, where no share may be running.
  if (!listener) return stopUnheardUpdates();
  const latest = error ? undefined : data.locations.at(-1);
  if (latest) await listener(positionOf(latest.coords));
});

/** Started on screen, the updates go on in the pocket with while-in-use permission alone. */
export const tracker: Tracker = {
  async locate() {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
    await askToShowNotice();
    return positionOf((await Location.getCurrentPositionAsync()).coords);
  },
  async start(onPosition, { title, body }) {
    listener = onPosition;
    await Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.High,
      timeInterval: POSITION_EVERY_MS,
      // Android's default is 50 m: someone waiting would send nothing, and their expiry would go unnoticed.
      distanceInterval: 0,
      showsBackgroundLocationIndicator: true,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: true },
    });
  },
  async stop() {
    listener = null;
    await stopUnheardUpdates();
  },
};
