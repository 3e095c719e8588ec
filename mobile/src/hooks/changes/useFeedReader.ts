import type { FeedReader } from "@lobbycall/domain/changes/feed";

import { useMe } from "../account/useMe";
import { useAppState } from "../app/useAppState";

const NO_READER: FeedReader = { userId: "", seenAt: null, seenEvents: null };

/** Me as a reader of a tour's feed. */
export function useFeedReader(tourId: string): FeedReader {
  const userId = useMe().user.id;
  return useAppState(
    (state) => state.copies[tourId]?.members.find((member) => member.userId === userId) ?? NO_READER,
  );
}
