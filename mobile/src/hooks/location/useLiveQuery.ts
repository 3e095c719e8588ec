import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { useIsForeground } from "../app/useIsForeground";

const ASK_EVERY_MS = 10_000;

/** Asks again and again while this screen is looked at. */
export function useLiveQuery<Answer>(key: unknown[], ask: () => Promise<Answer>) {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { data, isFetched, isSuccess, isPlaceholderData, refetch } = useQuery({
    queryKey: key,
    queryFn: ask,
    enabled: isFocused && isForeground,
    refetchInterval: ASK_EVERY_MS,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  // A failure stands while the next try is under way, so that no sentence flickers without signal.
  const outcome = isSuccess && !isPlaceholderData ? "answered" : "failed";
  const status: "asking" | typeof outcome = isFetched ? outcome : "asking";
  return { latest: data, status, retry: () => refetch() };
}
