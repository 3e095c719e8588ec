import { isRunning } from "@lobbycall/domain/location/share";
import type { LocationShare } from "@lobbycall/domain/schemas/location";
import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useBackend } from "../app/useBackend";
import { useIsForeground } from "../app/useIsForeground";
import { useNow } from "../app/useNow";
import { usePreference } from "../app/usePreference";

const ASK_EVERY_MS = 10_000;

/** While `isLoading`, the positions are none, or those from before my own share changed. */
type Positions = { positions: LocationShare[]; isLoading: boolean };

/** The positions that are being shared with a tour, kept fresh while this screen is looked at. */
export function usePositions(tourId: string): Positions {
  const backend = useBackend();
  const now = useNow();
  const [myShare] = usePreference("locationShare");
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { data, isLoading, isPlaceholderData } = useQuery({
    queryKey: ["positions", tourId, myShare],
    queryFn: () => backend.locations.list(tourId),
    enabled: isFocused && isForeground,
    refetchInterval: ASK_EVERY_MS,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  const positions = useMemo(
    () => data?.filter((share) => share.tourId === tourId && isRunning(share, now)) ?? [],
    [data, tourId, now],
  );
  return { positions, isLoading: isLoading || isPlaceholderData };
}
