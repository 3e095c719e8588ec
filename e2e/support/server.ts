import { SERVER_CLOCK } from "./clock";
import { startServerProcess } from "../../dev/serverProcess";

/** The server that this run has built, serving that web build. */
export function serve(webFolder = process.env.E2E_WEB_FOLDER!) {
  // Optimising the embedded database's WebAssembly takes longer than a test's few queries could win back.
  const node = [process.execPath, "--liftoff-only"];
  const command = [...node, process.env.E2E_SERVER_SCRIPT!, webFolder];
  return startServerProcess({ command, settings: SERVER_CLOCK });
}
