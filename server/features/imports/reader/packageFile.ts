import { createRequire } from "node:module";
import { dirname, join } from "node:path";

/** A path inside an installed package, for the data that the libraries would otherwise download. */
export function packageFile(name: string, path: string): string {
  return join(dirname(createRequire(import.meta.url).resolve(`${name}/package.json`)), path);
}
