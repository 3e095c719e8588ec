import type { AppStore } from "./appStore";
import { createStore } from "./createStore";
import { onNetworkChange } from "../device/connectivity";
import { defaultServerUrl } from "../device/defaultServer";
import { keepErrorsIn } from "../device/errorLog";
import { isForeground, onForegroundChange } from "../device/foreground";
import { newId } from "../device/newId";
import { secret } from "../device/secret";
import { storage } from "../device/storage";
import { tabs } from "../device/tabs";
import { createBackend } from "../services/backend";

export function createDeviceStore(): AppStore {
  void keepErrorsIn(storage);
  return createStore({
    createBackend,
    defaultServerUrl,
    storage,
    secret,
    tabs,
    now: () => Date.now(),
    elapsed: () => performance.now(),
    newId,
    isVisible: isForeground,
    onVisibilityChange: onForegroundChange,
    onNetworkChange,
  });
}
