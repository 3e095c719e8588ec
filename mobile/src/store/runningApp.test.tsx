import { configure, waitFor } from "@testing-library/react-native";
import { BackgroundTaskResult } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";

import { createDeviceStore } from "./deviceStore";
import { startSharing, stopSharing } from "./location/sharing";
import { catchUpInBackground, getRunningApp } from "./runningApp";
import { SIGN_IN_CODE } from "../../../dev/memoryBackend/accounts";
import { createMemoryServer } from "../../../dev/memoryBackend/memoryBackend";
import { Unreachable } from "../../api/unreachable";
import { edit, planPickup } from "../../testing/plannedPickup";
import { runWhileClosed } from "../device/backgroundTask";
import { deviceFileStore } from "../device/fileStore";
import { newId } from "../device/newId";

const mockPhone = {
  keychain: new Map(),
  isLocked: false,
  hasSignal: true,
  tasks: [],
  notices: [],
  syncs: new Set(),
};
const mockServer = createMemoryServer(() => Date.now());
const mockConnect = (options) => {
  const backend = mockServer(options);
  if (options.signal) mockPhone.syncs.add(options.signal);
  const list = () => (mockPhone.hasSignal ? backend.tours.list() : Promise.reject(new Unreachable()));
  mockPhone.mostSyncs = Math.max(mockPhone.mostSyncs ?? 0, runningSyncs());
  return { ...backend, tours: { ...backend.tours, list } };
};

jest.mock("expo-secure-store/build/ExpoSecureStore", () => ({
  getValueWithKeyAsync: async (key) => {
    if (mockPhone.isLocked) throw new Error("User interaction is not allowed.");
    return mockPhone.keychain.get(key) ?? null;
  },
  setValueWithKeyAsync: async (value, key) => void mockPhone.keychain.set(key, value),
}));
jest.mock("expo-background-task", () => ({
  ...jest.requireActual("expo-background-task"),
  getStatusAsync: async () => 2,
  registerTaskAsync: async (...task) => void mockPhone.tasks.push(task),
}));
jest.mock("expo-task-manager", () => ({
  defineTask: jest.fn(),
  isTaskDefined: () => true,
  isTaskRegisteredAsync: async () => false,
}));
jest.mock("../services/backend", () => ({ createBackend: (options) => mockConnect(options) }));
jest.mock("../services/notifier", () => ({
  notifier: {
    // The system takes its time to show one, and the task must not end before.
    register: (feed) =>
      feed((notice) =>
        new Promise((shown) => setTimeout(shown, 20)).then(() => mockPhone.notices.push(notice)),
      ),
  },
}));
jest.mock("../device/fileStore", () => ({
  deviceFileStore: jest.requireActual("./files/memoryFileStore").memoryFileStore(),
}));
jest.mock("../device/sha256", () => ({
  sha256: async (bytes) => jest.requireActual("node:crypto").createHash("sha256").update(bytes).digest("hex"),
}));

configure({ asyncUtilTimeout: 30_000 });

const runningSyncs = () => [...mockPhone.syncs].filter(({ aborted }) => !aborted).length;
const runTask = () => defineTask.mock.lastCall[1]({});

function pdf(text) {
  const bytes = Uint8Array.from(`%PDF-1.4\n% ${text}\n%%EOF\n`, (letter) => letter.charCodeAt(0));
  return { name: "ticket.pdf", sizeBytes: bytes.length, read: async (start, end) => bytes.slice(start, end) };
}

/** A launch of its own, which knows only what the device has stored. */
async function inAnotherLaunch(act) {
  const store = createDeviceStore();
  const stop = store.start();
  await store.catchUp();
  return Promise.resolve(act(store)).finally(stop);
}

let manager, tourId, pickupId;
const movePickup = (time) =>
  manager.events.edit(tourId, pickupId, edit({ startLocal: `2027-03-05T${time}` }));
const pickupIn = (store) => store.getState().copies[tourId].events[0];

beforeAll(async () => {
  AppState.currentState = "background";
  ({ manager, tourId, pickupId } = await planPickup(mockServer, "Van"));
  const inviteCode = await manager.invites.create(tourId, { role: "editor" });

  await inAnotherLaunch(async (store) => {
    const { actions } = store;
    await actions.signInWithCode({ email: "mina@example.com", code: SIGN_IN_CODE });
    actions.setPreference("notifyOnDevice", true);
    actions.setLocale("ko");
    await actions.joinTour(inviteCode);
    mockPhone.hasSignal = false;
    await actions.refresh();
    const before = pickupIn(store);
    await actions.save(tourId, [
      { kind: "event", id: pickupId, before, after: { ...before, notes: "옆문" } },
    ]);
  });
  runWhileClosed(catchUpInBackground);
});

test("the task is registered with the system, for every 15 minutes at most", async () => {
  await waitFor(() =>
    expect(mockPhone.tasks).toEqual([[defineTask.mock.lastCall[0], { minimumInterval: 15 }]]),
  );
});

test("before the phone's first unlock the task loses nothing, and the app is signed in once it is opened", async () => {
  const { store, hold } = getRunningApp();
  mockPhone.isLocked = true;
  const closeApp = hold();
  await runTask();
  expect([store.getState().session, mockPhone.keychain.size]).toEqual(["signedOut", 1]);

  mockPhone.isLocked = false;
  AppState.addEventListener.mock.lastCall[1]("active");
  await waitFor(() => expect(store.getState()).toMatchObject({ session: "signedIn", queue: [{}] }));
  closeApp();
});

test("without signal the task gives up, and the queue stays", async () => {
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  expect([getRunningApp().store.getState().queue.length, runningSyncs()]).toEqual([1, 0]);
});

test("with the app closed, the task sends the queue, stores the night's change and notifies of it once", async () => {
  mockPhone.hasSignal = true;
  await movePickup("07:30");
  expect([await runTask(), runningSyncs()]).toEqual([BackgroundTaskResult.Success, 0]);
  expect(mockPhone.notices).toMatchObject([
    { title: "Van", body: expect.stringContaining("시작 08:00 → 07:30"), target: { eventId: pickupId } },
  ]);
  expect((await manager.tours.read(tourId)).events[0].notes).toBe("옆문");
  await runTask();
  expect(mockPhone.notices).toHaveLength(1);

  mockPhone.hasSignal = false;
  expect((await inAnotherLaunch(pickupIn)).startLocal).toBe("2027-03-05T07:30");
  mockPhone.hasSignal = true;
});

test("the task fetches the new version of a saved ticket", async () => {
  const ticket = await manager.documents.upload(
    tourId,
    { date: "2027-03-05", kind: "ticket", uploadId: newId() },
    pdf("Seat 12A"),
  );
  await runTask();
  await getRunningApp().savedFiles.save([ticket]);
  await manager.documents.replace(ticket.id, pdf("Seat 30C"));
  await runTask();
  const saved = await Promise.all(
    (await deviceFileStore.list()).map(({ name }) => deviceFileStore.read(name)),
  );
  expect(saved.flatMap((bytes) => String.fromCharCode(...bytes).match(/Seat \w+/g) ?? [])).toEqual([
    "Seat 30C",
  ]);
});

test("the task never runs a sync beside the open app's, whichever began first, and leaves that one running", async () => {
  await movePickup("07:00");
  const run = runTask();
  const closeApp = getRunningApp().hold();
  await run;
  await movePickup("06:30");
  await runTask();
  expect([pickupIn(getRunningApp().store).startLocal, runningSyncs(), mockPhone.mostSyncs]).toEqual([
    "2027-03-05T06:30",
    1,
    1,
  ]);
  closeApp();
  expect(runningSyncs()).toBe(0);
});

test("the task tells the server of a share that was turned off with no signal before the app was closed", async () => {
  const { store } = getRunningApp();
  await startSharing(store, tourId, null, { lat: 37.5, lng: 127, accuracyM: 10 });
  stopSharing(store, tourId);
  expect(await manager.locations.list(tourId)).toHaveLength(1);
  await runTask();
  expect(await manager.locations.list(tourId)).toEqual([]);
});
