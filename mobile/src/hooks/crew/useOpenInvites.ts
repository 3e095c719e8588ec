import { may } from "@lobbycall/domain/access/permissions";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useAppState } from "../app/useAppState";
import { useBackend } from "../app/useBackend";

/** Codes are not part of the device's copy, so they are fetched whenever they are looked at. */
export function useOpenInvites({ tour, members }: TourCopy) {
  const { invites } = useBackend();
  const isOnline = useAppState((state) => state.online);
  const whyOffline = useAppState(({ session }) => (session === "expired" ? "unauthorized" : "offline"));
  const mayInvite = may(tour.role, "invite");
  const { data, error, refetch } = useQuery({
    queryKey: ["invites", tour.id, tour.role],
    queryFn: () => invites.list(tour.id),
    enabled: useIsFocused() && isOnline && mayInvite,
    staleTime: 0,
  });
  // The copy hears at once that someone has joined or was removed, and their invite goes with that.
  const open = useMemo(() => {
    const waiting = new Set(members.filter(({ status }) => status === "invited").map(({ email }) => email));
    return (data ?? []).filter(({ email }) => email === null || waiting.has(email));
  }, [data, members]);
  return {
    open,
    error: mayInvite && !isOnline ? whyOffline : error,
    retry: isOnline ? () => refetch() : null,
  };
}
