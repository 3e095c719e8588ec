import { queriedSchemes } from "@lobbycall/domain/handoff/apps";
import { cpSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";
import { beforeAll, describe, expect, test } from "vitest";

import { palettes } from "../../mobile/src/theme/palettes";
import { runExpo, STAND_INS } from "../../scripts/lib/expo.js";
import { listFiles } from "../../scripts/lib/files.js";
import { inRoot } from "../../scripts/lib/paths.js";
import { scratchFolder } from "../processes";

const all = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found).sort();

test("the iOS and Android bundles export, with the native modules and nothing from dev/", async () => {
  const folder = scratchFolder();
  const platforms = ["--platform", "ios", "--platform", "android"];
  // Hermes' compiler does not run on every machine, and minifying would only take time.
  await runExpo(
    ["export", ...platforms, "--no-bytecode", "--no-minify", "--source-maps", "--output-dir", folder],
    { env: STAND_INS.release, quiet: true },
  );

  const maps = listFiles(folder).filter((file) => file.endsWith(".map"));
  expect(maps.map((file) => path.basename(path.dirname(file)))).toEqual(["android", "ios"]);
  for (const map of maps) {
    const ours = JSON.parse(readFileSync(map, "utf8")).sources.filter(
      (source) => !source.includes("node_modules"),
    );
    expect(ours).toContain("/mobile/src/device/startUp.ts");
    // Only Babel imports this, and without it a phone would have no colours.
    expect(ours).toContain("/mobile/src/theme/jsx/jsx-runtime.ts");
    expect(ours.filter((source) => /^\/(dev|server)\/|\/testing\/|\.web\./.test(source))).toEqual([]);
  }
});

describe("the native projects that expo prebuild writes", () => {
  const app = path.join(scratchFolder(), "mobile");
  const read = (file) => readFileSync(path.join(app, file), "utf8");

  beforeAll(async () => {
    cpSync(inRoot("mobile"), app, {
      recursive: true,
      filter: (file) => !/mobile.(ios|android|node_modules)$/.test(file),
    });
    for (const name of ["node_modules", "package.json"])
      symlinkSync(inRoot(name), path.join(app, "..", name));
    const template = inRoot("node_modules/expo/template.tgz");
    await runExpo(["prebuild", "--no-install", "--template", template], { cwd: app, quiet: true });
  });

  test("iOS asks for no more than it needs, never for Always, and in Korean too", () => {
    const plist = read("ios/Lobbycall/Info.plist");
    const prompts = all(plist, /<key>(\w+UsageDescription)</g);
    expect(prompts).toEqual([
      "NSCameraUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
    expect(
      all(read("ios/Lobbycall/Supporting/ko.lproj/InfoPlist.strings"), /(\w+UsageDescription)"? = "[가-힣]/g),
    ).toEqual(prompts);
    expect(plist).toMatch(
      /UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*\s*<string>location</,
    );
    expect(read("ios/Lobbycall/Lobbycall.entitlements")).toContain("com.apple.developer.applesignin");
  });

  test("iOS starts the app in a scene, as iOS 27 demands", () => {
    expect(read("ios/Lobbycall/Info.plist")).toMatch(
      /UIApplicationSceneManifest<.*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</s,
    );
    const delegate = read("ios/Lobbycall/AppDelegate.swift");
    expect(delegate).toContain("ExpoReactNativeFactoryProvider");
    expect(delegate).not.toContain("startReactNative");
  });

  test("both have a dark splash, and turn dark without a restart", () => {
    const plist = read("ios/Lobbycall/Info.plist");
    expect(plist).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Automatic</);
    expect(plist).not.toContain("RCTRootViewBackgroundColor");
    expect(read("ios/Lobbycall/Images.xcassets/SplashScreenBackground.colorset/Contents.json")).toContain(
      '"dark"',
    );
    expect(read("android/app/src/main/res/values-night/colors.xml")).toContain(
      `"splashscreen_background">${palettes.dark.ground}<`,
    );
    expect(read("android/app/src/main/res/values/styles.xml")).toContain("DayNight");
    expect(read("android/app/src/main/AndroidManifest.xml")).toMatch(/configChanges="[^"]*uiMode/);
  });

  test("iOS may run the task that catches up in the background", () => {
    const plist = read("ios/Lobbycall/Info.plist");
    expect(plist).toMatch(
      /UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*\s*<string>processing</,
    );
    expect(plist).toContain("com.expo.modules.backgroundtask.processing");
  });

  test("iOS keeps saved tickets out of backups", () => {
    expect(read("ios/Lobbycall/AppDelegate.swift")).toMatch(
      /didFinishLaunchingWithOptions.*\.documentDirectory.*isExcludedFromBackup = true.*didFinishLaunchingWithOptions/s,
    );
  });

  test("Android asks for no more than it needs, keeps tours out of backups, and has room for them", () => {
    const manifest = read("android/app/src/main/AndroidManifest.xml");
    expect(
      all(manifest, /<uses-permission android:name="android.permission.(\w+)"(?![^>]*"remove")/g),
    ).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "VIBRATE",
    ]);
    expect(manifest).toContain('android:allowBackup="false"');
    expect(read("android/gradle.properties")).toContain("AsyncStorage_db_size_in_MB=200");
  });

  test("both declare our own scheme, and that of every maps and taxi app", () => {
    const plist = read("ios/Lobbycall/Info.plist");
    const listOf = (key) => all(plist.split(`<key>${key}</key>`)[1].split("</array>")[0], /<string>(.+?)</g);
    expect(listOf("CFBundleURLSchemes")).toContain("lobbycall");
    expect(listOf("LSApplicationQueriesSchemes")).toEqual(
      expect.arrayContaining(["nmap", ...queriedSchemes("ios")]),
    );

    const [queries, application] = read("android/app/src/main/AndroidManifest.xml").split("</queries>");
    expect(all(queries, /scheme="(.+?)"/g)).toEqual(
      expect.arrayContaining(["nmap", "https", ...queriedSchemes("android")]),
    );
    expect(all(application, /scheme="(.+?)"/g)).toContain("lobbycall");
  });

  test("both carry Pretendard in the five weights", () => {
    expect(all(read("ios/Lobbycall/Info.plist"), /Pretendard-(\w+)\.otf/g)).toEqual([
      "Black",
      "Bold",
      "ExtraBold",
      "Medium",
      "SemiBold",
    ]);
    expect(all(read("android/app/src/main/res/font/xml_pretendard.xml"), /app:fontWeight="(\d+)"/g)).toEqual([
      "500",
      "600",
      "700",
      "800",
      "900",
    ]);
  });
});
