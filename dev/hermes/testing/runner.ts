// What the rules' tests import from "vitest", whose own runner needs Node. The matchers are Vitest's.
import "./globals";

import {
  ASYMMETRIC_MATCHERS_OBJECT,
  chai,
  GLOBAL_EXPECT,
  JestAsymmetricMatchers,
  JestChaiExpect,
} from "@vitest/expect";
import fc from "fast-check";

chai.use(JestChaiExpect);
chai.use(JestAsymmetricMatchers);
export const expect = Object.assign(chai.expect, globalThis[ASYMMETRIC_MATCHERS_OBJECT]);
globalThis[GLOBAL_EXPECT] = expect;

// Hermes is many times slower than Node, and a difference between engines shows in a property's first cases.
fc.configureGlobal({ interruptAfterTimeLimit: 500 });

const newSuite = (name) => ({ name, children: [], before: [], after: [] });
let collecting = newSuite("");

const withEach = (declare) =>
  Object.assign(declare, {
    each: (rows) => (name, run) =>
      rows.forEach((row, index) =>
        declare(`${name} [row ${index + 1}]`, () => (rows.every(Array.isArray) ? run(...row) : run(row))),
      ),
  });

function collect(name, declareTests) {
  const [outer, suite] = [collecting, newSuite(name)];
  collecting = suite;
  declareTests();
  collecting = outer;
  return suite;
}

export const describe = withEach((name, declareTests) =>
  collecting.children.push(collect(name, declareTests)),
);
export const test = withEach((name, run) => collecting.children.push({ name, run }));
export const it = withEach((name, run) => test(name, run));
export const beforeAll = (hook) => collecting.before.push(hook);
export const afterAll = (hook) => collecting.after.push(hook);

/** Hermes cannot change its zone, so of a suite that is repeated in several, only the one for its own runs. */
class OtherZone extends Error {}

export const vi = {
  stubEnv(name, value) {
    expect(name).toBe("TZ");
    if (value !== DEVICE_ZONE) throw new OtherZone();
  },
  unstubAllEnvs() {},
};

const count = { passed: 0, failed: 0 };

async function noteFailure(name, work) {
  try {
    await work();
  } catch (error) {
    if (error instanceof OtherZone) return;
    count.failed++;
    const { actual, expected, cause } = error;
    const details = [
      error.stack ?? error,
      cause?.stack,
      actual !== expected && JSON.stringify({ actual, expected }),
    ];
    print(`FAIL ${name}\n${details.filter(Boolean).join("\n")}\n`);
  }
}

async function runSuite({ before, children, after }, fullName) {
  for (const hook of before) await hook();
  for (const child of children) {
    const name = `${fullName} › ${child.name}`;
    await noteFailure(name, async () => {
      if (child.children) return runSuite(child, name);
      await child.run();
      count.passed++;
    });
  }
  for (const hook of after) await hook();
}

export async function runFiles(loaders) {
  for (const [file, load] of Object.entries(loaders))
    await noteFailure(file, () => runSuite(collect(file, load), file));
  print(`${count.passed} passed, ${count.failed} failed`);
}
