import { useQuery } from "@tanstack/react-query";

import { useAppState } from "../app/useAppState";
import { useBackend } from "../app/useBackend";

/** The name of someone who has left. The device's copy does not keep it, so it is null until the server has told. */
export function useFormerName(tourId: string, userId: string | null): string | null {
  const { members } = useBackend();
  const isOnline = useAppState((state) => state.online);
  const { data = [] } = useQuery({
    queryKey: ["formerMembers", tourId, userId],
    queryFn: () => members.listFormer(tourId),
    enabled: isOnline && userId !== null,
  });
  return data.find((former) => former.userId === userId)?.displayName ?? null;
}
