import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { notifier } from "../../services/notifier";

/** Opens what a notification is about when it is tapped. */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      notifier?.onMessage(({ tourId, eventId }) => {
        if (eventId) navigation.navigate("Event", { tourId, eventId });
        else navigation.navigate("Changes", { tourId });
      }),
    [navigation],
  );
}
