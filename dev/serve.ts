// The server as tests run it from source: `dev/serve.ts [WEB_FOLDER]`.
import { readSettings } from "../server/settings";
import { startServer, stopOnSignal } from "../server/start";
import { billingRoutes } from "./billingRoutes";

stopOnSignal(
  await startServer(readSettings(process.env), { webFolder: process.argv[2], extraRoutes: [billingRoutes] }),
);
