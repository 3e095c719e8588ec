import { useSyncExternalStore } from "react";

import { isForeground, onForegroundChange } from "../../device/foreground";

export function useIsForeground(): boolean {
  return useSyncExternalStore(onForegroundChange, isForeground);
}
