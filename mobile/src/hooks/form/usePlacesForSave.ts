import type * as PlaceSearch from "@lobbycall/domain/places/search";
import { useRef, useState } from "react";

import { loadPlaces } from "./usePlaceSearch";
import { logged } from "../../device/errorLog";
import { pause } from "../../sync/pauses";

/** On a signal that carries nothing, a browser takes minutes to give up on a script. */
const PATIENCE_MS = 8000;
/** A wait this short is not noticed. It is also all that a form waits once it has waited in vain. */
const MOMENT_MS = 300;

/** Lets Save wait for the tables of airports and cities, so that an early tap saves the same as a later one. */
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

  /** Whether a Save may go on without the tables. The first may not, and makes the form say to check the zone. */
  function maySaveUnchecked(): boolean {
    setIsZoneUnchecked(true);
    return isZoneUnchecked;
  }

  return { isWaiting, isZoneUnchecked, waitForPlaces, maySaveUnchecked };
}
