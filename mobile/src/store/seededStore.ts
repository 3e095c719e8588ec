import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { Me } from "@lobbycall/domain/schemas/user";

import type { AppStore } from "./appStore";
import { createCore } from "./core";
import { storeOver } from "./createStore";
import { DEFAULT_PREFERENCES, type Preferences } from "./preferences";
import { createSessionKeeper, openReplica } from "./session";
import { type Backend, createHttpBackend } from "../../api/backend";
import { Unreachable } from "../../api/unreachable";
import { memorySecret, memoryStorage } from "../device/memoryStorage";
import { newId } from "../device/newId";
import { onlyTab } from "../device/onlyTab";

type Seed = {
  me: Me;
  copies: TourCopy[];
  now(): number;
  preferences?: Partial<Preferences>;
  /** Whatever is left out rejects with `Unreachable`, and makes no request. */
  backend?: Partial<Backend>;
};

const nothing = () => {};
const never = () => nothing;

/** A store that is ready at once, and reaches neither a server nor the device's storage. */
export function createSeededStore({ me, copies, now, preferences, backend }: Seed): AppStore {
  const adapter = () => Promise.reject(new Unreachable());
  const core = createCore({
    createBackend: (options) => ({ ...createHttpBackend({ ...options, adapter }), ...backend }),
    defaultServerUrl: "",
    storage: memoryStorage(),
    secret: memorySecret(),
    tabs: onlyTab,
    now,
    elapsed: now,
    newId,
    isVisible: () => true,
    onVisibilityChange: never,
    onNetworkChange: never,
  });
  core.update({
    hydrated: true,
    session: "signedIn",
    me,
    listed: copies.map(({ tour }) => tour),
    confirmed: Object.fromEntries(copies.map((copy) => [copy.tour.id, copy])),
    preferences: { ...DEFAULT_PREFERENCES, ...preferences },
  });

  const session = createSessionKeeper(core);
  const takeAllAsSent = () =>
    core.update({ outbox: core.getState().outbox.map((item) => ({ ...item, status: "sent" })) });
  session.open.replica = openReplica(core, { serverUrl: "", userId: me.user.id });
  session.open.sync = {
    wake: takeAllAsSent,
    wakeSoon: takeAllAsSent,
    refresh: async () => {},
    stop: nothing,
  };
  return { ...storeOver(core, session), start: never };
}
