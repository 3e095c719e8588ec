import type { Reader } from "@lobbycall/domain/changes/feed";
import { useMemo } from "react";

import { useAppState } from "./useAppState";
import { useMe } from "./useMe";

/** Me as a reader of a tour's feed. */
export function useReader(tourId: string): Reader {
  const userId = useMe().user.id;
  const seenAt = useAppState(
    (state) => state.copies[tourId]?.members.find((member) => member.userId === userId)?.seenAt ?? null,
  );
  return useMemo(() => ({ userId, seenAt }), [userId, seenAt]);
}
