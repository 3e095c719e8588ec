import { createRequire } from "node:module";
import { extname } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

/** How to run a `NAME.child` module that lies beside the caller, from the TypeScript source or from the build. */
export function childEntry(name: string, callerUrl: string): { path: string; execArgv: string[] } {
  const extension = extname(callerUrl);
  const loader = () => pathToFileURL(createRequire(callerUrl).resolve("tsx")).href;
  return {
    path: fileURLToPath(new URL(name + extension, callerUrl)),
    execArgv: extension === ".ts" ? ["--import", loader()] : [],
  };
}
