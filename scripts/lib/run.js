import { spawn } from "node:child_process";
import { once } from "node:events";

import { inRoot, ROOT } from "./paths.js";

/** @typedef {{ cwd?: string, env?: NodeJS.ProcessEnv, quiet?: boolean, signal?: AbortSignal }} RunOptions */

/** A command failed, and has said why itself. */
export class CommandError extends Error {}

/**
 * Runs a command to its end. A quiet one shows its output only if it fails.
 * @param {string} command
 * @param {string[]} args
 * @param {RunOptions} options
 */
export async function run(command, args, { cwd = ROOT, env, quiet = false, signal } = {}) {
  const child = spawn(command, args, {
    cwd,
    signal,
    env: { ...process.env, ...env },
    stdio: quiet ? ["ignore", "pipe", "pipe"] : "inherit",
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding("utf8").on("data", (text) => (output += text));
  }
  const [code] = await once(child, "close");
  if (code !== 0) throw new CommandError(`${output}Failed: ${[command, ...args].join(" ")}`);
  return output;
}

/**
 * @param {string} script its path from the project's root
 * @param {string[]} args
 * @param {RunOptions} [options]
 */
export const runNode = (script, args = [], options) =>
  run(process.execPath, [inRoot(script), ...args], options);

/**
 * Prefers the npm that started us, which needs no shell on Windows.
 * @param {string[]} args
 * @param {RunOptions} [options]
 */
export function runNpm(args, options) {
  const npm = process.env.npm_execpath;
  return npm?.endsWith("npm-cli.js")
    ? run(process.execPath, [npm, ...args], options)
    : run("npm", args, options);
}

/**
 * Says what is being done, and shows that it goes on.
 * @template T
 * @param {string} label
 * @param {() => Promise<T>} work
 */
export async function withProgress(label, work) {
  const started = Date.now();
  process.stderr.write(`${label} `);
  const dots = setInterval(() => process.stderr.write("."), 2000);
  try {
    return await work();
  } finally {
    clearInterval(dots);
    process.stderr.write(` ${Math.ceil((Date.now() - started) / 1000)} s\n`);
  }
}
