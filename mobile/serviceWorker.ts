// Keeps the web app on the device, so that it starts with no network.
import { clientsClaim, setCacheNameDetails } from "workbox-core";
import {
  cleanupOutdatedCaches,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";

/** The build writes this list above the script. */
declare const APP_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

// The app says when a new release may take over: see src/device/startUp.web.ts.
addEventListener("message", ({ data }) => {
  if (data?.type === "SKIP_WAITING") void skipWaiting();
});

// A file that is in the cache is not fetched again, and release 1.0 filled the default cache without checking.
setCacheNameDetails({ precache: "precache-checked" });
cleanupOutdatedCaches();
clientsClaim();
precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL("/index.html"), { denylist: [/^\/api\//] }));
