import { test } from "vitest";

import { PORTABLE_FAULTS } from "./allFaults";
import { findProgram } from "../../scripts/lib/programs.js";

// Each fault asserts for itself, since `npm run faults` runs it too, at full size.
for (const { name, needs, run } of PORTABLE_FAULTS) {
  test.skipIf(!needs.every(findProgram))(`the server survives ${name}`, () => run({ quick: true }));
}
