import { feedOf } from "@lobbycall/domain/changes/feed";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useAppStore } from "./useAppStore";
import { useFormat } from "./useFormat";
import { usePreference } from "./usePreference";
import { notifier } from "../services/notifier";
import { noticesOf } from "../utils/notices";

/** Hands other people's saves to the notifier while that is switched on, and opens what is tapped. */
export function useNotifications(): void {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useAppStore();
  const navigation = useNavigation();
  const [isOn] = usePreference("notifyOnDevice");

  useEffect(() => {
    if (!isOn) return;
    return notifier?.register((raise) =>
      store.onChanges((tourId, entries) => {
        const copy = store.getState().copies[tourId];
        if (copy) noticesOf(feedOf(entries), { t, format, copy }).forEach(raise);
      }),
    );
  }, [isOn, store, t, format]);

  useEffect(
    () =>
      notifier?.onMessage(({ tourId, eventId }) => {
        if (eventId) navigation.navigate("Event", { tourId, eventId });
        else navigation.navigate("Changes", { tourId });
      }),
    [navigation],
  );
}
