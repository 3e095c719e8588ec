import { groupIntoFeed } from "@lobbycall/domain/changes/feed";

import type { AppStore } from "./appStore";
import { logged } from "../device/errorLog";
import { deviceLocale } from "../device/locale";
import { createTranslator } from "../i18n";
import type { Notice, Notifier } from "../types/notifier";
import { createFormat } from "../utils/format";
import { noticesOf } from "../utils/notices";

/** Hands other people's saves to the notifier while that is switched on. It needs no screen. */
export function createNotifications(store: AppStore, notifier: Notifier | null) {
  let raising: Promise<unknown> = Promise.resolve();
  let unregister: (() => void) | undefined;

  const feed = (raise: (notice: Notice) => unknown) =>
    store.onChanges((tourId, entries) => {
      const { copies, preferences, me } = store.getState();
      const copy = copies[tourId];
      if (!copy || !me) return;
      const locale = preferences.locale ?? deviceLocale();
      const { t } = createTranslator(locale);
      const wording = { t, format: createFormat(t, locale), copy };
      for (const notice of noticesOf(groupIntoFeed(entries), wording, me.user.id))
        raising = raising.then(() => raise(notice)).catch(logged("raising a notification"));
    });

  function switchTo(isOn: boolean): void {
    if (!isOn) unregister?.();
    unregister = isOn ? (unregister ?? notifier?.register(feed)) : undefined;
  }

  return {
    /** Resolves once the notifier has dealt with every save so far. */
    finish: () => raising,

    start(): () => void {
      const follow = () => switchTo(store.getState().preferences.notifyOnDevice);
      const stopFollowing = store.subscribe(follow);
      follow();
      return () => {
        stopFollowing();
        switchTo(false);
      };
    },
  };
}
