import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { notifier } from "./notifier";
import { show } from "./systemNotices";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notice = { id: "1", title: "Pickup", body: "08:00 → 07:30", target: { tourId: "t", eventId: "e" } };

it("raises nothing when permission is denied", async () => {
  expect(await notifier.requestPermission()).toBe(false);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await show(notice);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it("opens the event of the notification that launched the app", async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: true });
  await show(notice);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  const listener = jest.fn();
  notifier.onMessage(listener);
  expect(listener.mock.calls).toEqual([[notice.target]]);
});
