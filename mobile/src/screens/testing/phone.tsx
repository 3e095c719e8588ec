import { render, screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";

import { SIGN_IN_CODE } from "../../../../dev/memoryBackend/accounts";
import { createMemoryServer } from "../../../../dev/memoryBackend/memoryBackend";
import { Unreachable } from "../../../api/unreachable";
import { AppProviders } from "../../components/AppProviders";
import { memorySecret, memoryStorage } from "../../device/memoryStorage";
import { newId } from "../../device/newId";
import { onlyTab } from "../../device/onlyTab";
import { SavedFilesProvider } from "../../hooks/documents/useSavedFiles";
import { AppNavigation } from "../../navigation/AppNavigation";
import { createStore } from "../../store/createStore";
import { memoryFileStore } from "../../store/files/memoryFileStore";

export const OURS = "https://tour.example.com";
export const THEIRS = "https://other.example.com";

const never = () => () => {};

/** The button of that name that lies on top. */
export const press = async (name) => userEvent.press((await screen.findAllByRole("button", { name })).at(-1));

/** The whole app on a phone that can reach two in-memory servers. `amend` replaces parts of their backends. */
export async function aPhone({ defaultServerUrl = OURS, amend = (_backend, _options) => ({}) } = {}) {
  const servers = { [OURS]: createMemoryServer(Date.now), [THEIRS]: createMemoryServer(Date.now) };
  const silence = { server: { info: () => Promise.reject(new Unreachable()) } };
  function createBackend(options) {
    const backend = servers[options.serverUrl]?.(options);
    return backend ? { ...backend, ...amend(backend, options) } : silence;
  }
  const store = createStore({
    createBackend,
    defaultServerUrl,
    now: Date.now,
    elapsed: () => Date.now(),
    newId,
    storage: memoryStorage(),
    secret: memorySecret(),
    tabs: onlyTab,
    isVisible: () => true,
    onVisibilityChange: never,
    onNetworkChange: never,
  });
  await new Promise((resolve) => {
    store.subscribe(({ hydrated }) => hydrated && resolve(null));
    store.start();
  });

  return {
    store,
    createBackend,
    signIn: () =>
      store.actions
        .signInWithCode({ email: "mina@example.com", code: SIGN_IN_CODE })
        .then(() => store.actions.updateProfile({ displayName: "Mina" })),
    open(link = null) {
      jest.spyOn(Linking, "getInitialURL").mockResolvedValue(link);
      render(
        <AppProviders store={store}>
          <SavedFilesProvider fileStore={memoryFileStore()}>
            <AppNavigation />
          </SavedFilesProvider>
        </AppProviders>,
      );
    },
  };
}
