import type { Tour } from "@lobbycall/domain/schemas/tour";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import type { ChangesListener, WipeListener } from "./appStore";
import { DEFAULT_PREFERENCES } from "./preferences";
import type { AppState, Sources } from "./state";
import { EMPTY_VIEW, viewOf } from "./view";
import type { CreateBackend } from "../../api/backend";
import type { DeviceStorage, Secret, Tabs } from "../device/deviceTypes";
import { logged } from "../device/errorLog";
import { keepIfSame } from "../sync/records";

/** Everything that a store needs of the world. */
export type Device = {
  createBackend: CreateBackend;
  /** The server to sign in to, until the person names another. */
  defaultServerUrl: string;
  storage: DeviceStorage;
  secret: Secret;
  tabs: Tabs;
  now(): number;
  /** Milliseconds since some moment, by a clock that nobody can set. */
  elapsed(): number;
  /** A UUID. */
  newId(): string;
  isVisible(): boolean;
  onVisibilityChange(listener: (isVisible: boolean) => void): () => void;
  onNetworkChange(listener: () => void): () => void;
};

type State = AppState & Sources;
type Patch = Partial<Omit<State, keyof typeof EMPTY_VIEW>>;

export const NOBODY = {
  session: "signedOut",
  browsingSaved: false,
  me: null,
  online: true,
  updatedAt: {},
  chosenTourId: null,
  listed: null,
  confirmed: {},
  needFullRead: [],
  unreadableAnswers: [],
  outbox: [],
  unreadableEdits: [],
  rollbacks: {},
} satisfies Patch;

function createListeners<Args extends unknown[]>() {
  const all = new Set<(...args: Args) => unknown>();
  return {
    add(listener: (...args: Args) => unknown): () => void {
      all.add(listener);
      return () => void all.delete(listener);
    },
    /** One listener's failure keeps neither the others nor the teller from going on. */
    tell(...args: Args) {
      const told = [...all].map(async (listener) => listener(...args));
      return Promise.all(told.map((telling) => telling.catch(logged("telling a listener"))));
    },
  };
}

export type Core = ReturnType<typeof createCore>;

/** The state, and the means that every part of the store shares. */
export function createCore(device: Device) {
  const connection = { serverUrl: device.defaultServerUrl, token: null };
  const { setState, ...readable } = createStore<State>(() => ({
    ...NOBODY,
    ...EMPTY_VIEW,
    hydrated: false,
    connection,
    backend: device.createBackend(connection),
    preferences: DEFAULT_PREFERENCES,
  }));
  const oneAtATime = pLimit(1);

  return {
    ...readable,
    device,
    listeners: {
      wipe: createListeners<Parameters<WipeListener>>(),
      /** After the list of tours has changed, with those that went from it. */
      list: createListeners<[gone: Tour[]]>(),
      changes: createListeners<Parameters<ChangesListener>>(),
    },
    update(patch: Patch): void {
      setState((state) => {
        const next = { ...state, ...patch };
        return keepIfSame(state, {
          ...next,
          ...(next.me ? viewOf(next, next.me.user.id, state) : EMPTY_VIEW),
        });
      }, true);
    },
    /** Every use of the storage takes its turn, with those of other tabs too. A task must not wait for another. */
    inTurn: (task: () => Promise<void>): Promise<void> => oneAtATime(() => device.tabs.exclusively(task)),
  };
}
