import { isRunning } from "@lobbycall/domain/location/share";
import { useMemo } from "react";

import { useLiveQuery } from "./useLiveQuery";
import { useBackend } from "../app/useBackend";
import { useNow } from "../app/useNow";

/** The positions that are being shared with a tour. Unless `status` is "answered", they are none or earlier ones. */
export function usePositions(tourId: string) {
  const backend = useBackend();
  const now = useNow();
  const { latest, ...query } = useLiveQuery(["positions", tourId], () => backend.locations.list(tourId));
  const positions = useMemo(
    () => latest?.filter((share) => share.tourId === tourId && isRunning(share, now)) ?? [],
    [latest, tourId, now],
  );
  return { positions, ...query };
}
