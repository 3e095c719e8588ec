import type * as PlaceSearch from "@lobbycall/domain/places/search";

import { useLoaded } from "./useLoaded";

export async function loadPlaces(): Promise<typeof PlaceSearch> {
  const places = await import("@lobbycall/domain/places/search");
  await places.loadTables();
  return places;
}

/** Airports, cities and zones, loaded on demand. Until they are there, a form takes places as plain text. */
export function usePlaceSearch(isNeeded = true): { search: typeof PlaceSearch | null; failed: boolean } {
  const { loaded, failed } = useLoaded(loadPlaces, isNeeded);
  return { search: loaded, failed };
}
