import axios from "axios";
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { createHttpBackend } from "../../mobile/api/backend";
import { memorySecret, memoryStorage } from "../../mobile/src/device/memoryStorage";
import { onlyTab } from "../../mobile/src/device/onlyTab";
import { createStore } from "../../mobile/src/store/createStore";
import type { AppState } from "../../mobile/src/store/state";
import type { Inbox } from "../inbox";

const sendOverHttp = axios.getAdapter("http");
const never = () => () => {};

/** The app's own store, sync and HTTP client. */
export async function startPhone(serverUrl: string, storage = memoryStorage(), secret = memorySecret()) {
  const store = createStore({
    createBackend: (options) =>
      createHttpBackend({ ...options, adapter: (request) => sendOverHttp({ ...request, proxy: false }) }),
    defaultServerUrl: serverUrl,
    storage,
    secret,
    tabs: onlyTab,
    now: Date.now,
    elapsed: Date.now,
    newId: randomUUID,
    isVisible: () => true,
    onVisibilityChange: never,
    onNetworkChange: never,
  });

  async function until(what: string, isSo: (state: AppState) => unknown): Promise<void> {
    const deadline = Date.now() + 150_000;
    for (; !isSo(store.getState()); await sleep(20))
      assert.ok(Date.now() < deadline, `The phone never ${what}.`);
  }

  async function signIn(email: string, inbox: Inbox): Promise<void> {
    await store.getState().backend.auth.requestCode({ email });
    await store.actions.signInWithCode({ email, code: await inbox.takeCode(email) });
  }

  const stop = store.start();
  await until("started", ({ hydrated }) => hydrated);
  return { ...store.actions, store, state: store.getState, until, signIn, stop };
}
