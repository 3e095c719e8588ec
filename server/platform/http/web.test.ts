import Fastify from "fastify";
import { hash } from "node:crypto";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { brotliDecompressSync } from "node:zlib";
import { beforeAll, expect, test } from "vitest";

import { serveWeb } from "./web";
import { scratchFolder } from "../../../dev/processes";
import { finishWebBuild } from "../../../scripts/lib/webFinish.js";

const folder = scratchFolder();
const BUNDLE = `index-${"0a".repeat(16)}.js`;

beforeAll(async () => {
  const files = {
    "index.html": "<title>app</title>",
    "viewer.html": "<script>draw()</script>",
    [BUNDLE]: "start()",
  };
  for (const [name, text] of Object.entries(files)) writeFileSync(path.join(folder, name), text);
  await finishWebBuild(folder, { compressed: true });
});

async function get(url, { headers, ...settings } = {}) {
  const app = Fastify();
  await serveWeb(app, folder, { publicUrl: "http://127.0.0.1:4540", tileUrl: null, ...settings });
  return app.inject({ url, headers });
}

test.each(["/", "/join/ABCD2345", "/tours/1/events/2?from=a.b"])(
  "%s is the app, checked anew each time",
  async (url) => {
    const { body, headers } = await get(url);
    expect([body, headers["cache-control"]]).toEqual(["<title>app</title>", "no-cache"]);
  },
);

test.each(["/api/v1/nothing", "/index-old.js", "/script-hashes.json", "/%2e%2e/package.json"])(
  "%s is not found",
  async (url) => {
    expect((await get(url)).statusCode).toBe(404);
  },
);

test("a bundle is sent compressed, and may be kept for good", async () => {
  const { rawPayload, headers } = await get(`/${BUNDLE}`, { headers: { "accept-encoding": "gzip, br" } });
  expect(headers).toMatchObject({
    "content-encoding": "br",
    "cache-control": expect.stringContaining("immutable"),
  });
  expect(String(headers.vary)).toMatch(/accept-encoding/i);
  expect(brotliDecompressSync(rawPayload).toString()).toBe("start()");
});

test("the policy allows only our own scripts and the viewer's, and asks for https only where there is https", async () => {
  const { headers } = await get("/");
  expect(headers["content-security-policy"]).toContain(
    `script-src 'self' 'wasm-unsafe-eval' 'sha256-${hash("sha256", "draw()", "base64")}';`,
  );
  expect(headers["content-security-policy"]).not.toMatch(/upgrade-insecure|https?:/);
  expect(headers).not.toHaveProperty("strict-transport-security");

  const secure = await get("/", {
    publicUrl: "https://tour.example.com",
    tileUrl: "https://tiles.example.com/{z}/{x}/{y}.png",
  });
  expect(secure.headers["strict-transport-security"]).toMatch(/^max-age=\d+$/);
  expect(secure.headers["content-security-policy"]).toContain(
    "img-src 'self' blob: data: https://tiles.example.com;",
  );
});
