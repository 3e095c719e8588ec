import type * as PlaceSearch from "@lobbycall/domain/places/search";
import { useRef, useState } from "react";

import { loadPlaces } from "./usePlaceSearch";
import { logged } from "../../device/errorLog";
import { pause } from "../../sync/pauses";

/** On a signal that carries nothing, a browser takes minutes to give up on a script. */
const PATIENCE_MS = 8000;
/** A wait of this length is not noticed. A form that has waited in vain once waits no longer again. */
const MOMENT_MS = 300;

/** For a Save that is quicker than the places, and must give the same result as a slow one. */
export function usePlacesForSave() {
  const [isWaiting, setIsWaiting] = useState(false);
  const patience = useRef(PATIENCE_MS);
  const [isZoneUnchecked, setIsZoneUnchecked] = useState(false);

  /** Null if they do not come. */
  async function waitForPlaces(): Promise<typeof PlaceSearch | null> {
    const waiting = new AbortController();
    const showing = setTimeout(() => setIsWaiting(true), MOMENT_MS);
    const loading = loadPlaces().catch(logged("loading the places"));
    const places = await Promise.race([loading, pause(patience.current, waiting.signal)]);
    waiting.abort();
    clearTimeout(showing);
    setIsWaiting(false);
    if (!places) patience.current = MOMENT_MS;
    return places ?? null;
  }

  /** Whether a Save may go on without them: the first is held back, and says to check the zone. */
  function maySaveUnchecked(): boolean {
    setIsZoneUnchecked(true);
    return isZoneUnchecked;
  }

  return { isWaiting, isZoneUnchecked, waitForPlaces, maySaveUnchecked };
}
