import type { FeedReader } from "@lobbycall/domain/changes/feed";
import { useMemo } from "react";

import { useMe } from "../account/useMe";
import { useAppState } from "../app/useAppState";

/** Me as a reader of a tour's feed. */
export function useFeedReader(tourId: string): FeedReader {
  const userId = useMe().user.id;
  const seenAt = useAppState(
    (state) => state.copies[tourId]?.members.find((member) => member.userId === userId)?.seenAt ?? null,
  );
  return useMemo(() => ({ userId, seenAt }), [userId, seenAt]);
}
