import { type ReactElement, useEffect } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { AppProviders } from "./src/components/AppProviders";
import { SchemeProvider } from "./src/components/SchemeProvider";
import { logged } from "./src/device/errorLog";
import { forgetFontSlices, rememberFontSlices } from "./src/device/page";
import { RunningFilesProvider } from "./src/hooks/documents/useSavedFiles";
import { AppNavigation } from "./src/navigation/AppNavigation";
import { getRunningApp } from "./src/store/runningApp";

/** What can wait until the first screen shows: the sync, the saving of files and the notifications. */
function Upkeep(): null {
  useEffect(() => getRunningApp().hold(), []);
  useEffect(() => void rememberFontSlices().catch(logged("noting the font's slices")), []);
  return null;
}

export function App(): ReactElement | null {
  const { store, savedFiles } = getRunningApp();
  useEffect(() => void Promise.all([store.load(), savedFiles.load()]), [store, savedFiles]);
  useEffect(() => store.onWipe(forgetFontSlices), [store]);
  const scheme = useStore(store, (state) => state.preferences.scheme);
  // The splash stays until something is drawn, so the first thing seen is the itinerary.
  if (!useStore(store, (state) => state.hydrated)) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <SchemeProvider choice={scheme}>
        <AppProviders store={store}>
          <RunningFilesProvider savedFiles={savedFiles}>
            <AppNavigation>
              <Upkeep />
            </AppNavigation>
          </RunningFilesProvider>
        </AppProviders>
      </SchemeProvider>
    </SafeAreaProvider>
  );
}
