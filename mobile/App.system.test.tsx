// The whole app against what only a phone has. Expo's modules run as they are, down to their native halves.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { NavigationBar } from "expo-navigation-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { AppState, DeviceEventEmitter, Linking, Platform, StatusBar } from "react-native";

import { App } from "./App";
import { newId } from "./src/device/newId";
import { getRunningApp } from "./src/store/runningApp";
import { palettes } from "./src/theme/palettes";
import { edit, planPickup } from "./testing/plannedPickup";
import { SIGN_IN_CODE } from "../dev/memoryBackend/accounts";
import { createMemoryServer } from "../dev/memoryBackend/memoryBackend";

const mockPhone = { keychain: new Map(), scheme: "light", override: "unspecified", waits: 0 };
const mockServer = createMemoryServer(() => Date.now());

jest.mock("expo-secure-store/build/ExpoSecureStore", () => ({
  getValueWithKeyAsync: async (key) => mockPhone.keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void mockPhone.keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => void mockPhone.keychain.delete(key),
}));
jest.unmock("react-native/Libraries/Utilities/useColorScheme");
jest.mock("react-native/Libraries/Utilities/NativeAppearance", () => ({
  default: {
    getColorScheme: () => (mockPhone.override === "unspecified" ? mockPhone.scheme : mockPhone.override),
    setColorScheme: (scheme) => void (mockPhone.override = scheme),
    addListener() {},
    removeListeners() {},
  },
}));
jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));
jest.mock("./src/device/defaultServer", () => ({ defaultServerUrl: "https://tour.example.com" }));
jest.mock("./src/device/readPage", () => ({ readPage: async () => "<p>page</p>" }));
jest.mock("./src/device/tracker", () => ({ tracker: { stop: async () => {} } }));
jest.mock("./src/device/sha256", () => ({
  sha256: async (bytes) => jest.requireActual("node:crypto").createHash("sha256").update(bytes).digest("hex"),
}));
jest.mock("./src/services/backend", () => ({
  createBackend(options) {
    const backend = mockServer(options);
    function read(id, query, ...rest) {
      if (query?.wait) mockPhone.waits++;
      return backend.tours.read(id, query, ...rest);
    }
    return { ...backend, tours: { ...backend.tours, read } };
  },
}));
jest.useFakeTimers({ now: Date.parse("2027-03-05T06:48+09:00") });

const stateListeners = new Set();
AppState.currentState = "active";
AppState.addEventListener.mockImplementation((_, listener) => {
  stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
});

const TICKET = Uint8Array.from("%PDF-1.4\n% Seat 12A\n%%EOF\n", (letter) => letter.charCodeAt(0));
const wait = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));
const see = async (text) => expect(await screen.findAllByText(text, {}, { timeout: 10_000 })).not.toEqual([]);
const filesIn = (folder) =>
  (folder.exists ? folder.list() : []).flatMap((entry) =>
    entry instanceof Directory ? filesIn(entry) : entry.name,
  );
const allFiles = () => [Paths.document, Paths.cache].flatMap(filesIn);
const allStored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function press(name, role = "button") {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await wait();
}

async function follow(path) {
  await act(async () => Linking.addEventListener.mock.lastCall[1]({ url: `lobbycall://${path}` }));
  await wait();
}

async function become(...states) {
  for (const state of states) {
    AppState.currentState = state;
    await act(async () => stateListeners.forEach((listener) => listener(state)));
  }
  await wait();
}

async function setPhoneTo(colorScheme) {
  mockPhone.scheme = colorScheme;
  await act(async () => DeviceEventEmitter.emit("appearanceChanged", { colorScheme }));
}

let manager, tourId, pickupId, ticket, posted;

function launch(path) {
  Linking.getInitialURL.mockResolvedValue(`lobbycall://${path}`);
  const webView = { postMessage: (text) => posted.push(JSON.parse(text)) };
  render(<App />, { createNodeMock: ({ type }) => (type === "WebView" ? webView : null) });
}

async function planTour() {
  ({ manager, tourId, pickupId } = await planPickup(mockServer, "Van to Incheon"));
  ticket = await manager.documents.upload(
    tourId,
    { date: "2027-03-05", kind: "ticket", uploadId: newId() },
    { name: "KE017.pdf", sizeBytes: TICKET.length, read: async (start, end) => TICKET.slice(start, end) },
  );
}

// Mina, who is signed out, taps an invite's link, signs in, and saves the ticket.
beforeEach(async () => {
  await planTour();
  const email = `mina.${newId()}@example.com`;
  const { token } = await mockServer({}).auth.signInWithCode({ email, code: SIGN_IN_CODE });
  await mockServer({ token }).me.update({ displayName: "Mina" });
  launch(`join/${await manager.invites.create(tourId, { role: "editor" })}`);
  fireEvent.changeText(await screen.findByTestId("sign-in-email"), email);
  fireEvent.press(screen.getByTestId("sign-in-send"));
  fireEvent.changeText(await screen.findByTestId("sign-in-code"), SIGN_IN_CODE);
  await see("Van to Incheon");
  await act(() => getRunningApp().savedFiles.save([ticket]));
  posted = [];
});

afterEach(async () => {
  const { store, hold } = getRunningApp();
  const release = hold();
  await wait();
  await act(() => store.actions.signOut());
  await wait();
  release();
});

test("signing out leaves nothing in the keychain, the storage or the folders", async () => {
  const picked = new File(Paths.cache, "ImagePicker", "passport.jpg");
  picked.parentDirectory.create({ idempotent: true });
  picked.write(TICKET);
  expect(mockPhone.keychain.size).toBe(1);
  expect(allFiles().join()).toMatch(new RegExp(`${ticket.id}.*passport`));
  expect(await allStored()).toContain("Van to Incheon");

  await follow("settings");
  await press("Sign out");
  await press("Sign out");
  await screen.findByTestId("sign-in-email");
  await waitFor(() => expect([[...mockPhone.keychain], allFiles()]).toEqual([[], []]));
  expect(await allStored()).not.toMatch(/Incheon|KE017|Spring|mina/i);
});

test("being removed from a tour takes its events and files off the phone, which stays signed in", async () => {
  expect(allFiles().join()).toContain(ticket.id);
  await become("background");
  await manager.members.remove(tourId, getRunningApp().store.getState().me.user.id);
  await become("active");
  await see(/You were removed from Spring/);
  await waitFor(() => expect([mockPhone.keychain.size, allFiles()]).toEqual([1, []]));
  expect(await allStored()).not.toMatch(/Incheon|KE017/);
});

test("in the background the app waits for no news, and back in front it has the change and the time at once", async () => {
  await wait(2000);
  expect(mockPhone.waits).toBeGreaterThan(0);
  await become("inactive", "background");
  mockPhone.waits = 0;
  await wait(30_000);
  expect(mockPhone.waits).toBe(0);
  await manager.events.edit(tourId, pickupId, edit({ startLocal: "2027-03-05T07:30" }));
  // A phone stops the app's timers, while its clock runs on.
  jest.setSystemTime(Date.parse("2027-03-05T07:10+09:00"));

  await become("active");
  expect(screen.getByTestId("next-journey")).toHaveTextContent(/in (19|20) min.*07:30/);
});

test("a link opens its event, whether or not the app is running, and one that means nothing changes nothing", async () => {
  const isEventOpen = () =>
    screen.queryByRole("button", { name: "Back" }) && screen.queryAllByText("Van to Incheon").length > 0;
  for (const nonsense of ["nowhere/at/all", "today/%E0%A4%A"]) await follow(nonsense);
  expect(screen.getByTestId("next-journey")).toBeVisible();
  await follow(`tour/${tourId}/event/${pickupId}`);
  expect(isEventOpen()).toBe(true);

  screen.unmount();
  launch(`tour/${tourId}/event/${pickupId}`);
  await waitFor(() => expect(isEventOpen()).toBe(true));
  await press("Back");
  expect(screen.getByTestId("next-journey")).toBeVisible();
});

test("when the system ends the WebView, the ticket is drawn again at the same page", async () => {
  const webView = () =>
    screen.UNSAFE_getAllByType("WebView").find(({ props }) => props.accessibilityLabel === "KE017.pdf");
  const say = (message) =>
    act(async () => webView().props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
  await follow(`tour/${tourId}/document/${ticket.id}`);
  await waitFor(() => expect(webView()).toBeDefined());
  await say("ready");

  for (const page of [2, 3]) {
    await say({ type: "page", page, pageCount: 3 });
    await say({ type: "drawn" });
    const ended = webView();
    posted = [];
    act(() => ended.props[Platform.OS === "ios" ? "onContentProcessDidTerminate" : "onRenderProcessGone"]());
    // Android's cannot be used again, even to reload.
    expect(webView() === ended).toBe(false);
    await say("ready");
    expect(posted).toMatchObject([
      { base64: Buffer.from(TICKET).toString("base64") },
      { type: "open", page },
    ]);
  }
});

test("the app turns dark with the phone and keeps what is typed, and a choice in Settings overrules the phone", async () => {
  const bars = () => [
    screen.UNSAFE_getByType(StatusBar).props.barStyle,
    screen.UNSAFE_getByType(NavigationBar).props.style,
    setBackgroundColorAsync.mock.lastCall[0],
    mockPhone.override,
  ];
  await follow(`tour/${tourId}/edit-event/${pickupId}`);
  const notes = await screen.findByLabelText("Notes");
  fireEvent.changeText(notes, "Gate 3");
  expect(notes).toHaveStyle({ color: palettes.light.inkText });

  await setPhoneTo("dark");
  expect(notes).toBeOnTheScreen();
  expect(notes).toHaveDisplayValue("Gate 3");
  expect(notes).toHaveStyle({ color: palettes.dark.inkText });
  expect(bars()).toEqual(["light-content", "light", palettes.dark.ground, "unspecified"]);

  await press("Save changes");
  await follow("settings");
  await press("Light", "radio");
  expect(bars()).toEqual(["dark-content", "dark", palettes.light.ground, "light"]);
  await press("Auto", "radio");
  await setPhoneTo("dark");
  expect(bars()).toEqual(["light-content", "light", palettes.dark.ground, "unspecified"]);
});

test("in the dark, the ground behind a screen that slides is dark, in the practice too", async () => {
  await setPhoneTo("dark");
  await follow("practice");
  await see(/1 of 3/);
  const grounds = screen
    .UNSAFE_getAllByType(NavigationContainer)
    .map(({ props }) => props.theme?.colors.background);
  expect(grounds).toEqual([palettes.dark.ground, palettes.dark.ground]);
});
