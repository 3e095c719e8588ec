import { execFile } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { promisify } from "node:util";
import { expect, test } from "vitest";

import { reservePort } from "./ports";

test("a port is given out once, though several ask for it at the same moment", async () => {
  const first = await reservePort();
  const others = await Promise.all([1, 2, 3].map(() => reservePort(first)));
  expect(new Set([first, ...others]).size).toBe(4);
});

test("another process does not get the port of a program that is stopped", async () => {
  const port = await reservePort();
  const program = createServer().listen(port, "127.0.0.1");
  await once(program, "listening");
  await once(program.close(), "close");

  const script = `import("./ports.ts").then((ports) => ports.reservePort(${port})).then(String).then(console.log)`;
  const { stdout } = await promisify(execFile)(process.execPath, ["--import=tsx", "--eval", script], {
    cwd: import.meta.dirname,
  });
  expect(stdout).toMatch(/^\d{5}\n$/);
  expect(Number(stdout)).not.toBe(port);
});
