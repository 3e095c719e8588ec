import { vi } from "vitest";

import type { Client } from "./client";
import type { TestServer } from "./testServer";
import type { TestTour } from "./tours";

/** Starts a held request from the person's present cursor, and resolves once it is waiting. */
export async function startWaiting(server: TestServer, tour: TestTour, person: Client) {
  const { cursor } = await tour.read(person);
  const watch = vi.spyOn(server.ctx.waker, "watch");
  const answer = person.get(`${tour.path}?since=${cursor}&wait=25`);
  await vi.waitUntil(() => watch.mock.calls.length > 0, { interval: 2, timeout: 20_000 });
  watch.mockRestore();
  // A tour's reads are answered in order, so after this one the held request has found nothing.
  await tour.read(person, cursor);
  return { cursor, answer };
}
