import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

const TAG = "viewer";

/** Keeps the screen awake and at full brightness for a scanner. Resolves to the way to undo it. */
export async function brightenScreen(): Promise<() => Promise<void>> {
  const before = await getBrightnessAsync();
  await Promise.all([activateKeepAwakeAsync(TAG), setBrightnessAsync(1)]);
  return async () => {
    // On Android the level is our window's alone, and on iOS it is the phone's.
    await (Platform.OS === "android" ? restoreSystemBrightnessAsync() : setBrightnessAsync(before));
    await deactivateKeepAwake(TAG);
  };
}
