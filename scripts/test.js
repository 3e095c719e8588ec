// `npm test [-- PART…]`
import { startPostgres } from "../dev/postgres";
import { ensureChromium } from "./lib/chromium.js";
import { listFiles } from "./lib/files.js";
import { inRoot } from "./lib/paths.js";
import { findProgram } from "./lib/programs.js";
import { CommandError } from "./lib/run.js";
import { check, jest, playwright, sum, vitest } from "./lib/testRunners.js";

const CHECKS = [
  ["eslint/bin/eslint.js", ".", "--max-warnings=0"],
  ["prettier/bin/prettier.cjs", "--check", "."],
  ["typescript/bin/tsc", "-p", "."],
  ["typescript/bin/tsc", "-p", "mobile"],
  ["secretlint/bin/secretlint.js", "--secretlintignore=.gitignore", "**/*"],
  ["knip/bin/knip.js"],
];

/** Besides UTC: both sides of the Pacific, the furthest ahead, one that skips midnight, one that moves by half an hour. */
const DEVICE_ZONES = [
  "Asia/Seoul",
  "America/Los_Angeles",
  "Pacific/Kiritimati",
  "America/Santiago",
  "Australia/Lord_Howe",
];

const SAME_ON_BOTH_DATABASES = /^(backup|mail|reader)$|^(settings|web)\./;

/** @type {Record<string, () => Promise<Partial<import("./lib/testRunners.js").Count>>>} */
const PARTS = {
  lint: async () => sum(await Promise.all(CHECKS.map(check))),
  unit: () => vitest(["--project=unit", "--project=server"], { TZ: "UTC", TEST_DATABASE_URL: "" }),
  async zones() {
    const counts = [];
    // The rules keep no state, so their test files can share a process.
    for (const TZ of DEVICE_ZONES)
      counts.push(await vitest(["domain/src/", "--project=unit", "--no-isolate"], { TZ }));
    return sum(counts);
  },
  async postgres() {
    if (!findProgram("postgres")) return { skipped: 1 };
    const postgres = await startPostgres();
    const files = listFiles(inRoot("server"), SAME_ON_BOTH_DATABASES).filter((file) =>
      file.endsWith(".test.ts"),
    );
    return vitest([...files, "--project=server"], { TEST_DATABASE_URL: postgres.url }).finally(postgres.stop);
  },
  native: jest,
  browser: () => ensureChromium().then(() => playwright(["--project=app"])),
  screens: () => ensureChromium().then(() => playwright(["--project=screens-*"])),
  faults: () => vitest(["--project=faults"]),
  release: () => vitest(["--project=release"]),
  "git-install": () => vitest(["--project=git-install"]),
};

/** These would take the run past a quarter of an hour on two cores, so they run in CI, and elsewhere when named. */
const SLOW = ["zones", "screens", "faults", "release"];

const isSkipAllowed = !process.env.TEST_NO_SKIPS;
const asked = process.argv.slice(2);
// An install from git repeats the whole install and build, so it runs only when named.
const leftOut = [...(isSkipAllowed ? SLOW : []), "git-install"];
const names = asked.length > 0 ? asked : Object.keys(PARTS).filter((name) => !leftOut.includes(name));
if (!names.every((name) => Object.hasOwn(PARTS, name)))
  throw new CommandError(`The parts are: ${Object.keys(PARTS).join(", ")}.`);

const results = [];
for (const [name, runPart] of Object.entries(PARTS).filter(([part]) => names.includes(part))) {
  console.log(`\n── ${name}`);
  const started = Date.now();
  results.push({ name, ...sum([await runPart()]), seconds: Math.round((Date.now() - started) / 1000) });
}

console.table(Object.fromEntries(results.map(({ name, ...row }) => [name, row])));
const { passed, failed, skipped } = sum(results);
if (asked.length === 0) console.log(`Left out for their length: npm test -- ${leftOut.join(" ")}`);
if (skipped > 0) {
  if (!findProgram("postgres"))
    console.log("PostgreSQL is not installed, so the runs that need it were skipped.");
  if (!findProgram("weed")) console.log("SeaweedFS is not installed, so the runs that need S3 were skipped.");
  if (!isSkipAllowed) console.log("With TEST_NO_SKIPS, each skip counts as a failure.");
}
const failures = failed + (isSkipAllowed ? 0 : skipped);
console.log(`${passed} passed, ${failures} failed`);
process.exitCode = failures > 0 ? 1 : 0;
