import { hasNewsForMe } from "@lobbycall/domain/changes/concern";
import { useMemo } from "react";

import { useMe } from "../account/useMe";
import { useTourCopy } from "../tours/useTourCopy";

/** How many of a tour's changes I have not seen, and whether any of them is mine. */
export function useUnseen(tourId: string): { count: number; isMine: boolean } {
  const myId = useMe().user.id;
  const copy = useTourCopy(tourId);
  return useMemo(
    () => ({ count: copy?.unseenChanges ?? 0, isMine: !!copy && hasNewsForMe(copy, myId) }),
    [copy, myId],
  );
}
