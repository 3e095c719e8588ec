import { concernsMe } from "@lobbycall/domain/changes/concern";
import { byEvent, type FeedItem, groupIntoFeed, isUnseen, sightingOf } from "@lobbycall/domain/changes/feed";
import { itineraryOf } from "@lobbycall/domain/day/itinerary";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useEffect, useMemo, useState } from "react";

import { useChangeHistory } from "./useChangeHistory";
import { useFeedReader } from "./useFeedReader";
import { useMarkSeen } from "./useMarkSeen";

const SECTIONS = ["newForMe", "newForOthers", "seen"] as const;
export type FeedRow = { item: FeedItem; myEventCount: number; section: (typeof SECTIONS)[number] };

/** A tour's feed. What it shows counts as seen, while what was new on opening keeps its place at the top. */
export function useFeed(copy: TourCopy) {
  const history = useChangeHistory(copy);
  const { entries, older, loadOlder } = history;
  const reader = useFeedReader(copy.tour.id);
  const { userId } = reader;
  const [onOpening] = useState({ reader, unseen: copy.unseenChanges });
  const [scope, setScope] = useState<"mine" | "everyone">("everyone");

  const items = useMemo(() => groupIntoFeed(entries, onOpening.reader), [entries, onOpening]);
  const mine = useMemo(
    () => new Set(entries.filter((entry) => concernsMe(entry, copy, userId))),
    [entries, copy, userId],
  );
  const rows = items.map((item): FeedRow => {
    const own = item.entries.filter((entry) => mine.has(entry));
    const section = item.unseen ? "newForOthers" : "seen";
    return {
      item,
      myEventCount: byEvent({ ...item, entries: own }).length,
      section: own.some((entry) => isUnseen(entry, onOpening.reader)) ? "newForMe" : section,
    };
  });

  const shown = scope === "mine" ? [...mine] : entries;
  const all = entries[0] ? { changedAt: entries[0].changedAt } : null;
  const areAllUnseenMine = [...mine].filter((entry) => isUnseen(entry, reader)).length === copy.unseenChanges;
  useMarkSeen(
    copy.tour.id,
    areAllUnseenMine ? all : sightingOf([...mine], reader),
    scope === "everyone" ? all : null,
  );

  // My moved pickup belongs on top, although 200 tickets were uploaded after it.
  const isMineFurtherBack = copy.earlierChanges.some(
    (entry) =>
      entry.changedAt < (entries.at(-1)?.changedAt ?? "") &&
      isUnseen(entry, onOpening.reader) &&
      concernsMe(entry, copy, userId),
  );
  useEffect(() => {
    if (isMineFurtherBack && older === "available") loadOlder();
  }, [isMineFurtherBack, older, loadOlder]);

  const newShown = shown.filter((entry) => isUnseen(entry, onOpening.reader)).length;
  return {
    rows: SECTIONS.flatMap((section) =>
      rows.filter((row) => row.section === section && (row.myEventCount > 0 || scope === "everyone")),
    ),
    newCount: scope === "mine" ? newShown : Math.max(newShown, onOpening.unseen),
    hasOthers:
      scope === "mine" || mine.size < entries.length || !copy.events.every(itineraryOf(copy, userId).isMine),
    scope,
    setScope,
    history,
  };
}
