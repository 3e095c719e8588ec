import type * as PlaceSearch from "@lobbycall/domain/places/search";

import { useLoaded } from "./useLoaded";

export const loadPlaces = () => import("@lobbycall/domain/places/search");

/** Airports, cities and zones, loaded on demand. Until they are there, a form takes places as plain text. */
export function usePlaceSearch(isNeeded = true): { search: typeof PlaceSearch | null; failed: boolean } {
  const { loaded, failed } = useLoaded(loadPlaces, isNeeded);
  return { search: loaded, failed };
}
