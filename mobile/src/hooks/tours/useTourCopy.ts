import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";

import { useAppState } from "../app/useAppState";

export function useTourCopy(tourId: string | null | undefined): TourCopy | undefined {
  return useAppState((state) => (tourId ? state.copies[tourId] : undefined));
}
