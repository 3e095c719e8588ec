// Lets this file import the project's other TypeScript.
import "tsx/cjs";

import { queriedSchemes } from "@lobbycall/domain/handoff/apps";
import type { ExpoConfig } from "expo/config";

import { version } from "../package.json";
import { permissionTexts } from "./plugins/permissionTexts";
import { palettes } from "./src/theme/palettes";

const APP_ID = process.env.LOBBYCALL_APP_ID ?? "app.lobbycall";
const PRIMARY = palettes.light.primary;
const GROUND = palettes.light.ground;

const icon = (name: string) => `./src/assets/generated/icons/${name}.png`;

const fonts = Object.entries({ Medium: 500, SemiBold: 600, Bold: 700, ExtraBold: 800, Black: 900 }).map(
  ([style, weight]) => ({
    weight,
    path: `../node_modules/pretendard/dist/public/static/Pretendard-${style}.otf`,
  }),
);

/** What the template and the libraries ask for, and the app never uses: the system's pickers need no permission. */
const UNUSED_ANDROID_PERMISSIONS = [
  "ACCESS_BACKGROUND_LOCATION",
  "ACTIVITY_RECOGNITION",
  "CAMERA",
  "READ_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  "WRITE_EXTERNAL_STORAGE",
  "WRITE_SETTINGS",
];

const config: ExpoConfig = {
  name: "Lobbycall",
  slug: "lobbycall",
  description: "One shared tour itinerary for artists, tour managers, crew and promoters.",
  version,
  scheme: "lobbycall",
  orientation: "portrait",
  // No `backgroundColor`, which has one value for both schemes: the app colours its root view itself.
  userInterfaceStyle: "automatic",
  primaryColor: PRIMARY,
  icon: icon("icon"),
  locales: {
    en: { ios: permissionTexts.en },
    ko: { ios: { ...permissionTexts.ko, CFBundleDisplayName: "로비콜" }, android: { app_name: "로비콜" } },
  },
  ios: {
    bundleIdentifier: APP_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      LSApplicationQueriesSchemes: queriedSchemes("ios"),
      // Share › Save Image asks in our name.
      NSPhotoLibraryAddUsageDescription: permissionTexts.en.NSPhotoLibraryAddUsageDescription,
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: icon("adaptive"),
      monochromeImage: icon("monochrome"),
      backgroundColor: PRIMARY,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { bundler: "metro", output: "single" },
  plugins: [
    "expo-apple-authentication",
    "expo-asset",
    "expo-background-task",
    // Built with Xcode 27, an app without scenes is ended at launch by iOS 27.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-font",
      {
        ios: { fonts: fonts.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: "Pretendard", fontDefinitions: fonts }] },
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
        // The picker links the camera, so the App Store wants this text though it is never shown.
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    ["expo-localization", { supportedLocales: ["en", "ko"] }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: permissionTexts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: permissionTexts.en.NSMotionUsageDescription,
        // A share that began on screen goes on in the pocket, under the system's own indicator.
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: icon("notification"),
      },
    ],
    ["expo-notifications", { icon: icon("notification"), color: PRIMARY }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-sensors", { motionPermission: permissionTexts.en.NSMotionUsageDescription }],
    [
      "expo-splash-screen",
      {
        image: icon("splash"),
        imageWidth: 96,
        backgroundColor: GROUND,
        dark: { image: icon("splash"), backgroundColor: palettes.dark.ground },
      },
    ],
    ["./plugins/withAndroidQueries", queriedSchemes("android")],
    ["./plugins/withAsyncStorageSize", { megabytes: 200 }],
    "./plugins/withoutIosBackup",
  ],
};

export default config;
