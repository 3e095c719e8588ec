import { defaultExclude, defineConfig } from "vitest/config";

const SERVER = "server/**/*.test.ts";
const FAULTS = "dev/faults/*.test.ts";
const RELEASE = "dev/release/*.test.ts";
const GIT_INSTALL = "dev/release/gitInstall.test.ts";

const project = (name: string, include: string, exclude: string[], testTimeout: number, more = {}) => ({
  test: {
    name,
    include: [include],
    exclude: [...defaultExclude, ...exclude],
    ...more,
    testTimeout,
    hookTimeout: 2 * testTimeout,
    env: { AWS_EC2_METADATA_DISABLED: "true" },
  },
});

export default defineConfig({
  test: {
    projects: [
      // A new embedded database takes seconds to make on a busy machine.
      project("unit", "{domain,dev,mobile,bench,scripts}/**/*.test.ts", [FAULTS, RELEASE], 90_000),
      // Loading the server and compiling its database take longer than most files' tests, so they share a process.
      project("server", SERVER, [], 90_000, {
        isolate: false,
        restoreMocks: true,
        setupFiles: ["server/testing/withoutFlushing.ts"],
      }),
      project("faults", FAULTS, [], 240_000),
      project("release", RELEASE, [GIT_INSTALL], 900_000),
      project("git-install", GIT_INSTALL, [], 1_800_000),
    ],
  },
});
