import * as SecureStore from "expo-secure-store";

import type { Secret } from "./deviceTypes";

const KEY = "session";

/** A location share needs the token while the phone is locked in a pocket. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secret: Secret = {
  outlivesApp: true,
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (value) => SecureStore.setItemAsync(KEY, value, OPTIONS),
  remove: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
