import { inRoot } from "./paths.js";
import { runNode } from "./run.js";

/** The settings that mobile/metro.config.js reads, for each kind of build. */
export const STAND_INS = {
  local: {
    LOBBYCALL_BACKEND: process.env.LOBBYCALL_BACKEND ?? "",
    LOBBYCALL_BILLING: "local",
    LOBBYCALL_NOTIFIER: "local",
  },
  release: { LOBBYCALL_BACKEND: "", LOBBYCALL_BILLING: "", LOBBYCALL_NOTIFIER: "" },
};

/**
 * Runs Expo's CLI so that it contacts no other host.
 * @param {string[]} args
 * @param {import("./run.js").RunOptions} [options]
 */
export function runExpo(args, options) {
  const preload = `--require ${JSON.stringify(inRoot("scripts/lib/noNetworkProbe.cjs"))}`;
  return runNode("node_modules/expo/bin/cli", args, {
    cwd: inRoot("mobile"),
    ...options,
    env: {
      ...options?.env,
      // Expo sets this itself for each command, unless it inherits a test runner's.
      NODE_ENV: undefined,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ""} ${preload}`,
    },
  });
}
