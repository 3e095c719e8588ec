import { fillsPage } from "@lobbycall/domain/changes/page";
import type { ChangeEntry } from "@lobbycall/domain/schemas/change";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useDeferredValue, useMemo } from "react";

import { useBackend } from "../app/useBackend";

export type ChangeHistory = {
  /** Newest first. */
  entries: ChangeEntry[];
  older: "none" | "available" | "loading" | "failed";
  loadOlder: () => void;
};

/** The entries on the device, followed by older pages from the server. One event's are fetched once its page shows. */
export function useChangeHistory(
  { tour, changes, earlierChanges }: TourCopy,
  eventId?: string,
): ChangeHistory {
  const backend = useBackend();
  const oldestHeld = useMemo(() => (fillsPage(changes) ? changes.at(-1)?.changedAt : undefined), [changes]);
  const lastErasure = changes.find(({ field }) => field === "erased");
  const isHeldBack = useDeferredValue(false, eventId !== undefined);
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useInfiniteQuery({
    queryKey: ["changes", tour.id, tour.role, eventId, oldestHeld, lastErasure?.id],
    queryFn: ({ pageParam }) => backend.changes.list(tour.id, { before: pageParam, eventId }),
    initialPageParam: oldestHeld,
    getNextPageParam: (page) => (page.more ? page.changes.at(-1)?.changedAt : undefined),
    enabled: oldestHeld !== undefined && eventId !== undefined && !isHeldBack,
    staleTime: Infinity,
    gcTime: 0,
  });

  const entries = useMemo(() => {
    const fetched = data?.pages.flatMap((page) => page.changes);
    if (!eventId) return [...changes, ...(fetched ?? [])];
    // Without signal, the device still knows of an event's removal or new time.
    const behindThePage = fetched ?? earlierChanges.filter(({ changedAt }) => changedAt < (oldestHeld ?? ""));
    return [...changes, ...behindThePage].filter((entry) => entry.eventId === eventId);
  }, [changes, earlierChanges, oldestHeld, eventId, data]);

  const hasOlder = data ? hasNextPage : oldestHeld !== undefined;
  const idle = isError ? "failed" : "available";
  return {
    entries,
    older: !hasOlder ? "none" : isFetching || isHeldBack ? "loading" : idle,
    loadOlder: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
