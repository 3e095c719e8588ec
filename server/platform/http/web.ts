import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import { Refusal } from "@lobbycall/domain/refusal";
import type { FastifyInstance } from "fastify";
import { readFile } from "node:fs/promises";
import path from "node:path";

import { sendError } from "./errors";
import type { Settings } from "../settings";

/** The build names such a file by its content, so it never changes. */
const HASHED_NAME = /[0-9a-f]{32}/;

/** Serves the web build in `folder`, and puts the security headers on the API's answers too. */
export async function serveWeb(
  app: FastifyInstance,
  folder: string,
  { publicUrl, tileUrl }: Pick<Settings, "publicUrl" | "tileUrl">,
): Promise<void> {
  const scriptHashes: string[] = JSON.parse(await readFile(path.join(folder, "script-hashes.json"), "utf8"));
  // On plain http, browsers answer these headers with errors or with a switch to an https that is not there.
  const isHttps = publicUrl.startsWith("https:");

  await app.register(helmet, {
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The document viewer decodes some pictures with WebAssembly, and draws from memory.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'", ...scriptHashes],
        workerSrc: ["'self'", "blob:"],
        connectSrc: ["'self'", "blob:", "data:"],
        fontSrc: ["'self'", "blob:", "data:"],
        imgSrc: ["'self'", "blob:", "data:", ...(tileUrl ? [new URL(tileUrl).origin] : [])],
        // react-native-web writes its styles as it runs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
  });

  await app.register(fastifyStatic, {
    root: folder,
    wildcard: false,
    globIgnore: ["**/*.{br,gz}", "script-hashes.json"],
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      const isHashed = HASHED_NAME.test(path.basename(file));
      response.setHeader("cache-control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
      response.setHeader("vary", "accept-encoding");
    },
  });

  // Any other page, such as an invite's link, is a screen of the app.
  app.setNotFoundHandler((request, reply) => {
    const [pathname = ""] = request.url.split("?");
    const isPage =
      ["GET", "HEAD"].includes(request.method) && !pathname.startsWith("/api/") && !path.extname(pathname);
    return isPage ? reply.sendFile("index.html") : sendError(new Refusal("not_found"), request, reply);
  });
}
