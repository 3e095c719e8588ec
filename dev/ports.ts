import { randomInt } from "node:crypto";
import { createSocket } from "node:dgram";
import { type EventEmitter, once } from "node:events";
import { createServer } from "node:net";

/** Above the ports that browsers block, and below those that a system gives to `listen(0)` and to outgoing connections. */
const FIRST = 11_000;
const COUNT = 5000;

/**
 * A port on loopback that stays this process's until it ends, also while no program listens there: a program takes
 * seconds to start, and may be stopped and started again. The search begins at `wanted`.
 */
export async function reservePort(wanted = FIRST + randomInt(COUNT)): Promise<number> {
  for (let step = 0; step < COUNT; step++) {
    const port = FIRST + ((wanted - FIRST + step) % COUNT);
    // The same number in UDP is the lock: every process sees it, TCP does not, and a killed process leaves none behind.
    const lock = createSocket("udp4").unref().bind(port, "127.0.0.1");
    if ((await isBound(lock)) && (await isUnused(port))) return port;
    lock.close();
  }
  throw new Error(`Every port from ${FIRST} to ${FIRST + COUNT - 1} is taken.`);
}

async function isUnused(port: number): Promise<boolean> {
  const probe = createServer().listen(port, "127.0.0.1");
  if (!(await isBound(probe))) return false;
  await once(probe.close(), "close");
  return true;
}

function isBound(socket: EventEmitter): Promise<boolean> {
  return once(socket, "listening").then(
    () => true,
    (error) => (error.code === "EADDRINUSE" ? false : Promise.reject(error)),
  );
}
