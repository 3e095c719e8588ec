// The server as tests run it from source: `dev/serve.ts [WEB_FOLDER]`.
import { HOUR } from "@lobbycall/domain/time/dates";

import { billingRoutes } from "./billingRoutes";
import { startServer, stopOnSignal } from "../server/app/start";
import type { Routes } from "../server/platform/http/routes";
import { readSettings } from "../server/platform/settings";

/** A test on a busy machine could send its next request just as an idle connection is closed, and `fetch` would fail. */
const keepConnectionsOpen: Routes = async ({ server }) => void (server.keepAliveTimeout = HOUR);

stopOnSignal(
  await startServer(readSettings(process.env), {
    webFolder: process.argv[2],
    extraRoutes: [billingRoutes, keepConnectionsOpen],
  }),
);
