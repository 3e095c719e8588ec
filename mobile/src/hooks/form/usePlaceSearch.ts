import type * as PlaceSearch from "@lobbycall/domain/places/search";

import { useLoaded } from "./useLoaded";
import { logged } from "../../device/errorLog";
import { pause } from "../../sync/pauses";

/** On a signal that carries nothing, a browser takes minutes to give up on a script. */
const PATIENCE_MS = 8000;

async function loadPlaces(): Promise<typeof PlaceSearch> {
  const places = await import("@lobbycall/domain/places/search");
  await places.loadTables();
  return places;
}

/** For a Save that is quicker than the places, and must give the same result as a slow one. Null if they do not come. */
export async function waitForPlaces(): Promise<typeof PlaceSearch | null> {
  const waiting = new AbortController();
  const loading = loadPlaces().catch(logged("loading the places"));
  const places = await Promise.race([loading, pause(PATIENCE_MS, waiting.signal)]);
  waiting.abort();
  return places ?? null;
}

/** Airports, cities and zones, loaded on demand. Until they are there, a form takes places as plain text. */
export function usePlaceSearch(isNeeded = true): { search: typeof PlaceSearch | null; failed: boolean } {
  const { loaded, failed } = useLoaded(loadPlaces, isNeeded);
  return { search: loaded, failed };
}
