import type * as PlaceSearch from "@lobbycall/domain/places/search";
import { useEffect, useState } from "react";

import { logError } from "../../device/errorLog";

type Loaded = { search: typeof PlaceSearch | null; failed: boolean };

/** Airports, cities and zones, loaded on demand. Until they are there, a form takes places as plain text. */
export function usePlaceSearch(isNeeded = true): Loaded {
  const [loaded, setLoaded] = useState<Loaded>({ search: null, failed: false });
  useEffect(() => {
    if (!isNeeded) return;
    import("@lobbycall/domain/places/search").then(
      (search) => setLoaded({ search, failed: false }),
      (error: unknown) => {
        logError("loading the places", error);
        setLoaded({ search: null, failed: true });
      },
    );
  }, [isNeeded]);
  return loaded;
}
