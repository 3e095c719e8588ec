import Constants from "expo-constants";
import { Platform } from "react-native";

export const appVersion = Constants.expoConfig?.version ?? "";

/** A web page belongs to the server that served it. A phone may name any. */
export const isWebPage = Platform.OS === "web";
