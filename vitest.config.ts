import { defaultExclude, defineConfig } from "vitest/config";

/** Tests that start other programs: the server's command, the reader of files, PostgreSQL or S3. */
const PROGRAMS = [
  "dev/{demo,samples}/*.test.ts",
  "server/**/{backup,reader}/*.test.ts",
  "server/**/{database,files,imports,servers,sheets}.test.ts",
];
const FAULTS = "dev/faults/*.test.ts";
const RELEASE = "dev/release/*.test.ts";
const GIT_INSTALL = "dev/release/gitInstall.test.ts";

/** Loading the rules and the server takes longer than most files' tests, so a worker keeps them for its next file. */
const SHARED_WORKERS = {
  isolate: false,
  restoreMocks: true,
  setupFiles: ["server/testing/withoutFlushing.ts"],
  // Optimising the embedded database's WebAssembly takes longer than a file's queries could win back.
  execArgv: ["--liftoff-only"],
};

/** A time limit only ends a test that hangs, so it leaves room for a machine that is several times overloaded. */
const project = (name: string, include: string[], exclude: string[], testTimeout: number, more = {}) => ({
  test: {
    name,
    include,
    exclude: [...defaultExclude, ...exclude],
    ...more,
    testTimeout,
    hookTimeout: 2 * testTimeout,
    // As long as it can be: once a held request has run out, a phone would learn its news without being woken.
    expect: { poll: { timeout: 20_000 } },
    env: { AWS_EC2_METADATA_DISABLED: "true" },
  },
});

export default defineConfig({
  test: {
    globalSetup: ["server/testing/runFolder.ts"],
    projects: [
      project(
        "unit",
        ["{domain,server,dev,mobile,bench,scripts}/**/*.test.ts"],
        [...PROGRAMS, FAULTS, RELEASE],
        300_000,
        SHARED_WORKERS,
      ),
      project("programs", PROGRAMS, [], 300_000, SHARED_WORKERS),
      project("faults", [FAULTS], [], 600_000),
      project("release", [RELEASE], [GIT_INSTALL], 1_800_000),
      project("git-install", [GIT_INSTALL], [], 1_800_000),
    ],
  },
});
