import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { useMemo } from "react";

import { useAppState } from "../app/useAppState";

export function useEvent(tourId: string, eventId: string | null | undefined): TourEvent | undefined {
  const events = useAppState((state) => state.copies[tourId]?.events);
  return useMemo(() => events?.find((event) => event.id === eventId), [events, eventId]);
}
