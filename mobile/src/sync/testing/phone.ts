import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";
import pLimit from "p-limit";
import { onTestFinished } from "vitest";

import { createHttpBackend } from "../../../api/backend";
import { memorySecret, memoryStorage } from "../../device/memoryStorage";
import { newId } from "../../device/newId";
import { createStore } from "../../store/createStore";
import type { AppState } from "../../store/state";

type Request = InternalAxiosRequestConfig;

/** What lies between a phone and the server. */
export type Network = (request: Request, send: () => Promise<AxiosResponse>) => Promise<AxiosResponse>;

export const working: Network = (_, send) => send();
export const noSignal: Network = () => Promise.reject(new AxiosError("No signal"));
export const isEdit = ({ method, url }: Request) =>
  method === "put" || method === "delete" || url.endsWith("/edits");

export const losingReplies: Network = (request, send) =>
  isEdit(request) ? send().then(() => noSignal(request, send)) : send();

export function answering(status: number, data: unknown, headers = {}): Network {
  return async (config) => ({ status, statusText: "", data, headers, config });
}

const sendOverHttp = axios.getAdapter("http");
const forever = new Promise<never>(() => {});

/** What outlasts the app, and what its tabs share. */
export function createHardware(serverUrl: string, now: () => number) {
  return {
    serverUrl,
    now,
    stored: new Map<string, string>(),
    secret: memorySecret(),
    network: working,
    clockErrorMs: 0,
    /** The part of the passing time that its steady clock did not count. */
    sleptMs: 0,
    /** How many more characters the storage takes. */
    room: Number.MAX_SAFE_INTEGER,
    lock: pLimit(1),
    tabs: new Set<() => void>(),
  };
}

export type Hardware = ReturnType<typeof createHardware>;
export type App = Awaited<ReturnType<typeof launch>>;

/** Runs the app's own store, sync and HTTP client until the test ends. */
export async function launch(phone: Hardware) {
  const requests: Request[] = [];
  const cues = { network: () => {}, visibility: (_: boolean) => {}, announcement: () => {} };
  let isAlive = true;
  let isVisible = true;

  const whileAlive = <T>(work: () => Promise<T>) => (isAlive ? work() : forever);
  const listenFor = (cue: keyof typeof cues) => (listener) => ((cues[cue] = listener), () => {});
  const disk = memoryStorage(phone.stored);
  const hear = () => cues.announcement();

  async function write(entries: [string, string][]) {
    for (const entry of entries) {
      if (entry[1].length > phone.room) throw new Error("database or disk is full");
      phone.room -= entry[1].length;
      await disk.write([entry]);
    }
  }

  function adapter(request: Request) {
    requests.push(request);
    return phone.network(request, () => sendOverHttp({ ...request, proxy: false }));
  }

  const store = createStore({
    createBackend: (options) => createHttpBackend({ ...options, adapter }),
    defaultServerUrl: phone.serverUrl,
    storage: {
      ...disk,
      write: (entries) => whileAlive(() => write(entries)),
      remove: (keys) => whileAlive(() => disk.remove(keys)),
    },
    secret: phone.secret,
    tabs: {
      exclusively: phone.lock,
      announce: () => phone.tabs.forEach((tab) => tab !== hear && setTimeout(tab)),
      onAnnouncement: listenFor("announcement"),
    },
    now: () => phone.now() + phone.clockErrorMs,
    elapsed: () => phone.now() - phone.sleptMs,
    newId,
    isVisible: () => isVisible,
    onVisibilityChange: listenFor("visibility"),
    onNetworkChange: listenFor("network"),
  });
  const stop = store.start();
  phone.tabs.add(hear);

  /** Nothing that was under way reaches the storage any more. */
  function kill() {
    isAlive = false;
    stop();
    phone.tabs.delete(hear);
    phone.lock = pLimit(1);
  }
  onTestFinished(kill);

  const until = (isSo: (state: AppState) => unknown) =>
    new Promise<void>((resolve) => {
      const check = () => isSo(store.getState()) && (unsubscribe(), resolve());
      const unsubscribe = store.subscribe(check);
      check();
    });
  await until((state) => state.hydrated);

  return {
    ...store.actions,
    store,
    phone,
    requests,
    until,
    kill,
    state: store.getState,
    relaunch: () => (kill(), launch(phone)),
    /** As when the system reports another network. */
    moveTo(network: Network) {
      phone.network = network;
      cues.network();
    },
    setVisible: (visible: boolean) => cues.visibility((isVisible = visible)),
  };
}
