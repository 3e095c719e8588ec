import type { Secret } from "./deviceTypes";

const KEY = "lobbycall.session";

/** A browser has no keychain. Its storage is closed to every other origin. */
export const secret: Secret = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  remove: async () => localStorage.removeItem(KEY),
};
