import { magneticHeading, type Vector } from "@lobbycall/domain/location/bearing";
import { getForegroundPermissionsAsync, watchHeadingAsync } from "expo-location";
import { Accelerometer, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";

const READ_EVERY_MS = 150;
/** At rest, Android's accelerometer points up and iOS's points down. */
const UP = Platform.OS === "ios" ? -1 : 1;

function watchSensors(listener: (degrees: number) => void): () => void {
  let up: Vector | undefined;
  for (const sensor of [Accelerometer, Magnetometer]) sensor.setUpdateInterval(READ_EVERY_MS);
  const subscriptions = [
    Accelerometer.addListener(({ x, y, z }) => (up = { x: x * UP, y: y * UP, z: z * UP })),
    Magnetometer.addListener((field) => up && listener(magneticHeading(field, up))),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Resolves to the way to stop. It asks for no permission, and without a compass never calls the listener. */
export async function watchHeading(listener: (degrees: number) => void): Promise<() => void> {
  if (!(await Magnetometer.isAvailableAsync())) return () => {};
  if (!(await getForegroundPermissionsAsync()).granted) return watchSensors(listener);
  // Knowing where it is, the system can tell true north from magnetic. Until then it answers below zero.
  const subscription = await watchHeadingAsync(({ trueHeading, magHeading }) =>
    listener(trueHeading < 0 ? magHeading : trueHeading),
  );
  return () => subscription.remove();
}
