import Ionicons from "@expo/vector-icons/Ionicons";
import { Workbox } from "workbox-window";
import * as z from "zod";

import { logError, logged } from "./errorLog";
import { storage } from "./storage";

const OPEN_TAB_LOCK = "lobbycall-open-tab";

// Any read opens the database, which the browser then does while the rest of the script runs.
const opening = storage.read([""]);

// Otherwise zod tries `new Function`, which the content security policy reports.
z.config({ jitless: true });

opening.catch(logged("opening the storage"));
addEventListener("error", ({ error }) => logError("uncaught", error));
addEventListener("unhandledrejection", ({ reason }) => logError("uncaught", reason));

// The icons arrive while the stored tour is read. Otherwise the first screen is laid out again for them.
const icons = new FontFace("ionicons", `url("${Ionicons.font.ionicons}")`, { display: "block" });
document.fonts.add(icons);
icons.load().catch(logged("loading the icons"));

// Browsers offer a service worker only on https and localhost, and may refuse one; the app then needs the network to start.
if (!__DEV__ && "serviceWorker" in navigator) keepAppOffline().catch(logged("keeping the app offline"));

/**
 * A new release takes over only while there is nothing to lose: before the first touch, and with no other tab
 * still running the old one. Otherwise it waits for the next launch.
 */
async function keepAppOffline(): Promise<void> {
  const worker = new Workbox("/sw.js");
  let touched = false;
  for (const type of ["pointerdown", "keydown", "input"]) {
    addEventListener(type, () => (touched = true), { capture: true, once: true });
  }
  void navigator.locks.request(OPEN_TAB_LOCK, { mode: "shared" }, () => new Promise(() => {}));

  worker.addEventListener("waiting", async () => {
    const { held = [] } = await navigator.locks.query();
    if (touched || held.filter(({ name }) => name === OPEN_TAB_LOCK).length > 1) return;
    worker.addEventListener("controlling", () => {
      // The browser hands over only when the old worker is idle, and the person may have begun to type by then.
      if (!touched) location.reload();
    });
    worker.messageSkipWaiting();
  });
  await worker.register();
}
