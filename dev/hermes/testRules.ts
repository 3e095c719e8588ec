import path from "node:path";

import { bundleTests } from "./bundle";
import { listFiles } from "../../scripts/lib/files.js";
import { inRoot, ROOT } from "../../scripts/lib/paths.js";
import { CommandError, run } from "../../scripts/lib/run.js";

const SCRIPT = inRoot(".build/hermes/rules.js");

/** One of the zones of `onEveryDevice`: far from UTC, and with summer time. */
const DEVICE_ZONE = "America/Los_Angeles";

/** Runs the tests of domain/ in the phones' engine, and prints those that fail. */
export async function testRulesInHermes(): Promise<{ passed: number; failed: number }> {
  const hermes = process.env.HERMES_PATH;
  const wanted = new RegExp(process.env.HERMES_TESTS ?? "");
  if (!hermes) throw new CommandError("Set HERMES_PATH to a `hermes` program: see docs/contributing.md.");
  const files = listFiles(inRoot("domain/src"))
    .map((file) => path.relative(ROOT, file))
    .filter((file) => file.endsWith(".test.ts") && wanted.test(file));
  if (files.length === 0) throw new CommandError(`No test file in domain/src matches ${wanted}.`);
  await bundleTests(files, DEVICE_ZONE, SCRIPT);

  // A release is optimised too, and the optimiser is part of what may go wrong.
  const output = await run(hermes, ["-O", "-w", SCRIPT], { env: { TZ: DEVICE_ZONE }, quiet: true });
  // With no count, a test waited for something that never came.
  const [, passed = 0, failed = 1] = /^(\d+) passed, (\d+) failed$/m.exec(output)?.map(Number) ?? [];
  if (failed > 0) console.error(output);
  return { passed, failed };
}
