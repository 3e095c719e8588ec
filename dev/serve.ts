// The server as tests run it from source: `dev/serve.ts [WEB_FOLDER]`.
import { billingRoutes } from "./billingRoutes";
import { startServer, stopOnSignal } from "../server/app/start";
import { readSettings } from "../server/platform/settings";

stopOnSignal(
  await startServer(readSettings(process.env), { webFolder: process.argv[2], extraRoutes: [billingRoutes] }),
);
