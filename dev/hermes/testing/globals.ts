// Add only what a phone has too, or what the test libraries need to load: anything else would hide a fault.
import { TextDecoder } from "expo/src/winter/TextDecoder";

// Expo installs these very ones. The second needs the first as it loads.
globalThis.TextDecoder = TextDecoder;
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { URL, URLSearchParams } = require("whatwg-url-minimum");
Object.assign(globalThis, { URL, URLSearchParams });

// Chai tells its plugins of new matchers through these, and nothing listens.
globalThis.Event = class {};
globalThis.EventTarget = class {
  dispatchEvent() {}
};

// A build for Linux has no `Intl`. date-fns-tz formats one date as it loads; the rules must not ask for a zone's offset.
globalThis.Intl ??= {
  DateTimeFormat: class {
    format = () => "";
    resolvedOptions = () => ({ timeZone: DEVICE_ZONE });
  },
};
