import type { AppStore } from "./appStore";
import { type Core, createCore, type Device } from "./core";
import { createEditActions } from "./editActions";
import { createKeptReviews } from "./keptReviews";
import { createSessionKeeper, type SessionKeeper } from "./session";
import { createSessionActions } from "./sessionActions";
import { createTourActions } from "./tourActions";

export function storeOver(core: Core, session: SessionKeeper): Omit<AppStore, "start"> {
  const { getState, getInitialState, subscribe, device, listeners } = core;
  return {
    getState,
    getInitialState,
    subscribe,
    now: device.now,
    load: session.load,
    catchUp: () =>
      session
        .load()
        .then(() => session.open.sync?.refresh())
        .then(session.followUpEndedSessions),
    onWipe: listeners.wipe.add,
    onChanges: listeners.changes.add,
    reviews: createKeptReviews(core, session),
    actions: {
      ...createSessionActions(core, session),
      ...createTourActions(core, session),
      ...createEditActions(core, session),
      setPreference: session.preferences.set,
      setLocale(locale) {
        session.preferences.chooseLocale(locale);
        session.open.sync?.wake();
      },
    },
  };
}

export function createStore(device: Device): AppStore {
  const core = createCore(device);
  const session = createSessionKeeper(core);
  const { open } = session;
  function reconnect(): void {
    void open.sync?.refresh();
    void session.followUpEndedSessions();
  }
  return {
    ...storeOver(core, session),
    start() {
      const stops = [
        session.start(),
        device.tabs.onAnnouncement(() => void session.load()),
        device.onNetworkChange(reconnect),
        device.onVisibilityChange((isVisible) => {
          void open.replica?.outbox.followClock();
          // The system may have launched the app in the background, while the keychain was still locked.
          if (isVisible && !core.getState().me) void session.load();
          return isVisible ? reconnect() : open.sync?.wake();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
