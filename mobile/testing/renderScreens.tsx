import { OWNER_ID } from "@lobbycall/domain/testing/records";
import { NavigationContainer } from "@react-navigation/native";
import { render } from "@testing-library/react-native";

import { AppProviders } from "../src/components/AppProviders";
import { SavedFilesProvider } from "../src/hooks/documents/useSavedFiles";
import { memoryFileStore } from "../src/store/files/memoryFileStore";
import { createSeededStore } from "../src/store/seededStore";

/** Draws a navigator over a seeded store, as the tour's owner unless the seed names someone else. */
export function renderScreens(navigator, { route = undefined, ...seed }) {
  const store = createSeededStore({ me: { user: { id: OWNER_ID } }, ...seed });
  render(
    <AppProviders store={store}>
      <SavedFilesProvider fileStore={memoryFileStore()}>
        <NavigationContainer initialState={route && { routes: [route] }}>{navigator}</NavigationContainer>
      </SavedFilesProvider>
    </AppProviders>,
  );
  return store;
}
