import { MINUTE } from "@lobbycall/domain/time/dates";

import { createDeviceStore } from "./deviceStore";
import { createSavedFiles, type SavedFiles } from "./files/savedFiles";
import { settleShare } from "./location/sharing";
import { createNotifications } from "./notifications";
import { logged } from "../device/errorLog";
import { deviceFileStore } from "../device/fileStore";
import { sha256 } from "../device/sha256";
import { notifier } from "../services/notifier";
import { pause } from "../sync/pauses";

/** Android plans the next run only once this one has ended, and stops its timers after ten minutes. */
const LONGEST_RUN_MS = 4 * MINUTE;

function createRunningApp() {
  const store = createDeviceStore();
  const savedFiles = createSavedFiles({ app: store, fileStore: deviceFileStore, sha256 });
  const notifications = createNotifications(store, notifier);
  let holders = 0;
  let stops: (() => void)[] = [];
  return {
    store,
    savedFiles,
    notifications,
    /** Keeps them running at least until the result is called. */
    hold(): () => void {
      if (holders++ === 0) stops = [store.start(), savedFiles.start(), notifications.start()];
      return () => {
        if (--holders === 0) stops.forEach((stop) => stop());
      };
    },
  };
}

let running: ReturnType<typeof createRunningApp> | undefined;

/**
 * The screens and the background task share one store, whichever of them comes first. With one each, two syncs
 * would send the same queue and write over each other's copies.
 */
export const getRunningApp = () => (running ??= createRunningApp());

function finishDownloads({ getState, subscribe }: SavedFiles): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = subscribe(check);
    function check() {
      if (Object.values(getState().attempts).some(({ state }) => state === "saving")) return;
      unsubscribe();
      resolve();
    }
    check();
  });
}

/** Sends what waits, reads the tours, notifies, and refreshes the saved files. Resolves to whether the server answered. */
export async function catchUpInBackground(): Promise<boolean> {
  const { store, savedFiles, notifications, hold } = getRunningApp();
  async function catchUp(): Promise<void> {
    await store.catchUp();
    await settleShare(store).catch(logged("settling a share"));
    await notifications.finish();
    await savedFiles.keepUp();
    await finishDownloads(savedFiles);
  }

  const release = hold();
  const deadline = new AbortController();
  try {
    await Promise.race([catchUp(), pause(LONGEST_RUN_MS, deadline.signal)]);
    return store.getState().online;
  } finally {
    deadline.abort();
    release();
  }
}
