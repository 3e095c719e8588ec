import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import { expect, onTestFinished, test, vi } from "vitest";
import * as z from "zod";

import { createHttp } from "./http";
import { path } from "./path";
import { toursApi } from "./tours";

async function httpTo(listener: RequestListener) {
  const server = createServer(listener).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  const onUnauthorized = vi.fn();
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  return { ...createHttp({ serverUrl, token: "token", onUnauthorized }), onUnauthorized };
}

const answering = (status: number, error: object, headers = {}) =>
  httpTo((_, response) =>
    response.writeHead(status, headers).end(JSON.stringify({ error: { message: "No.", ...error } })),
  );

test.each([
  [400, { code: "too_long", field: "title" }, { name: "Refusal", code: "too_long", field: "title" }],
  [400, { code: "from_a_newer_server" }, { name: "Refusal", code: "invalid" }],
  [401, { code: "wrong_code" }, { name: "Refusal", code: "wrong_code" }],
  [401, { code: "accept_the_wifi_terms" }, { name: "Unreachable", code: "offline" }],
  [429, { code: "too_often" }, { name: "Refusal", retryAfterSeconds: 30 }],
  [503, { code: "mail_unavailable" }, { name: "Unreachable", code: "mail_unavailable" }],
])("%i %j is thrown as %j, and ends no session", async (status, error, expected) => {
  const http = await answering(status, error, { "retry-after": "30" });
  await expect(http.empty({ url: "/me" })).rejects.toMatchObject(expected);
  await expect(http.bytes({ url: "/me" })).rejects.toMatchObject(expected);
  expect(http.onUnauthorized).not.toHaveBeenCalled();
});

test("our own 401 ends the session", async () => {
  const http = await answering(401, { code: "unauthorized" });
  await expect(http.empty({ url: "/me" })).rejects.toMatchObject({ code: "unauthorized" });
  expect(http.onUnauthorized).toHaveBeenCalledOnce();
});

test.each<[string, RequestListener]>([
  ["hangs", () => {}],
  ["drops the connection", (request) => request.destroy()],
  ["is someone else's", (_, response) => response.end('{"captive":true}')],
])("a server that %s did not answer", async (_, listener) => {
  const http = await httpTo(listener);
  const request = { url: "/tours", timeout: 100 };
  await expect(http.json(z.object({ tours: z.array(z.unknown()) }), request)).rejects.toMatchObject({
    code: "offline",
  });
  await expect(http.empty(request)).rejects.toMatchObject({ code: "offline" });
});

test("an id from a link stays one segment of the path", () => {
  expect(path`/tours/${"../me?x=1#"}/changes`).toBe("/tours/..%2Fme%3Fx%3D1%23/changes");
});

test("a proxy's own 413 is told from having no connection", async () => {
  const http = await httpTo((_, response) =>
    response.writeHead(413).end("<h1>413 Request Entity Too Large</h1>"),
  );
  await expect(http.empty({ method: "POST", url: "/imports" })).rejects.toMatchObject({
    code: "too_large_for_proxy",
  });
});

test("reading a tour may take ten minutes while it keeps arriving, and ends with the sync that asked", async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const sync = new AbortController();
  const adapter = vi.fn(() => new Promise(() => {}));
  void toursApi(createHttp({ serverUrl: "", token: "token", signal: sync.signal, adapter })).read("tour");
  for (let step = 0; step < 30; step++) {
    await vi.advanceTimersByTimeAsync(20_000);
    adapter.mock.calls[0][0].onDownloadProgress({});
  }
  const [[{ timeout, signal }]] = adapter.mock.calls;
  expect([timeout, signal.aborted]).toEqual([0, false]);
  sync.abort();
  expect(signal.aborted).toBe(true);
});
