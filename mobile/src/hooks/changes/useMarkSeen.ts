import type { Sighting } from "@lobbycall/domain/schemas/change";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useActions } from "../app/useActions";
import { useIsForeground } from "../app/useIsForeground";

/** Marks what a screen shows as seen, but not while it lies under another or the phone is in a pocket. */
export function useMarkSeen(tourId: string, sighting: Sighting | null): void {
  const { markSeen } = useActions();
  const isFocused = useIsFocused();
  const isWatched = useIsForeground() && isFocused;
  const mark = useEffectEvent(() => sighting && void markSeen(tourId, sighting.changedAt, sighting.eventIds));
  const [upTo, isOfAll] = [sighting?.changedAt, !sighting?.eventIds];
  useEffect(() => {
    if (isWatched) mark();
  }, [isWatched, upTo, isOfAll]);
}
