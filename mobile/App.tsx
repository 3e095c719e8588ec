import { type ReactElement, useEffect } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { AppProviders } from "./src/components/AppProviders";
import { SchemeProvider } from "./src/components/SchemeProvider";
import { RunningFilesProvider } from "./src/hooks/documents/useSavedFiles";
import { AppNavigation } from "./src/navigation/AppNavigation";
import { getRunningApp } from "./src/store/runningApp";

export function App(): ReactElement | null {
  const { store, savedFiles, hold } = getRunningApp();
  useEffect(() => hold(), [hold]);
  const scheme = useStore(store, (state) => state.preferences.scheme);
  // The splash stays until something is drawn, so the first thing seen is the itinerary.
  if (!useStore(store, (state) => state.hydrated)) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <SchemeProvider choice={scheme}>
        <AppProviders store={store}>
          <RunningFilesProvider savedFiles={savedFiles}>
            <AppNavigation />
          </RunningFilesProvider>
        </AppProviders>
      </SchemeProvider>
    </SafeAreaProvider>
  );
}
