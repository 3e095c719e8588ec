import { groupIntoFeed, type FeedItem, isUnseen } from "@lobbycall/domain/changes/feed";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";

import { type ChangeHistory, useChangeHistory } from "./useChangeHistory";
import { useFeedReader } from "./useFeedReader";
import { useActions } from "../app/useActions";
import { useIsForeground } from "../app/useIsForeground";

type Feed = { items: FeedItem[]; newCount: number; history: ChangeHistory };

/** A tour's feed. Showing it moves my seen mark, while what was new on opening stays marked as new. */
export function useFeed(copy: TourCopy): Feed {
  const tourId = copy.tour.id;
  const history = useChangeHistory(copy);
  const reader = useFeedReader(tourId);
  const [onOpening] = useState({ reader, unseen: copy.unseenChanges });
  const items = useMemo(() => groupIntoFeed(history.entries, onOpening.reader), [history.entries, onOpening]);

  const { markSeen } = useActions();
  const isFocused = useIsFocused();
  const isWatched = useIsForeground() && isFocused;
  const newest = copy.changes[0]?.changedAt;
  useEffect(() => {
    // If the mark cannot be stored, the badge stays, which is the safe side.
    if (isWatched && newest && newest > (reader.seenAt ?? "")) void markSeen(tourId, newest);
  }, [isWatched, newest, reader.seenAt, markSeen, tourId]);

  const newOnPages = history.entries.filter((entry) => isUnseen(entry, onOpening.reader)).length;
  return { items, newCount: Math.max(newOnPages, onOpening.unseen), history };
}
