import { groupIntoFeed } from "@lobbycall/domain/changes/feed";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { notifier } from "../../services/notifier";
import { noticesOf } from "../../utils/notices";
import { useAppStore } from "../app/useAppStore";
import { useFormat } from "../app/useFormat";
import { usePreference } from "../app/usePreference";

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
        if (copy) noticesOf(groupIntoFeed(entries), { t, format, copy }).forEach(raise);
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
