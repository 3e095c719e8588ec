// Hermes has neither `Intl.PluralRules`, which i18next needs, nor `crypto`, which nanoid needs.
import "intl-pluralrules";
// Defines the location task, which the system can call before any screen exists.
import "./tracker";

import { focusManager } from "@tanstack/react-query";
import { getRandomValues } from "expo-crypto";

import { logError } from "./errorLog";
import { onForegroundChange } from "./foreground";

if (!("crypto" in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });

const crash = ErrorUtils.getGlobalHandler();
ErrorUtils.setGlobalHandler((error, isFatal) => {
  logError("uncaught", error);
  crash(error, isFatal);
});

// React Native tracks rejected promises only in development. In a release they would vanish.
type Engine = { HermesInternal?: { enablePromiseRejectionTracker?(options: object): void } | null };
if (!__DEV__) {
  (globalThis as Engine).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_: number, error: unknown) => logError("uncaught", error),
  });
}

// By itself, the library knows only a browser's way of coming back to the app.
focusManager.setEventListener(onForegroundChange);
