// The server as tests run it from source: `dev/serve.ts [WEB_FOLDER]`.
import { billingRoutes } from "./billingRoutes";
import { readSettings } from "../server/settings";
import { startServer, stopOnSignal } from "../server/start";

stopOnSignal(
  await startServer(readSettings(process.env), { webFolder: process.argv[2], extraRoutes: [billingRoutes] }),
);
