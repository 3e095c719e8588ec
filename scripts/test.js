// `npm test [-- PART…]`
import pLimit from "p-limit";

import { startPostgres } from "../dev/postgres";
import { ensureChromium } from "./lib/chromium.js";
import { PARTS_AT_ONCE, WORKERS } from "./lib/cores.js";
import { listFiles } from "./lib/files.js";
import { inRoot } from "./lib/paths.js";
import { findProgram } from "./lib/programs.js";
import { CommandError } from "./lib/run.js";
import { check, jest, playwright, sum, vitest } from "./lib/testRunners.js";
import { ensureWebBuild } from "./lib/webBuild.js";

const CACHED = ["--cache", "--cache-strategy=content"];

/** secretlint's time grows with the square of its files, so each of these gets a run without those before it. */
const SECRET_SCANS = ["domain/**", "server/**", "mobile/src/components/**", "mobile/**", "**"].map(
  (files, index, all) => [files, ...all.slice(0, index).map((earlier) => `!${earlier}`)],
);

/** The slowest first. `tsc` keeps a cache by itself. */
const CHECKS = [
  [
    "eslint/bin/eslint.js",
    ".",
    "--max-warnings=0",
    ...CACHED,
    "--cache-location=node_modules/.cache/eslint/",
  ],
  ["typescript/bin/tsc", "-p", "."],
  ["typescript/bin/tsc", "-p", "mobile"],
  [
    "dependency-cruiser/bin/dependency-cruise.mjs",
    "domain",
    "server",
    "mobile",
    "dev",
    "e2e",
    "bench",
    "scripts",
  ],
  // With its cache, knip can call an export unused that is imported.
  ["knip/bin/knip.js"],
  ["prettier/bin/prettier.cjs", "--check", ".", ...CACHED],
  ...SECRET_SCANS.map((files) => ["secretlint/bin/secretlint.js", "--secretlintignore=.gitignore", ...files]),
];

/** Besides UTC: both sides of the Pacific, the furthest ahead, one that skips midnight, one that moves by half an hour. */
const DEVICE_ZONES = [
  "Asia/Seoul",
  "America/Los_Angeles",
  "Pacific/Kiritimati",
  "America/Santiago",
  "Australia/Lord_Howe",
];

const ACCEPTANCE = "acceptance [0-9]+:";
const ON_EMBEDDED_DATABASE = { TZ: "UTC", TEST_DATABASE_URL: "" };
const SAME_ON_BOTH_DATABASES = /^(backup|mail|reader)$|^(settings|web)\./;

/** @type {Promise<unknown> | undefined} */
let chromiumReady;
/** @type {Promise<unknown> | undefined} */
let webAppReady;

const buildWebApp = () => (webAppReady ??= ensureWebBuild("local"));

/**
 * @param {string} part Playwright empties its folder of results as it starts, so each part has its own
 * @param {string[]} args
 */
async function testInBrowser(part, args) {
  await (chromiumReady ??= ensureChromium());
  await buildWebApp();
  return playwright([...args, `--output=test-results/${part}`]);
}

/**
 * After the linters, the longest go first, so that no core waits long at the end.
 * @type {Record<string, () => Promise<Partial<import("./lib/testRunners.js").Count>>>}
 */
const PARTS = {
  async lint() {
    const onFreeCore = pLimit(WORKERS);
    return sum(await Promise.all(CHECKS.map((command) => onFreeCore(check, command))));
  },
  release: () => vitest(["--project=release"]),
  screens: () => testInBrowser("screens", ["--project=screens-*"]),
  browser: () => testInBrowser("browser", ["--project=app", `--grep-invert=${ACCEPTANCE}`]),
  unit: () => vitest(["--project=unit"], ON_EMBEDDED_DATABASE),
  faults: () => vitest(["--project=faults"]),
  programs: () => vitest(["--project=programs"], ON_EMBEDDED_DATABASE),
  ios: () => jest("ios"),
  android: () => jest("android"),
  async postgres() {
    if (!findProgram("postgres")) return { skipped: 1 };
    const postgres = await startPostgres();
    const files = listFiles(inRoot("server"), SAME_ON_BOTH_DATABASES).filter((file) =>
      file.endsWith(".test.ts"),
    );
    return vitest(files, { TEST_DATABASE_URL: postgres.url }).finally(postgres.stop);
  },
  async zones() {
    const counts = [];
    for (const TZ of DEVICE_ZONES) counts.push(await vitest(["domain/src/", "--project=unit"], { TZ }));
    return sum(counts);
  },
  acceptance: () => testInBrowser("acceptance", ["--project=app", `--grep=${ACCEPTANCE}`]),
  async webkit() {
    await buildWebApp();
    return playwright(["--project=webkit", "--output=test-results/webkit"]);
  },
  "git-install": () => vitest(["--project=git-install"]),
  hermes: async () => (await import("../dev/hermes/testRules")).testRulesInHermes(),
};

/** What fits into five minutes on two cores. The other parts run in CI, and elsewhere when named. */
const QUICK = ["lint", "unit", "ios", "acceptance"];

/** An install from git repeats the whole install and build, and Hermes has to be built by hand. */
const ONLY_WHEN_NAMED = ["git-install", "hermes"];

const ALL = Object.keys(PARTS);
const isSkipAllowed = !process.env.TEST_NO_SKIPS;
const asked = process.argv.slice(2);
const usual = isSkipAllowed ? QUICK : ALL.filter((name) => !ONLY_WHEN_NAMED.includes(name));
const names = asked.length > 0 ? asked : usual;
const leftOut = ALL.filter((name) => ![...names, ...ONLY_WHEN_NAMED].includes(name));
if (!names.every((name) => ALL.includes(name))) throw new CommandError(`The parts are: ${ALL.join(", ")}.`);

const parts = Object.entries(PARTS).filter(([name]) => names.includes(name));
const inTurn = pLimit(PARTS_AT_ONCE);
const results = await Promise.all(
  parts.map(([name, runPart]) =>
    inTurn(async () => {
      console.log(`── ${name} …`);
      const started = Date.now();
      const count = sum([await runPart()]);
      const seconds = Math.round((Date.now() - started) / 1000);
      console.log(`── ${name}: ${count.failed > 0 ? "FAILED" : "ok"} after ${seconds} s`);
      return { name, ...count, seconds };
    }),
  ),
);

console.table(Object.fromEntries(results.map(({ name, ...row }) => [name, row])));
const { passed, failed, skipped } = sum(results);
if (asked.length === 0 && leftOut.length > 0)
  console.log(`Left out for their length: npm test -- ${leftOut.join(" ")}`);
if (skipped > 0) {
  if (!findProgram("postgres"))
    console.log("PostgreSQL is not installed, so the runs that need it were skipped.");
  if (!findProgram("weed")) console.log("SeaweedFS is not installed, so the runs that need S3 were skipped.");
  if (!findProgram("WebKitWebDriver") || !findProgram("Xvfb"))
    console.log("WebKit's driver or Xvfb is not installed, so the run that needs them was skipped.");
  if (!isSkipAllowed) console.log("With TEST_NO_SKIPS, each skip counts as a failure.");
}
const failures = failed + (isSkipAllowed ? 0 : skipped);
console.log(`${passed} passed, ${failures} failed`);
process.exitCode = failures > 0 ? 1 : 0;
