import { startTransition, useEffect, useState } from "react";

import { logError } from "../../device/errorLog";

type Loading<Module> = { loaded: Module | null; failed: boolean };

/** A part of the app that the launch leaves out. `load` must be the same function at every render. */
export function useLoaded<Module>(load: () => Promise<Module>, isNeeded = true): Loading<Module> {
  const [state, setState] = useState<Loading<Module>>({ loaded: null, failed: false });
  useEffect(() => {
    if (!isNeeded) return;
    load().then(
      (loaded) => startTransition(() => setState({ loaded, failed: false })),
      (error: unknown) => {
        logError("loading a part of the app", error);
        setState({ loaded: null, failed: true });
      },
    );
  }, [load, isNeeded]);
  return state;
}
