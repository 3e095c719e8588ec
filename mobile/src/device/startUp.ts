// Hermes has neither `Intl.PluralRules`, which i18next needs, nor `crypto`, which nanoid needs.
import "intl-pluralrules";
// Defines the location task, which the system can call before any screen exists.
import "./tracker";

import { focusManager } from "@tanstack/react-query";
import { getRandomValues } from "expo-crypto";

import { onForegroundChange } from "./foreground";

if (!("crypto" in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });

// By itself, the library knows only a browser's way of coming back to the app.
focusManager.setEventListener(onForegroundChange);
