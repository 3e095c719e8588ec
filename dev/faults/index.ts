// `npm run faults [-- NAME… --quick]`
import { parseArgs } from "node:util";

import { OperatorError } from "../../server/platform/operatorError";
import { requireProgram } from "../processes";
import { FAULTS } from "./allFaults";

const { positionals: names, values } = parseArgs({
  allowPositionals: true,
  options: { quick: { type: "boolean", default: false } },
});

const known = FAULTS.map(({ name }) => name);
if (!names.every((name) => known.includes(name)))
  throw new OperatorError(`The faults are: ${known.join(", ")}.`);

// An exit, unlike a signal, ends the servers and removes their folders.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => process.exit(1));

for (const { name, needs, run } of FAULTS.filter(
  (fault) => names.length === 0 || names.includes(fault.name),
)) {
  needs.forEach(requireProgram);
  process.stdout.write(`${name}: `);
  console.log(await run(values));
}
