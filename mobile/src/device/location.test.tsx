import * as Location from "expo-location";
import { Accelerometer, Magnetometer } from "expo-sensors";
import { defineTask } from "expo-task-manager";
import { PermissionsAndroid, Platform } from "react-native";

import { watchHeading } from "./heading";
import { tracker } from "./tracker";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
// Whatever is not listed here, such as asking for background permission, fails the test if it is called.
jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 51.5, longitude: 0, accuracy: null },
  })),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(async () => true),
  stopLocationUpdatesAsync: jest.fn(),
  watchHeadingAsync: jest.fn(async (listener) => listener({ trueHeading: 81, magHeading: 90 })),
}));
jest.mock("expo-sensors", () => {
  const sensor = () => ({
    isAvailableAsync: jest.fn(async () => true),
    setUpdateInterval() {},
    addListener: jest.fn(),
  });
  return { Accelerometer: sensor(), Magnetometer: sensor() };
});

const [task, run] = defineTask.mock.calls[0];

it("gives a position only once permitted", async () => {
  Location.requestForegroundPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValueOnce({ granted: true });
  expect(await tracker.locate()).toBeNull();
  expect(await tracker.locate()).toEqual({ lat: 51.5, lng: 0, accuracyM: 0 });
});

it("goes on in the pocket under the system's own notice, and passes on nothing after it has stopped", async () => {
  const positions = {
    data: { locations: [1, 2].map((latitude) => ({ coords: { latitude, longitude: 3, accuracy: 4 } })) },
  };
  const onPosition = jest.fn();
  await tracker.start(onPosition, { title: "Sharing", body: "With the crew" });
  await run(positions);
  await tracker.stop();
  await run(positions);

  expect(Location.startLocationUpdatesAsync.mock.calls).toMatchObject([
    [
      task,
      {
        distanceInterval: 0,
        showsBackgroundLocationIndicator: true,
        foregroundService: { notificationTitle: "Sharing" },
      },
    ],
  ]);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(task);
  expect(onPosition.mock.calls).toEqual([[{ lat: 2, lng: 3, accuracyM: 4 }]]);
});

it.each([32, 33])(
  "asks Android from version 13 to show that notice, and shares if refused (API %i)",
  async (version) => {
    const release = jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
    const request = jest.spyOn(PermissionsAndroid, "request").mockClear().mockResolvedValue("denied");
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
    expect(await tracker.locate()).toMatchObject({ lat: 51.5 });
    const isAsked = Platform.OS === "android" && version === 33;
    expect(request.mock.calls).toEqual(isAsked ? [["android.permission.POST_NOTIFICATIONS"]] : []);
    release.mockRestore();
  },
);

it("turns off updates that the system restored with no share running", async () => {
  Location.stopLocationUpdatesAsync.mockClear();
  await run({ data: { locations: [] } });
  expect(Location.stopLocationUpdatesAsync.mock.calls).toEqual([[task]]);
});

it("reads the heading from the sensors without location permission, and true north with it", async () => {
  const flat = { x: 0, y: 0, z: Platform.OS === "ios" ? -1 : 1 };
  Accelerometer.addListener.mockImplementation((listener) => listener(flat));
  Magnetometer.addListener.mockImplementation((listener) => listener({ x: -30, y: 0, z: -40 }));
  const listener = jest.fn();
  for (const granted of [false, true]) {
    Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted });
    await watchHeading(listener);
  }
  expect(listener.mock.calls).toEqual([[90], [81]]);
});

it("gives no heading on a phone without a compass", async () => {
  Magnetometer.isAvailableAsync.mockResolvedValueOnce(false);
  const listener = jest.fn();
  await watchHeading(listener);
  expect(listener).not.toHaveBeenCalled();
});
