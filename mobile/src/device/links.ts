import Constants from "expo-constants";
import { canOpenURL, openSettings, openURL } from "expo-linking";
import { Platform } from "react-native";

import { logged } from "./errorLog";

/** Naver Map wants to know which app sent the user. */
export function ownAppId(): string {
  const config = Constants.expoConfig;
  return (Platform.OS === "ios" ? config?.ios?.bundleIdentifier : config?.android?.package) ?? "";
}

/** The system rejects, rather than answers no, for a scheme that the build did not declare. */
export function isInstalled(scheme: string): Promise<boolean> {
  return canOpenURL(`${scheme}://`).catch(logged("looking for an app", false));
}

/** Resolves to whether the link opened. */
export function openLink(url: string): Promise<boolean> {
  return openURL(url).then(() => true, logged("opening a link", false));
}

/** Null on the web, where a page cannot open its own settings. */
export const openSystemSettings: (() => Promise<void>) | null = openSettings;
