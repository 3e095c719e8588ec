import AsyncStorage from "@react-native-async-storage/async-storage";

import type { DeviceStorage } from "./deviceTypes";

// AsyncStorage refuses an empty list.
export const storage: DeviceStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  async read(keys) {
    return keys.length > 0 ? (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null) : [];
  },
  async write(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
