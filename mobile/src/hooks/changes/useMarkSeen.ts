import type { Sighting } from "@lobbycall/domain/schemas/change";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useActions } from "../app/useActions";
import { useIsForeground } from "../app/useIsForeground";

/**
 * Marks what a screen shows as seen, but not while it lies under another or the phone is in a pocket.
 * `onLeaving` is marked only when its reader looks away, since they may yet choose not to be shown it.
 */
export function useMarkSeen(tourId: string, sighting: Sighting | null, onLeaving?: Sighting | null): void {
  const { markSeen } = useActions();
  const isFocused = useIsFocused();
  const isWatched = useIsForeground() && isFocused;
  const mark = (seen?: Sighting | null) => void (seen && markSeen(tourId, seen.changedAt, seen.eventIds));
  const markNow = useEffectEvent(() => mark(sighting));
  const markRest = useEffectEvent(() => mark(onLeaving));
  const [upTo, isOfAll] = [sighting?.changedAt, !sighting?.eventIds];
  useEffect(() => {
    if (isWatched) markNow();
  }, [isWatched, upTo, isOfAll]);
  useEffect(() => (isWatched ? () => markRest() : undefined), [isWatched]);
}
