import { aCopy, anEvent, OWNER_ID, TOUR_ID } from "@lobbycall/domain/testing/records";
import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createDeviceStore } from "./deviceStore";
import { StoreContext } from "./StoreContext";
import { useNow } from "../hooks/app/useNow";

const mockKeychain = new Map();
jest.mock("expo-secure-store/build/ExpoSecureStore", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => void mockKeychain.set(key, { value, ...options }),
  deleteValueWithKeyAsync: async (key) => void mockKeychain.delete(key),
}));
jest.mock("../services/backend", () => ({ createBackend: () => mockBackend }));

const pickup = anEvent();
const copy = aCopy({ events: [pickup] });
const profile = { displayName: "Mina", locale: "en", urgentMailOn: true, lastChangesSeenAt: {} };
const user = { id: OWNER_ID, email: "mina@example.com", createdAt: copy.cursor, ...profile };
const entitlement = { userId: OWNER_ID, plan: "free", period: null, expiresAt: null, ai: false };
const hanging = () => new Promise(() => {});
const mockBackend = {
  auth: { signInWithCode: async () => ({ token: "the-token", user }), signOut: async () => {} },
  me: { read: async () => ({ user, entitlement }) },
  tours: {
    list: jest.fn(async () => [{ ...copy.tour, cursor: copy.cursor }]),
    read: jest.fn(async (_, { wait }) => (wait ? hanging() : { ...copy, full: true, removed: [] })),
  },
  events: { edit: hanging },
};

let stop = () => {};
afterEach(() => stop());

async function launch() {
  stop();
  const store = createDeviceStore();
  stop = store.start();
  await waitFor(() => expect(store.getState().hydrated).toBe(true), { timeout: 30_000 });
  return store;
}

async function signedIn() {
  const store = await launch();
  await store.actions.signInWithCode({ email: user.email, code: "123456" });
  await store.actions.refresh();
  return store;
}

const lastListenerOf = ({ addEventListener }) => addEventListener.mock.lastCall.at(-1);

test("the token is in the keychain alone, and the tour and its edits outlast a restart but not signing out", async () => {
  const { actions } = await signedIn();
  await actions.save(TOUR_ID, [
    { kind: "event", id: pickup.id, before: pickup, after: { ...pickup, notes: "옆문" } },
  ]);
  expect([...mockKeychain.values()]).toEqual([
    { value: expect.stringContaining("the-token"), keychainAccessible: 1 },
  ]);
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain("the-token");

  const again = await launch();
  expect(again.getState()).toMatchObject({
    queue: [{}],
    copies: { [TOUR_ID]: { events: [{ notes: "옆문" }] } },
  });
  await again.actions.signOut();
  expect([mockKeychain.size, await AsyncStorage.getAllKeys()]).toEqual([0, ["preferences/locale"]]);
});

test("another network and the foreground are cues to ask our server, and NetInfo asks nobody else", async () => {
  await signedIn();
  const asked = mockBackend.tours.list.mockClear();
  for (const type of ["cellular", "cellular", "wifi"]) lastListenerOf(NetInfo)({ type, isConnected: true });
  expect(asked).toHaveBeenCalledTimes(1);
  ["inactive", "active", "background", "active"].forEach(lastListenerOf(AppState));
  expect(asked).toHaveBeenCalledTimes(2);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test("the time moves on the minute, and at once after the phone has slept", () => {
  jest.useFakeTimers({ now: Date.parse("2027-03-05T05:39:45Z") });
  const store = createDeviceStore();
  const { result } = renderHook(useNow, { wrapper: (props) => <StoreContext value={store} {...props} /> });
  act(() => jest.advanceTimersByTime(15_000));
  expect(result.current).toBe(Date.parse("2027-03-05T05:40:00Z"));

  act(() => lastListenerOf(AppState)("background"));
  jest.setSystemTime(Date.parse("2027-03-05T07:10:20Z"));
  act(() => lastListenerOf(AppState)("active"));
  expect(result.current).toBe(Date.now());
  jest.useRealTimers();
});
