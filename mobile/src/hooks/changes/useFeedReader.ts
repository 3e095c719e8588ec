import type { FeedReader } from "@lobbycall/domain/changes/feed";
import { createContext, use } from "react";

import { useMe } from "../account/useMe";
import { useAppState } from "../app/useAppState";

const NO_READER: FeedReader = { userId: "", seenAt: null, seenEvents: null };

/** My seen marks as a screen found them, so that it goes on showing as new what it has since marked as seen. */
export const ReaderOnOpening = createContext<FeedReader | null>(null);

/** Me as a reader of a tour's feed. */
export function useFeedReader(tourId: string): FeedReader {
  const userId = useMe().user.id;
  const me = useAppState((state) => state.copies[tourId]?.members.find((member) => member.userId === userId));
  return use(ReaderOnOpening) ?? me ?? NO_READER;
}
