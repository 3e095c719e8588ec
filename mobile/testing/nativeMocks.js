/* global jest */
// The mocks that these libraries ship for tests. A test of one of Expo's modules brings its own.
require("react-native-gesture-handler/jestSetup");

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));

// These ship none, and fail as they load.
jest.mock("expo-navigation-bar", () => ({ NavigationBar: () => null }));
jest.mock("expo-sensors", () => ({ Magnetometer: { isAvailableAsync: async () => false } }));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
