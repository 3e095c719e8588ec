import { randomUUID } from "node:crypto";
import { existsSync, readFileSync, rmSync } from "node:fs";

import { WORKERS } from "./cores.js";
import { inRoot } from "./paths.js";
import { CommandError, runNode } from "./run.js";

/** @typedef {{ passed: number, failed: number, skipped: number }} Count */
/** @typedef {import("./run.js").RunOptions} RunOptions */

/** @param {Partial<Count>[]} counts */
export function sum(counts) {
  const total = (/** @type {keyof Count} */ key) => counts.reduce((all, count) => all + (count[key] ?? 0), 0);
  return { passed: total("passed"), failed: total("failed"), skipped: total("skipped") };
}

/**
 * Several tools run at once, so each shows its output only if it fails, and then in one piece.
 * @param {string} tool its script's path in node_modules
 * @param {string[]} args
 * @param {RunOptions} [options]
 */
async function succeeds(tool, args, options) {
  try {
    await runNode(`node_modules/${tool}`, args, { ...options, quiet: true });
    return true;
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    console.error(error.message);
    return false;
  }
}

/**
 * A tool that passes or fails as a whole.
 * @param {string[]} command
 */
export async function check([tool = "", ...args]) {
  return (await succeeds(tool, args)) ? { passed: 1 } : { failed: 1 };
}

/**
 * A runner that fails outside any test, as on a file that does not load, counts as one failure.
 * @param {(reportFile: string) => Promise<boolean>} runTests
 * @param {(report: { numPassedTests: number, numFailedTests: number, numPendingTests: number, stats: Record<string, number> }) => Partial<Count>} count
 */
async function counted(runTests, count) {
  const report = inRoot(`.build/test-report-${randomUUID()}.json`);
  const succeeded = await runTests(report);
  const found = existsSync(report) ? count(JSON.parse(readFileSync(report, "utf8"))) : { failed: 1 };
  rmSync(report, { force: true });
  return { ...found, failed: found.failed || (succeeded ? 0 : 1) };
}

/** @type {Parameters<typeof counted>[1]} */
const jestCount = (report) => ({
  passed: report.numPassedTests,
  failed: report.numFailedTests,
  skipped: report.numPendingTests,
});

/**
 * @param {string[]} args
 * @param {NodeJS.ProcessEnv} [env]
 */
export function vitest(args, env) {
  const all = ["run", ...args, `--maxWorkers=${WORKERS}`, "--reporter=dot", "--reporter=json"];
  return counted(
    (report) => succeeds("vitest/vitest.mjs", [...all, `--outputFile=${report}`], { env }),
    jestCount,
  );
}

/** @param {"ios" | "android"} preset */
export function jest(preset) {
  const args = [`--selectProjects=${preset}`, `--maxWorkers=${WORKERS}`, "--json"];
  return counted(
    (report) => succeeds("jest/bin/jest.js", [...args, `--outputFile=${report}`], { cwd: inRoot("mobile") }),
    jestCount,
  );
}

/** @param {string[]} args */
export function playwright(args) {
  return counted(
    (report) =>
      succeeds("@playwright/test/cli.js", ["test", ...args, "--reporter=dot,json"], {
        env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
      }),
    ({ stats: { expected = 0, flaky = 0, unexpected, skipped } }) => {
      if (flaky > 0) console.log(`Passed only at the second try: ${flaky}. See test-results/ for the first.`);
      return { passed: expected + flaky, failed: unexpected, skipped };
    },
  );
}
