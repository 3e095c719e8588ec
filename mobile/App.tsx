import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { AppProviders } from "./src/components/AppProviders";
import { deviceFileStore } from "./src/device/fileStore";
import { SavedFilesProvider } from "./src/hooks/documents/useSavedFiles";
import { AppNavigation } from "./src/navigation/AppNavigation";
import { createDeviceStore } from "./src/store/deviceStore";

export function App(): ReactElement | null {
  const [store] = useState(createDeviceStore);
  useEffect(() => store.start(), [store]);
  // The splash stays until something is drawn, so the first thing seen is the itinerary.
  if (!useStore(store, (state) => state.hydrated)) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <AppProviders store={store}>
        <SavedFilesProvider fileStore={deviceFileStore}>
          <AppNavigation />
        </SavedFilesProvider>
      </AppProviders>
    </SafeAreaProvider>
  );
}
