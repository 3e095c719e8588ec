import { existsSync, readFileSync, rmSync } from "node:fs";

import { inRoot } from "./paths.js";
import { CommandError, runNode } from "./run.js";

/** @typedef {{ passed: number, failed: number, skipped: number }} Count */
/** @typedef {import("./run.js").RunOptions} RunOptions */

const REPORT = inRoot(`.build/test-report-${process.pid}.json`);

/** @param {Partial<Count>[]} counts */
export function sum(counts) {
  const total = (/** @type {keyof Count} */ key) => counts.reduce((all, count) => all + (count[key] ?? 0), 0);
  return { passed: total("passed"), failed: total("failed"), skipped: total("skipped") };
}

/**
 * @param {string} tool its script's path in node_modules
 * @param {string[]} args
 * @param {RunOptions} options
 */
async function succeeds(tool, args, options) {
  try {
    await runNode(`node_modules/${tool}`, args, options);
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
  return (await succeeds(tool, args, { quiet: true })) ? { passed: 1 } : { failed: 1 };
}

/**
 * A runner that fails outside any test, as on a file that does not load, counts as one failure.
 * @param {Promise<boolean>} running
 * @param {(report: { numPassedTests: number, numFailedTests: number, numPendingTests: number, stats: Record<string, number> }) => Partial<Count>} count
 */
async function counted(running, count) {
  const succeeded = await running;
  const found = existsSync(REPORT) ? count(JSON.parse(readFileSync(REPORT, "utf8"))) : { failed: 1 };
  rmSync(REPORT, { force: true });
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
  const options = ["--maxWorkers=100%", "--reporter=dot", "--reporter=json", `--outputFile=${REPORT}`];
  return counted(succeeds("vitest/vitest.mjs", ["run", ...args, ...options], { env }), jestCount);
}

export function jest() {
  const args = ["--maxWorkers=2", "--json", `--outputFile=${REPORT}`];
  return counted(succeeds("jest/bin/jest.js", args, { cwd: inRoot("mobile") }), jestCount);
}

/** @param {string[]} args */
export function playwright(args) {
  const env = { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT };
  return counted(
    succeeds("@playwright/test/cli.js", ["test", ...args, "--reporter=list,json"], { env }),
    ({ stats }) => ({
      passed: stats.expected,
      failed: stats.unexpected,
      skipped: stats.skipped,
    }),
  );
}
